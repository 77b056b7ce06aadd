import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const PASSWORD = 'quince-jelly';

/** Asks for a password, and keeps each mail as it came. */
export class LocalSmtp {
  url = '';
  readonly mails: string[] = [];
  /** Some servers quote the mail that they reject. */
  rejects = false;

  private readonly smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === PASSWORD ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: (stream, { envelope }, done) =>
      void text(stream).then((mail) => {
        this.mails.push(mail);
        const to = envelope.rcptTo[0]?.address;
        done(this.rejects ? new Error(`Spam for <${to}>: ${this.lastCode()}`) : null);
      }),
  });

  async start(): Promise<this> {
    await new Promise<void>((listening) => this.smtp.listen(0, '127.0.0.1', listening));
    const { port } = this.smtp.server.address() as AddressInfo;
    this.url = `smtp://sender:${PASSWORD}@127.0.0.1:${port}`;
    return this;
  }

  stop(): Promise<void> {
    return new Promise((closed) => this.smtp.close(closed));
  }

  lastCode(): string | undefined {
    return /^\d{8}\b/m.exec(this.mails.at(-1) ?? '')?.[0];
  }
}
