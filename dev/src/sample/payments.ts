import { randomUUID } from 'node:crypto';
import { MINUTE, type PaymentRequest } from '@sbm/contract';
import { unlessDeleted } from '@sbm/server/core/refusal.ts';
import { isOneOf } from '@sbm/server/database/entity-table.ts';
import type { Tx } from '@sbm/server/database/tx.ts';
import { conversationWith, updateConversation } from '@sbm/server/inbox/conversations.ts';
import { recordPayment } from '@sbm/server/payments/in-person.ts';
import { addPayment, paymentReceived } from '@sbm/server/payments/ledger.ts';
import { writeReference } from '@sbm/server/payments/reconcile.ts';
import { refundPayment } from '@sbm/server/payments/refunds.ts';
import {
  bookDeadlines,
  closeRequest,
  remindIfUnpaid,
  requestPayment,
} from '@sbm/server/payments/requests.ts';
import { billedToOf, paymentRequests } from '@sbm/server/payments/tables.ts';
import { sendOrPlan } from '@sbm/server/reviews/automation.ts';
import { jobs } from '@sbm/server/schedule/tables.ts';
import { keepCharge } from '../stand-ins/checkout.ts';
import { BILLS, type Bill } from './bills.ts';
import { actAs } from './hiring.ts';
import { settleText } from './past-texts.ts';
import type { SampleWeek } from './week.ts';

const MINUTES_TO_PAY = 7;
const MINUTES_A_DAY = 24 * 60;

// Not `settle`, which would alert the team of what is long past.
async function payOnline(week: SampleWeek, tx: Tx, request: PaymentRequest): Promise<void> {
  const { id: requestId, amountCents, currency, description, linkUrl: returnUrl } = request;
  const id = randomUUID();
  const sum = { id, requestId, amountCents, currency };
  const checkout = await tx.db
    .insertInto('checkouts')
    .values({ ...sum, providerId: id, status: 'paid', createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const payment = await addPayment(tx, {
    ...billedToOf(request),
    ...sum,
    method: 'card',
    paidAt: tx.now,
  });
  await closeRequest(tx, requestId, 'paid', tx.now);
  await tx.announce(paymentReceived, { payment, request });

  const [reference, paidAt] = [writeReference(checkout), new Date(tx.now)];
  const charge = { ...sum, key: id, reference, description, returnUrl, expiresAt: paidAt, paidAt };
  tx.afterCommit(async () => void (await keepCharge(week.tools.pool, charge)));
}

async function charge(week: SampleWeek, tx: Tx, id: string, bill: Bill): Promise<void> {
  const { ends, isDeposit = false } = bill;
  const contactId = week.idOf(bill.customer);
  const job = bill.job ? await jobs.get(tx, week.idOf(`job ${bill.job}`)) : undefined;
  const actor = await actAs(tx, week.idOf(bill.by));
  const input = {
    ...{ id, contactId, jobId: job?.id },
    amountCents: bill.cents ?? job?.priceCents ?? 0,
    description: job ? `${job.service}${isDeposit ? ' (deposit)' : ''}` : 'First visit',
  };
  if (ends === 'cash' || ends === 'cheque') {
    await recordPayment(tx, actor, { ...input, method: ends });
    return;
  }
  const { id: conversationId, status } = await conversationWith(tx, contactId);
  await requestPayment(tx, actor, { ...input, isDeposit });
  if (status === 'closed') await updateConversation(tx, actor, { conversationId, status });
}

export async function playBill(week: SampleWeek, name: string, bill: Bill): Promise<void> {
  const id = week.idOf(`bill ${name}`);
  const contactId = week.idOf(bill.customer);
  const now = week.tools.clock.now().getTime();
  const start = Array.isArray(bill.at)
    ? week.daysAgo(...bill.at)
    : week.minutesAgo(bill.at.minutesAgo);

  /** What would lie ahead happens at the present, where it only books its task. */
  function after(minutes: number, step: string, act: (tx: Tx) => Promise<unknown>): Promise<void> {
    const at = new Date(Math.min(start.getTime() + minutes * MINUTE, now));
    return week.step(`bill ${name} ${step}`, at, async (tx) => {
      await act(tx);
      const queued = await tx.db
        .selectFrom('messages')
        .select('id')
        .where('conversationId', '=', (await conversationWith(tx, contactId)).id)
        .where((eb) => eb.and({ status: 'queued', sendAt: null }))
        .execute();
      for (const text of queued) await settleText(week, tx, text.id);
    });
  }

  await after(0, 'made', (tx) => charge(week, tx, id, bill));
  if (bill.ends === 'online') {
    await after(MINUTES_TO_PAY, 'paid', async (tx) =>
      payOnline(week, tx, await paymentRequests.get(tx, id)),
    );
  }
  if (bill.ends === 'declined') {
    await after(MINUTES_TO_PAY, 'declined', (tx) =>
      paymentRequests.update(tx, id, { status: 'failed' }),
    );
  }
  if (bill.ends === 'reminded') {
    await after(3 * MINUTES_A_DAY, 'reminded', (tx) => remindIfUnpaid(tx, { requestId: id }));
  }
  const inviteIfDue = (tx: Tx): Promise<void> => sendOrPlan(tx, isOneOf('contactId', [contactId]));
  await after(MINUTES_TO_PAY + week.business.reviewDelayMinutes, 'invited', inviteIfDue);
  if (bill.refundCents) {
    const refund = { paymentId: id, amountCents: bill.refundCents };
    await after(MINUTES_A_DAY, 'refunded', async (tx) =>
      refundPayment(tx, await actAs(tx), refund),
    );
  }
  if (bill.ends === 'declined' || bill.ends === 'reminded') {
    await after(Infinity, 'waiting', async (tx) =>
      bookDeadlines(tx, await paymentRequests.get(tx, id)),
    );
  }
}

/** A business without a review link gets no invites, here as anywhere. */
export async function addPayments(week: SampleWeek): Promise<void> {
  for (const [name, bill] of Object.entries(BILLS)) {
    await playBill(week, name, bill).catch(unlessDeleted);
  }
}
