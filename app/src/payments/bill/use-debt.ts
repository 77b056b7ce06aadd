import { isOutstanding, type Job, type PaymentRequest } from '@sbm/contract';
import { useState } from 'react';
import { useJob } from '@/schedule/use-jobs';
import { useList } from '@/sync';
import { awaitsMoney, likeliestJob, withPayments } from '../balance';
import { useKnownMoney } from '../use-money';

export interface Billed {
  contactId: string;
  /** Left out, the member chooses among the contact's jobs. */
  jobId?: string | null;
  /** The request that money in hand settles. */
  request?: PaymentRequest;
}

export interface Debt {
  contactId: string;
  jobId: string | null;
  /** With the payments that wait in the outbox. */
  job: Job | undefined;
  openRequest: PaymentRequest | undefined;
  /** Known from the job even where its request has not loaded. */
  requestedCents: number;
  /** The contact's unpaid requests that belong to no job. */
  looseRequests: PaymentRequest[];
  jobChoices: Job[];
  chooseJob: (jobId: string | null) => void;
}

/** What a new request or payment is for, and what has been asked for it already. */
export function useDebt({ contactId, jobId: given, request }: Billed): Debt {
  const { payments, requests } = useKnownMoney();
  const listed = useList('listContactJobs', given === undefined ? { contactId } : null);
  useList('listPaymentRequests', { contactId, outstanding: true });
  const jobs = listed.items.map((job) => withPayments(job, payments));

  const [chosen, chooseJob] = useState(given);
  const jobId = chosen === undefined ? (likeliestJob(jobs)?.id ?? null) : chosen;
  // Once the jobs are in, news of them no longer changes the choice.
  if (chosen === undefined && listed.status !== 'loading') chooseJob(jobId);

  const job = useJob(jobId).entity;
  const unpaid = requests.filter((one) => one.contactId === contactId && isOutstanding(one));
  const openRequest = request ?? unpaid.find((one) => jobId && one.jobId === jobId);
  return {
    contactId,
    jobId,
    job: job && withPayments(job, payments),
    openRequest,
    requestedCents: openRequest?.amountCents ?? job?.requestedCents ?? 0,
    looseRequests: unpaid.filter((one) => !one.jobId && one.id !== request?.id),
    jobChoices: jobs.filter((one) => awaitsMoney(one) || one.id === jobId),
    chooseJob,
  };
}
