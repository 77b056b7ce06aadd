import {
  currency as currencies,
  formatMoney,
  paymentMethod,
  paymentMethodLabels,
  type Currency,
  type RouteOutput,
} from '@sbm/contract';
import { sumOf } from '../balance';

export type Totals = RouteOutput<'getPaymentTotals'>;

interface Sum {
  currency: Currency;
  cents: number;
}

/** Names the currency only where it is not the business's own. Currencies are never added up. */
export function formatSums(sums: Sum[], usual: Currency): string {
  const parts = [...new Set([usual, ...currencies.options])].flatMap((currency) => {
    const cents = sumOf(sums, (sum) => (sum.currency === currency ? sum.cents : 0));
    return cents ? formatMoney(cents) + (currency === usual ? '' : ` ${currency}`) : [];
  });
  return parts.join(' + ') || formatMoney(0);
}

export function keptSums({ received }: Totals): Sum[] {
  return received.map((row) => ({ ...row, cents: row.paidCents - row.refundedCents }));
}

/** `Online $300.00`, `Cash $80.00`, `Refunds -$20.00` */
export function breakDown({ received }: Totals, usual: Currency): string[] {
  const paid = paymentMethod.options.map((method) => ({
    label: paymentMethodLabels[method],
    sums: received.map((row) => ({ ...row, cents: row.method === method ? row.paidCents : 0 })),
  }));
  const refunds = received.map((row) => ({ ...row, cents: -row.refundedCents }));
  return [...paid, { label: 'Refunds', sums: refunds }]
    .filter(({ sums }) => sums.some(({ cents }) => cents !== 0))
    .map(({ label, sums }) => `${label} ${formatSums(sums, usual)}`);
}
