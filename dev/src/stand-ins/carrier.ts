import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { normalizePhone, SECOND } from '@sbm/contract';
import {
  CarrierRefusal,
  UNREGISTERED,
  type Clock,
  type MessagingGateway,
  type ReceiveReport,
} from '@sbm/server';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { z } from 'zod';
import { callFromBusiness } from './calls/live-call.ts';
import { readRecording } from './calls/recording.ts';
import { addCallRoutes, keepCall } from './calls/routes.ts';
import { callBackLater } from './callbacks.ts';
import * as held from './carrier-files.ts';
import { buyNumber, freeNumbers, giveNumberBack, requireNumber } from './carrier-numbers.ts';
import { CarrierRecords } from './carrier-records.ts';
import { addDevRoutes, checked } from './dev-routes.ts';
import { readFaults, type Faults } from './faults.ts';

const reportShape = z.object({
  id: z.string().min(1).max(200),
  from: z.string(),
  to: z.string(),
  body: z.string().default(''),
  status: z.enum(['received', 'queued', 'sent', 'delivered', 'failed']).optional(),
  reason: z.string().optional(),
  cause: z.enum(['opted-out', 'unregistered']).optional(),
  /** The carrier has it, and its callback is lost. */
  missed: z.boolean().optional(),
  reference: z.string().optional(),
  at: z.coerce.date().min(new Date(0)).max(new Date('9999-01-01')).optional(),
  files: held.attachedFiles.optional(),
});

interface AcceptedText {
  id: string;
  from: string;
  to: string;
  body: string;
  at: Date;
  reference: string;
}

export function newCarrierId(): string {
  return `SM${randomUUID().replaceAll('-', '')}`;
}

/** Puts a text on the customer's phone. */
export async function keepAcceptedText(pool: pg.Pool, text: AcceptedText): Promise<void> {
  await pool.query(
    'insert into dev.texts (id, "from", "to", body, at, reference) values ($1, $2, $3, $4, $5, $6)',
    [text.id, text.from, text.to, text.body, text.at, text.reference],
  );
}

function addTextRoutes(
  dev: FastifyInstance,
  pool: pg.Pool,
  clock: Clock,
  records: CarrierRecords,
  receive: ReceiveReport,
): void {
  async function referenceOf(id: string): Promise<string | undefined> {
    const { rows } = await pool.query<{ reference: string }>(
      'select reference from dev.texts where id = $1',
      [id],
    );
    return rows[0]?.reference;
  }

  dev.addHook('onClose', () => records.flush());
  held.addFileRoutes(dev, pool);

  dev.post('/texts', { bodyLimit: held.TEXT_BODY_LIMIT }, async (request) => {
    const { missed, files, ...text } = checked(reportShape, request.body);
    const report = { files: files && (await held.holdFiles(pool, text.id, files)), ...text };
    if (report.status && report.status !== 'received')
      report.reference ??= await referenceOf(report.id);
    records.keep(report, clock.now());
    await (missed ? records.flush() : receive(report));
    return {};
  });

  dev.get('/texts', async (request) => {
    const { from } = checked(z.object({ from: z.string().optional() }), request.query);
    const { rows } = await pool.query(
      `select id, "from", "to", body, at, ${held.filesOfText('texts.id')} as files from dev.texts
       where $1::text is null or "from" = $1 order by at, position`,
      [from && (normalizePhone(from) ?? from)],
    );
    return { items: rows, nextCursor: null };
  });
}

export function standInCarrier(pool: pg.Pool, clock: Clock): MessagingGateway {
  const records = new CarrierRecords(pool);
  let served: FastifyInstance | undefined;

  async function reach(): Promise<Faults['carrier']> {
    const { carrier } = await readFaults(pool);
    if (carrier === 'down')
      throw new CarrierRefusal('The carrier could not be reached.', 'passing');
    return carrier;
  }

  return {
    searchNumbers: (areaCode) => reach().then(() => freeNumbers(pool, areaCode)),
    claimNumber: (number) => reach().then(() => buyNumber(pool, number)),
    attachNumber: (number) => reach().then(() => requireNumber(pool, number)),
    releaseNumber: (number) => reach().then(() => giveNumberBack(pool, number)),
    listReports: (number, since) => reach().then(() => records.since(number, since)),
    forgetMessage: (id) => reach().then(() => records.forget(id)),

    async sendMessage(to, from, body, { reference, signal, mediaUrls = [] }) {
      let fault = await reach();
      while (fault === 'slow') fault = await sleep(SECOND, undefined, { signal }).then(reach);
      signal.throwIfAborted();
      if (fault === 'rejects')
        throw new CarrierRefusal('This number cannot receive texts.', 'permanent');

      const id = newCarrierId();
      if (fault === 'unregistered') {
        const blocked = { id, from, to, reference, status: 'failed', ...UNREGISTERED };
        await callBackLater(pool, '/dev/texts', blocked, SECOND);
        return { id };
      }
      if (served) await held.holdFiles(pool, id, await held.fetchLinkedFiles(served, mediaUrls));
      await keepAcceptedText(pool, { id, from, to, body, at: clock.now(), reference });
      await callBackLater(pool, '/dev/texts', { id, from, to, reference, status: 'sent' }, SECOND);
      await callBackLater(
        pool,
        '/dev/texts',
        { id, from, to, reference, status: 'delivered' },
        2 * SECOND,
      );
      if (fault === 'loses-answer') throw new Error('The connection to the carrier was reset');
      return { id };
    },

    async findMessage(to, from, body, { since, ignoreIds }) {
      await reach();
      const { rows } = await pool.query<{ id: string }>(
        'select id from dev.texts where "to" = $1 and "from" = $2 and body = $3 and at >= $4 and id <> all($5)',
        [to, from, body, since, ignoreIds],
      );
      return rows[0]
        ? { outcome: 'went', id: rows[0].id, status: 'sent' }
        : { outcome: 'did-not-go' };
    },

    async fetchMedia(url) {
      await reach();
      const recording = readRecording(url);
      if (recording) return recording;
      return held.fetchHeldFile(pool, url);
    },

    async bridgeCall(memberPhone, _customerPhone, from, { reference }) {
      await reach();
      await keepCall(pool, callFromBusiness(newCarrierId(), from, memberPhone, reference));
    },

    addCallbackRoutes: (http, receive, receiveCall) =>
      addDevRoutes(http, (dev) => {
        served = dev;
        addTextRoutes(dev, pool, clock, records, receive);
        addCallRoutes(dev, { pool, clock, receiveCall });
      }),
  };
}
