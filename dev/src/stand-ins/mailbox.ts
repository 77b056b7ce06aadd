import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Clock } from '@sbm/server';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { z } from 'zod';
import { checked, lastItems } from './dev-routes.ts';

export interface Mailbox {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** A real SMTP server, on a free port, that keeps whatever it is sent. */
export async function startMailbox(pool: pg.Pool, clock: Clock): Promise<Mailbox> {
  async function keep(
    stream: SMTPServerDataStream,
    { envelope }: SMTPServerSession,
  ): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    await pool.query(
      'insert into dev.mail ("to", subject, text, at) select unnest($1::text[]), $2, $3, $4',
      [envelope.rcptTo.map(({ address }) => address), subject, text, clock.now()],
    );
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => void keep(stream, session).then(() => done(), done),
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    stop: () => new Promise((closed) => smtp.close(closed)),
  };
}

export function addMailRoutes(dev: FastifyInstance, pool: pg.Pool): void {
  dev.get('/mail', async (request) => {
    const { to, last } = checked(
      lastItems.extend({ to: z.string().toLowerCase().optional() }),
      request.query,
    );
    const { rows } = await pool.query(
      'select "to", subject, text, at from dev.mail where $1::text is null or "to" = $1 order by position desc limit $2',
      [to, last],
    );
    return { items: rows.reverse(), nextCursor: null };
  });
}
