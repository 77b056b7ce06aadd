import * as z from 'zod';

export const currency = z.enum(['USD', 'CAD'], 'Choose USD or CAD.');

export type Currency = z.output<typeof currency>;

/** `$1,250.10` */
export function formatMoney(cents: number): string {
  const size = Math.abs(cents);
  const dollars = Math.floor(size / 100).toLocaleString('en-US');
  return `${cents < 0 ? '-' : ''}$${dollars}.${String(size % 100).padStart(2, '0')}`;
}

const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/;
const CURRENCY_SIGNS = /^(?:usd|cad|us|ca|c)?\s*\$?\s*|\s*\$?\s*(?:usd|cad|dollars?)?$/gi;

/** Whole cents from an amount as people type it. Null if it could mean two, as `1.250` and `12,50` can. */
export function readMoney(typed: string): number | null {
  const bare = typed.normalize('NFKC').trim().replace(CURRENCY_SIGNS, '');
  const [, dollars, cents = ''] = (/\d/.test(bare) && AMOUNT.exec(bare)) || [];
  return dollars === undefined ? null : Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** For a form's amount field. */
export const typedMoney = z
  .string()
  .transform(readMoney)
  .pipe(z.int('Write the amount like 120 or 1,250.50, with a point before the cents.'));
