import { formatMoney } from '@sbm/contract';
import type { RefusalWording } from '@/inbox';
import type { Write } from '@/sync';
import { usePayerName } from './use-money';

/** Says what a refused request or payment was for. Nothing, for another feature's write. */
export function usePaymentRefusalWording({ route, input }: Write): RefusalWording | undefined {
  const bill = route === 'requestPayment' || route === 'recordPayment' ? input : undefined;
  const name = usePayerName(bill ?? {});
  if (!bill) return undefined;
  const amount = formatMoney(bill.amountCents);
  return route === 'requestPayment'
    ? { title: `${name}: the request for ${amount} was not sent` }
    : { title: `${name}: the payment of ${amount} was not recorded` };
}
