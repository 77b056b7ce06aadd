import { owedCents, type Job, type Payment } from '@sbm/contract';

/** True of what only this device's outbox knows. */
export function isUnsent({ version }: { version: number }): boolean {
  return version === 0;
}

export function sumOf<Item>(items: Item[], cents: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + cents(item), 0);
}

function keptCents({ isVoid, amountCents, refundedCents }: Payment): number {
  return isVoid ? 0 : amountCents - refundedCents;
}

/** The job as it will stand once it has heard of all these payments. */
export function withPayments(job: Job, payments: Payment[]): Job {
  const own = payments.filter(({ jobId }) => jobId === job.id);
  const withUnsent = job.paidCents + sumOf(own.filter(isUnsent), keptCents);
  // The server's answer about a payment arrives before its news of the job.
  return { ...job, paidCents: Math.max(withUnsent, sumOf(own, keptCents)) };
}

/** A job with no price is settled by any payment, and what was refunded is not asked for again. */
export function awaitsMoney(job: Job): boolean {
  const { status, paidCents, refundedCents, priceCents } = job;
  return status !== 'cancelled' && paidCents + refundedCents < (priceCents ?? 1);
}

/** The job that money is most likely for: the one under way, the last one done, or the next. */
export function likeliestJob(latestFirst: Job[]): Job | undefined {
  const unpaid = latestFirst.filter(awaitsMoney);
  return (
    unpaid.find(({ status }) => status === 'in_progress') ??
    unpaid.find(({ status }) => status === 'completed') ??
    unpaid.at(-1)
  );
}

export function overpaidCents(job: Job): number {
  return owedCents(job) === 0 ? job.paidCents - (job.priceCents ?? 0) : 0;
}
