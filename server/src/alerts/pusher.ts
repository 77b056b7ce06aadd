// Sends the pushes of all businesses in batches, and later reads their receipts.
import { setTimeout as sleep } from 'node:timers/promises';
import { lockScreenWording, SECOND, type Alert } from '@sbm/contract';
import { sql } from 'kysely';
import type { Logger } from '../core/logger.ts';
import { startLoop } from '../core/loop.ts';
import type { Db } from '../database/tables.ts';
import type { Wakeups } from '../database/wakeups.ts';
import type { Push, PushGateway, PushOutcome } from './gateway.ts';

const BATCH_SIZE = 200;
/** Several, so that one slow push service does not hold up every alert. */
const BATCHES_AT_ONCE = 8;
const GATHER_MS = 50;
const POLL_EVERY = 2 * SECOND;
// With a back-off of e^attempts seconds, the last comes after about three and a half hours.
const MAX_ATTEMPTS = 10;

interface PusherParts {
  ownerDb: Db;
  wakeups: Wakeups;
  push: PushGateway;
  logger: Logger;
}

interface Claimed {
  id: number;
  businessId: string;
  pushToken: string;
  memberId: string;
  alert: Alert | null;
  ticket: string | null;
  attempts: number;
  /** Null once the member has signed out on this device. */
  hideAlertText: boolean | null;
}

/** If this process dies with them, they are due again in a minute. */
async function claimDue(ownerDb: Db): Promise<Claimed[]> {
  const { rows } = await sql<Claimed>`
    update pushes set attempts = attempts + 1, due_at = now() + interval '1 minute'
    where id = any(array(
      select id from pushes where due_at <= now() order by due_at limit ${BATCH_SIZE}
      for update skip locked))
    returning id, business_id, push_token, member_id, alert, ticket, attempts, (
      select hide_alert_text from devices
      join members on (members.business_id, members.id) = (devices.business_id, devices.member_id)
      where (devices.push_token, devices.business_id, devices.member_id)
        = (pushes.push_token, pushes.business_id, pushes.member_id))
  `.execute(ownerDb);
  return rows.sort((a, b) => a.id - b.id);
}

function toPush({ pushToken, memberId, alert, hideAlertText }: Claimed): Push | null {
  if (!alert || hideAlertText === null) return null;
  const { id: alertId, path, conversationId } = alert;
  return {
    to: pushToken,
    ...lockScreenWording(alert, { hideAlertText }),
    data: { alertId, memberId, path, conversationId },
  };
}

async function askGateway(
  { push: gateway, logger }: PusherParts,
  batch: Claimed[],
): Promise<(PushOutcome | undefined)[]> {
  const pushes = batch.map(toPush);
  const tickets = batch.flatMap(({ ticket }) => ticket ?? []);
  const [sent, receipts] = await Promise.all([
    gateway.send(pushes.filter((push) => push !== null)),
    // A dead token that is missed here is named again by the receipt of its next push.
    tickets.length > 0
      ? gateway
          .readReceipts(tickets)
          .catch((err: unknown) => void logger.warn({ err }, 'Could not read push receipts'))
      : null,
  ]);
  return batch.map(({ ticket }, index) =>
    pushes[index] ? sent.shift() : receipts?.get(ticket ?? ''),
  );
}

async function deliver(parts: PusherParts, batch: Claimed[]): Promise<void> {
  const { ownerDb, logger } = parts;
  const outcomes = await askGateway(parts, batch).catch((error: unknown) =>
    batch.map((): PushOutcome => ({ status: 'failed', error })),
  );
  const results = batch.map(({ id, businessId, pushToken, alert, attempts }, index) => {
    const outcome = outcomes[index];
    if (outcome?.status === 'failed')
      logger.error({ err: outcome.error, businessId }, 'A push failed');
    return {
      id,
      dead: outcome?.status === 'dead' ? pushToken : null,
      ticket: alert && outcome?.status === 'accepted' ? outcome.ticket : null,
      // By the time of a receipt the alert is no longer news, so it is not sent again.
      again: !!alert && outcome?.status === 'failed' && attempts < MAX_ATTEMPTS,
    };
  });
  await sql`
    with results as (
      select * from json_to_recordset(${JSON.stringify(results)})
      as result (id bigint, dead text, ticket text, again boolean)),
    retried as (
      update pushes set due_at = now() + exp(attempts) * interval '1 second'
      where id = any(array(select id from results where again))),
    accepted as (
      update pushes set alert = null, ticket = results.ticket, due_at = now() + interval '15 minutes'
      from results where results.id = pushes.id and results.ticket is not null),
    finished as (
      delete from pushes where id = any(array(select id from results where not again and ticket is null)))
    delete from devices where push_token = any(array(select dead from results))
  `.execute(ownerDb);
}

export function startPusher(parts: PusherParts): { stop(): Promise<void> } {
  const underWay = new Set<Promise<void>>();
  const noteError = (err: unknown): void => parts.logger.error({ err }, 'Could not send pushes');

  const loop = startLoop(async () => {
    if (underWay.size >= BATCHES_AT_ONCE) await Promise.race(underWay);
    const batch = await claimDue(parts.ownerDb);
    if (batch.length === 0) return POLL_EVERY;

    const delivery: Promise<void> = deliver(parts, batch)
      .catch(noteError)
      .finally(() => underWay.delete(delivery));
    underWay.add(delivery);
    if (batch.length < BATCH_SIZE) await sleep(GATHER_MS);
    return 0;
  }, noteError);
  parts.wakeups.on('pushes', () => loop.wake());

  return {
    async stop() {
      await loop.stop();
      await Promise.all(underWay);
    },
  };
}
