import { SECOND } from '@sbm/contract';
import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

function connect(url: string): ReturnType<typeof createTransport> {
  const patience = 10 * SECOND;
  return createTransport({
    url,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: patience,
  });
}

/** Connects and signs in, and sends nothing. */
export async function verifySmtp(url: string): Promise<void> {
  await connect(url).verify();
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = connect(url);
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
