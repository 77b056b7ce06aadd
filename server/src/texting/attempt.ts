import { once } from 'node:events';
import { addTime } from '@sbm/contract';
import type { Logger } from '../core/logger.ts';
import type { Transact, Tx } from '../database/tx.ts';
import { decideConsent } from './consent.ts';
import { recordDelivery, writeReference } from './delivery.ts';
import {
  CarrierRefusal,
  type Finding,
  type MessagingGateway,
  type SendOptions,
} from './gateway.ts';
import type { Lease } from './leases.ts';
import type { Pace } from './pace.ts';
import { changeTexts, lockText, type Text } from './texts.ts';
import type { Turn } from './next-text.ts';

const NO_ANSWER = 'The carrier did not answer.';
const MAY_HAVE_GONE = 'The carrier did not answer, so it may have been sent.';
const DID_NOT_GO = { unansweredSince: null, sentAt: null };

export interface AttemptParts {
  transact: Transact;
  messaging: MessagingGateway;
  pace: Pace;
  logger: Logger;
}

/** The gateway's answer, its refusal, or undefined if neither came in time. */
async function callCarrier<Answer>(
  { pace, logger }: AttemptParts,
  text: Text,
  call: (options: SendOptions) => Promise<Answer>,
): Promise<Answer | CarrierRefusal | undefined> {
  const signal = AbortSignal.timeout(pace.timeout);
  const timedOut = once(signal, 'abort').then(() => undefined);
  try {
    return await Promise.race([call({ reference: writeReference(text), signal }), timedOut]);
  } catch (err) {
    if (err instanceof CarrierRefusal) return err;
    logger.warn({ err, businessId: text.businessId }, NO_ANSWER);
    return undefined;
  }
}

/** Runs `settle` unless a status callback settled the attempt first. */
function ifStillOpen(
  { transact }: AttemptParts,
  attempted: Text,
  settle: (tx: Tx, text: Text) => Promise<unknown>,
): Promise<void> {
  return transact({ businessId: attempted.businessId }, async (tx) => {
    const text = await lockText(tx, attempted.id);
    if (text?.status === 'queued' && text.unansweredSince === attempted.unansweredSince)
      await settle(tx, text);
  });
}

function retryOrFail(tx: Tx, { backoff }: Pace, attempts: number, reason: string): Partial<Text> {
  const wait = backoff[attempts - 1];
  return wait === undefined
    ? { attempts, status: 'failed', reason }
    : { attempts, dueAt: addTime(tx.now, wait) };
}

/** Answers with the `performance.now()` at which the call to the carrier ended. */
export async function send(
  parts: AttemptParts,
  { phoneNumber: from, serviceId }: Lease,
  attempted: Turn['text'],
): Promise<number> {
  const { messaging } = parts;
  const { phone, body, mediaUrls, validFor } = attempted;
  const answer = await callCarrier(parts, attempted, (options) =>
    messaging.sendMessage(phone, from, body, {
      ...options,
      mediaUrls,
      validFor,
      serviceId: serviceId ?? undefined,
    }),
  );
  const endedAt = performance.now();
  await recordAnswer(parts, attempted, answer);
  return endedAt;
}

async function recordAnswer(
  parts: AttemptParts,
  attempted: Text,
  answer: { id: string } | CarrierRefusal | undefined,
): Promise<void> {
  const { transact, pace } = parts;
  const { businessId, phone, attempts } = attempted;
  if (answer === undefined) {
    // Even after the last attempt the carrier is asked once more, so this never fails the text.
    const wait = pace.backoff[attempts - 1] ?? pace.gap;
    return ifStillOpen(parts, attempted, (tx, text) =>
      changeTexts(tx, [text], { dueAt: addTime(tx.now, wait) }),
    );
  }
  if (!(answer instanceof CarrierRefusal)) {
    return transact({ businessId }, (tx) =>
      recordDelivery(tx, { id: answer.id, status: 'sent' }, attempted),
    );
  }

  if (answer.kind === 'opted-out') {
    await transact({ businessId }, (tx) => decideConsent(tx, phone, 'stoppedAt', tx.now));
  }
  return ifStillOpen(parts, attempted, (tx, text) => {
    const next: Partial<Text> =
      answer.kind === 'passing'
        ? retryOrFail(tx, pace, attempts, answer.message)
        : { status: 'failed', reason: answer.message };
    return changeTexts(tx, [text], { ...next, ...DID_NOT_GO });
  });
}

async function matchedIds(tx: Tx, { phone, body }: Text): Promise<string[]> {
  const twins = await tx.db
    .selectFrom('texts')
    .select('providerId')
    .where('phone', '=', phone)
    .where('body', '=', body)
    .execute();
  return twins.flatMap(({ providerId }) => providerId ?? []);
}

function afterAsking(
  tx: Tx,
  pace: Pace,
  { attempts }: Text,
  outcome: Finding['outcome'],
): Partial<Text> {
  // No attempt yet in this round: a person pressed Retry, knowing that it may have gone.
  if (outcome === 'unknown' && attempts > 0)
    return retryOrFail(tx, pace, attempts + 1, MAY_HAVE_GONE);
  const isOutOfAttempts = attempts > pace.backoff.length;
  return { ...DID_NOT_GO, ...(isOutOfAttempts && { status: 'failed', reason: NO_ANSWER }) };
}

/** Carriers have no idempotency key, so only "did not go" lets a text be sent again. */
export async function ask(
  parts: AttemptParts,
  { phoneNumber: from }: Lease,
  attempted: Text,
): Promise<void> {
  const { transact, messaging, pace } = parts;
  const { businessId, phone, body, unansweredSince } = attempted;
  const ignoreIds = await transact({ businessId }, (tx) => matchedIds(tx, attempted));
  const answer = await callCarrier(parts, attempted, (options) =>
    messaging.findMessage(phone, from, body, {
      ...options,
      ignoreIds,
      since: new Date(unansweredSince ?? 0),
    }),
  );
  const finding: Finding =
    !answer || answer instanceof CarrierRefusal ? { outcome: 'unknown' } : answer;

  if (finding.outcome === 'went') {
    return transact({ businessId }, (tx) => recordDelivery(tx, finding, attempted));
  }
  return ifStillOpen(parts, attempted, (tx, text) =>
    changeTexts(tx, [text], afterAsking(tx, pace, text, finding.outcome)),
  );
}
