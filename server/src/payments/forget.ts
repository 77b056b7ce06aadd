import { billedToNobody, type Job } from '@sbm/contract';
import { copyFromContacts, NAME_AND_NUMBER } from '../contacts/copies.ts';
import { idsOf, isOneOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import { followUpOnRequest } from './follow-ups.ts';
import { lockBooks, paymentRequests, payments } from './tables.ts';

/** Open links die. What was paid keeps its amount and date, and nothing personal. */
export async function anonymizePayments(tx: Tx, contactIds: string[]): Promise<void> {
  await lockBooks(tx);
  const theirs = isOneOf('contactId', contactIds);
  const unpaid = idsOf(
    await paymentRequests.select(tx).where(theirs).where('status', '<>', 'paid').execute(),
  );
  for (const id of unpaid) await followUpOnRequest(tx, id);
  await paymentRequests.deleteWhere(tx, isOneOf('id', unpaid));
  await paymentRequests.updateWhere(tx, theirs, { ...billedToNobody, linkUrl: '' });
  await payments.updateWhere(tx, theirs, billedToNobody);
}

/** Money outlives the job that it was for. */
export async function detachPayments(tx: Tx, leaving: Job[]): Promise<void> {
  const theirs = isOneOf('jobId', idsOf(leaving));
  await paymentRequests.updateWhere(tx, theirs, { jobId: null });
  await payments.updateWhere(tx, theirs, { jobId: null });
}

export const showContactsOnRequests = copyFromContacts(paymentRequests, NAME_AND_NUMBER);
export const showContactsOnPayments = copyFromContacts(payments, NAME_AND_NUMBER);
