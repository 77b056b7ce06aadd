// The world outside each MessagingGateway: what customers and the carrier itself do.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { twilioGateway } from '@sbm/prod/twilio/gateway.ts';
import { createLogger, type MessagingGateway } from '@sbm/server';
import { createPool } from '@sbm/server/database/connection.ts';
import type { LiveCall } from '../../dev/src/stand-ins/calls/live-call.ts';
import { standInCarrier } from '../../dev/src/stand-ins/carrier.ts';
import { setSwitch } from '../../dev/src/stand-ins/switches.ts';
import { addressIn, LocalTwilio, type CustomerText } from '../providers/twilio.ts';
import { Client, createDatabase } from '../support/anywhere.ts';

type Fault = 'ok' | 'down' | 'slow' | 'loses-answer' | 'rejects' | 'unregistered';

export interface Carrier {
  gateway: MessagingGateway;
  /** A fault holds for this customer at least. */
  setFault(fault: Fault, customer: string): unknown;
  /** Reports the last status of a text that it accepted. */
  finish(text: { id: string }): Promise<unknown>;
  text(text: CustomerText & { missed?: boolean }): unknown;
  /** Calls a number whose steps are to record. */
  leaveVoicemail(from: string, to: string, seconds: number): Promise<void>;
  /** The member picks up and presses a key, and talks with the customer. */
  takeBridgedCall(from: string, member: string, customer: string, seconds: number): Promise<void>;
  stop(): Promise<void>;
}

export async function standIn(url: string): Promise<Carrier> {
  const database = await createDatabase();
  const pool = createPool({ connectionString: database.url, max: 4 }, createLogger('silent'));
  const schema = new URL('../../dev/src/stand-ins/schema.sql', import.meta.url);
  await pool.query(await readFile(schema, 'utf8'));
  const client = new Client(url);
  const move = ({ id }: LiveCall, phone: string, name: string, seconds?: number): Promise<void> =>
    client.dev('/live-calls/moves', { id, phone, move: name, seconds });

  return {
    gateway: standInCarrier(pool, { now: () => new Date() }),
    setFault: (carrier) => setSwitch(pool, 'faults', { carrier }),
    async finish({ id }) {
      const { rows } = await pool.query<{ body: object }>(
        `select body from dev.callbacks where body ->> 'id' = $1 order by id desc`,
        [id],
      );
      await client.dev('/texts', rows[0]?.body);
    },
    text: ({ files, ...text }) =>
      client.dev('/texts', {
        ...text,
        id: `SM${randomUUID()}`,
        files: files?.map(({ bytes, ...file }) => ({ ...file, base64: bytes.toString('base64') })),
      }),
    async leaveVoicemail(from, to, seconds) {
      await move(await client.dev('/live-calls', { from, to }), from, 'leave-message', seconds);
    },
    async takeBridgedCall(from, member, customer, seconds) {
      const query = `/live-calls?number=${encodeURIComponent(from)}`;
      const call = (await client.dev<{ items: LiveCall[] }>(query)).items.at(-1) as LiveCall;
      await move(call, member, 'pick-up');
      await move(call, member, 'press-key');
      await move(call, customer, 'pick-up');
      await move(call, customer, 'hang-up', seconds);
    },
    stop: () => pool.end().then(() => database.drop()),
  };
}

export async function twilio(publicUrl: string): Promise<Carrier> {
  const local = await new LocalTwilio().start();
  const { account } = local;
  local.delivers = false;
  const apiFaults = { down: 'rate-limit', slow: 'silent', 'loses-answer': 'loses-answer' } as const;
  let isRegistered = true;

  return {
    gateway: twilioGateway({ ...local.settings, publicUrl }),
    setFault(fault, customer) {
      local.fault = apiFaults[fault as keyof typeof apiFaults] ?? 'ok';
      isRegistered = fault !== 'unregistered';
      if (fault === 'rejects') account.refusals.set(customer, 21614);
    },
    finish: ({ id }) =>
      isRegistered ? local.report(id, 'delivered') : local.report(id, 'undelivered', 30034),
    text: ({ missed, ...text }) => (missed ? local.missText(text) : local.receiveText(text)),
    async leaveVoicemail(From, To, seconds) {
      const [call, webhooks] = [{ CallSid: 'CA1', From, To }, account.numbers.get(To)?.form];
      const steps = await local.callBack(webhooks?.VoiceUrl, call);
      await local.callBack(webhooks?.StatusCallback, call);
      await local.callBack(addressIn(steps, 'Record', 'recordingStatusCallback'), {
        RecordingStatus: 'completed',
        RecordingUrl: local.record(Buffer.from('ID3 a voice')),
        RecordingDuration: String(seconds),
      });
    },
    async takeBridgedCall(from, member, _customer, seconds) {
      const placed = account.calls.find(({ form }) => form.From === from && form.To === member);
      const asked = await local.callBack(placed?.form.Url, {});
      const dialling = await local.callBack(addressIn(asked, 'Gather'), { Digits: '1' });
      const talked = { DialCallStatus: 'completed', DialCallDuration: String(seconds) };
      await local.callBack(addressIn(dialling, 'Dial'), talked);
      await local.callBack(placed?.form.StatusCallback, { CallStatus: 'completed' });
    },
    stop: () => local.stop(),
  };
}
