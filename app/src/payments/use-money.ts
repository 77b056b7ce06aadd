import {
  businessCurrency,
  contactKind,
  isOutstanding,
  isUnbilled,
  jobKind,
  nameOrNumber,
  paymentKind,
  paymentRequestKind,
  readSetting,
  type BilledTo,
  type Currency,
  type Job,
  type Payment,
  type PaymentRequest,
} from '@sbm/contract';
import { useAllStored, useBusiness, useOutbox, useStored, type Failure } from '@/sync';
import { sumOf, withPayments } from './balance';

const NONE: never[] = [];

/** All that this device knows, with what waits in its outbox and without what was refused. */
export function useKnownMoney(): { payments: Payment[]; requests: PaymentRequest[] } {
  const refusedIds = useOutbox().flatMap(({ id, refusal }) => (refusal ? id : []));
  const stands = ({ id }: { id: string }): boolean => !refusedIds.includes(id);
  return {
    payments: useAllStored(paymentKind, NONE).filter(stands),
    requests: useAllStored(paymentRequestKind, NONE).filter(stands),
  };
}

/** `isUnbilled`, counting what waits in the outbox. */
export function useIsUnbilled(): (job: Job) => boolean {
  const { payments, requests } = useKnownMoney();
  return (job) => {
    const open = requests.filter((request) => request.jobId === job.id && isOutstanding(request));
    const known = sumOf(open, ({ amountCents }) => amountCents);
    const requestedCents = Math.max(job.requestedCents, known);
    return isUnbilled({ ...withPayments(job, payments), requestedCents });
  };
}

export function useRefusal(id: string): Failure | undefined {
  return useOutbox().find((write) => write.id === id)?.refusal;
}

/** What waits in the outbox has no copy of the name yet. */
export function usePayerName(billed: Partial<BilledTo>): string {
  const contact = useStored(contactKind, billed.contactId);
  const job = useStored(jobKind, billed.jobId);
  if (!billed.contactId) return 'Deleted contact';
  if (contact) return nameOrNumber(contact.name, contact.phone);
  const { contactName = '', contactPhone } = job ?? billed;
  return contactPhone ? nameOrNumber(contactName, contactPhone) : 'Customer';
}

export function useCurrency(): Currency {
  return readSetting(useBusiness(), businessCurrency);
}
