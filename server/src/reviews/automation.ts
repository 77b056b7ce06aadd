import {
  addTime,
  DAYS_BETWEEN_INVITES,
  firstTextingTime,
  MINUTE,
  readSetting,
  refundableCents,
  REVIEW_TOPIC,
  reviewAutomation,
  whyNotTextable,
  type Business,
  type Job,
  type Payment,
  type ReviewInvite,
} from '@sbm/contract';
import { z } from 'zod';
import { idsOf, isOneOf, type Where } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import { noteInThread } from '../inbox/notes.ts';
import { textAutomatically } from '../inbox/outgoing.ts';
import { conversations } from '../inbox/tables.ts';
import type { PaymentReceived } from '../payments/ledger.ts';
import { lockBooks, payments } from '../payments/tables.ts';
import { became, type JobChange } from '../schedule/rows.ts';
import { jobs } from '../schedule/tables.ts';
import { Task } from '../tasks/task.ts';
import { textingHoursChanged } from '../texting/waiting-texts.ts';
import {
  changeInvites,
  lineAbout,
  NO_REVIEW_URL,
  recentInvite,
  reviewInvites,
  sent,
  skipWaiting,
  writeInvite,
} from './invites.ts';

/** Someone who has just paid by the link is awake, and has us in mind. */
const ANY_HOUR_WITHIN_MINUTES = 120;
const HAD_ONE = `They had one in the last ${DAYS_BETWEEN_INVITES} days.`;
const ANOTHER_WAITS = 'Another invite is already waiting.';
const JOB_IS_OFF = 'The job did not go ahead.';

const sendLater = new Task('send-review-invite', z.object({ inviteId: z.guid() }));

function whyOff(business: Business): string | null {
  if (!business.reviewUrl) return NO_REVIEW_URL;
  return readSetting(business, reviewAutomation) ? null : 'Automatic invites were turned off.';
}

/** Sends each waiting invite whose time has come, and books the others. */
export async function sendOrPlan(tx: Tx, where: Where<'reviewInvites'>): Promise<void> {
  const waiting = await reviewInvites
    .select(tx)
    .select('anyHour')
    .where((eb) => eb.and({ status: 'pending', waitsForJobId: null }))
    .where(where)
    .execute();
  for (const { id, contactId, conversationId, scheduledAt, anyHour } of waiting) {
    const self = isOneOf('id', [id]);
    const due = scheduledAt > tx.now ? scheduledAt : tx.now;
    // After an outage, "on time" is long past, and it may be the middle of the night.
    const isOnTime = anyHour && due < addTime(scheduledAt, ANY_HOUR_WITHIN_MINUTES * MINUTE);
    const sendAt = isOnTime ? due : firstTextingTime(tx.business, due);
    if (sendAt > tx.now) {
      await changeInvites(tx, self, { sendAt });
      sendLater.enqueue(tx, { inviteId: id }, sendAt);
      continue;
    }

    const { contactName, contactPhone, consent } = await conversations.lock(tx, conversationId);
    const purpose = isOnTime ? 'response' : 'notice';
    const hadOne = await recentInvite(tx, contactId);
    const reason = hadOne
      ? HAD_ONE
      : (whyOff(tx.business) ?? whyNotTextable(contactPhone, consent, purpose));
    if (reason) {
      await skipWaiting(tx, self, reason);
    } else {
      await textAutomatically(tx, conversationId, { ...writeInvite(tx, id, contactName), purpose });
      await changeInvites(tx, self, sent(tx));
    }
  }
}

export const sendDueInvite = sendLater.runs(async (tx, { inviteId }) => {
  await lockBooks(tx);
  await sendOrPlan(tx, isOneOf('id', [inviteId]));
});

async function whySkip(tx: Tx, contactId: string): Promise<string | null> {
  if (await recentInvite(tx, contactId)) return HAD_ONE;
  const another = await reviewInvites
    .select(tx)
    .where((eb) => eb.and({ contactId, status: 'pending', waitsForJobId: null }))
    .executeTakeFirst();
  return another ? ANOTHER_WAITS : null;
}

function whyNotHold(job: Job | undefined): string | null {
  if (!job) return 'This was a deposit.';
  return job.status === 'cancelled' ? JOB_IS_OFF : null;
}

export async function inviteAfterPayment(
  tx: Tx,
  { payment, request, isDelayed }: PaymentReceived,
): Promise<void> {
  const { contactId, conversationId, jobId, method, paidAt } = payment;
  if (whyOff(tx.business) || !contactId || !conversationId) return;

  const job = jobId ? await jobs.get(tx, jobId) : undefined;
  const isEarly = request?.isDeposit && job?.status !== 'completed';
  const reason = (isEarly ? whyNotHold(job) : null) ?? (await whySkip(tx, contactId));
  const delay = tx.business.reviewDelayMinutes;
  const invite = await reviewInvites.insert(tx, {
    contactId,
    conversationId,
    reason,
    status: reason ? 'skipped' : 'pending',
    trigger: 'payment',
    paymentId: payment.id,
    waitsForJobId: isEarly ? jobId : null,
    anyHour: !isEarly && !isDelayed && method === 'card' && delay <= ANY_HOUR_WITHIN_MINUTES,
    scheduledAt: addTime(paidAt, delay * MINUTE),
    createdAt: tx.now,
  });
  const about = { id: invite.id, topic: REVIEW_TOPIC, subjectId: invite.id };
  await noteInThread(tx, conversationId, lineAbout(invite), about);
  await sendOrPlan(tx, isOneOf('id', [invite.id]));
}

export async function skipHeldInvites(tx: Tx, ended: Job[]): Promise<void> {
  if (ended.length === 0) return;
  await skipWaiting(tx, isOneOf('waitsForJobId', idsOf(ended)), JOB_IS_OFF);
}

export async function releaseHeldInvites(tx: Tx, changes: JobChange[]): Promise<void> {
  await skipHeldInvites(tx, became('cancelled', changes));
  const completed = idsOf(became('completed', changes));
  if (completed.length === 0) return;
  const released = await changeInvites(
    tx,
    (eb) => eb('status', '=', 'pending').and(isOneOf('waitsForJobId', completed)()),
    { waitsForJobId: null, scheduledAt: addTime(tx.now, tx.business.reviewDelayMinutes * MINUTE) },
  );
  await sendOrPlan(tx, isOneOf('id', idsOf(released)));
}

/** An invite that gave way to one that will now never go takes its place, if its own payment stands. */
async function reviveInviteAfter(tx: Tx, { contactId, createdAt }: ReviewInvite): Promise<void> {
  const gaveWay = await reviewInvites
    .select(tx)
    .where((eb) => eb.and({ contactId, reason: ANOTHER_WAITS, waitsForJobId: null }))
    .where('createdAt', '>=', createdAt)
    .orderBy('createdAt')
    .execute();
  for (const { id, paymentId } of gaveWay) {
    if (!paymentId || refundableCents(await payments.get(tx, paymentId)) <= 0) continue;
    await changeInvites(tx, isOneOf('id', [id]), { status: 'pending', reason: null });
    return sendOrPlan(tx, isOneOf('id', [id]));
  }
}

export async function skipInviteOf(tx: Tx, { id, isVoid }: Payment): Promise<void> {
  const reason = isVoid ? 'The payment was voided.' : 'The payment was refunded.';
  const [skipped] = await skipWaiting(tx, isOneOf('paymentId', [id]), reason);
  if (skipped) await reviveInviteAfter(tx, skipped);
}

export async function followReviewSettings(tx: Tx, before: Business): Promise<void> {
  const all: Where<'reviewInvites'> = (eb) => eb.lit(true);
  const reason = whyOff(tx.business);
  if (reason && !whyOff(before)) await skipWaiting(tx, all, reason);
  if (!textingHoursChanged(tx, before)) return;
  await lockBooks(tx);
  await sendOrPlan(tx, all);
}
