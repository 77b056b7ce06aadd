import type { BOOKINGS } from './bookings.ts';
import type { Colleague } from './colleagues.ts';
import type { Customer } from './customers.ts';
import type { Plot } from './plots.ts';

export interface Bill<Name = string, JobName = string> {
  customer: Name;
  job?: JobName;
  by: Colleague;
  /** After the customer's thread, since a thread shows its lines in the order they were made. */
  at: Plot['starts'];
  ends: 'online' | 'cash' | 'cheque' | 'declined' | 'reminded';
  /** If not the job's price. */
  cents?: number;
  isDeposit?: boolean;
  refundCents?: number;
}

const [LUIS, TASHA, OWEN, PRIYA] = [
  'Luis Ortega',
  'Tasha Greene',
  'Owen Brandt',
  'Priya Nair',
] as const;
const deposit = { by: PRIYA, ends: 'online', isDeposit: true } as const;

export const BILLS: Record<string, Bill<Customer, keyof typeof BOOKINGS>> = {
  weekly: { customer: 'Linh Nguyen', job: 'weekly', by: TASHA, at: [7, '15:04'], ends: 'cash' },
  urgent: { customer: 'Maria Alvarez', job: 'urgent', by: LUIS, at: [6, '12:05'], ends: 'online' },
  market: {
    customer: 'Pat O’Neill',
    job: 'market',
    by: OWEN,
    at: [5, '12:20'],
    ends: 'cheque',
    refundCents: 1500,
  },
  late: {
    customer: 'Grace Okafor',
    job: 'invoiced',
    by: PRIYA,
    at: [4, '15:10'],
    ends: 'reminded',
  },
  held: { customer: 'Daniel Kim', job: 'rebooked', at: [3, '16:45'], cents: 2500, ...deposit },
  quick: {
    customer: 'Helen Prescott',
    job: 'arriving',
    by: LUIS,
    at: [2, '11:34'],
    ends: 'online',
  },
  declined: {
    customer: 'Tom Becker',
    by: 'the owner',
    at: [1, '09:40'],
    ends: 'declined',
    cents: 4900,
  },
  big: { customer: 'Maria Alvarez', job: 'big', at: [1, '10:15'], cents: 10_000, ...deposit },
  cash: {
    customer: 'Renée Dubois',
    job: 'lateYesterday',
    by: OWEN,
    at: [1, '15:33'],
    ends: 'cash',
  },
  justNow: {
    customer: 'Carlos Mendoza',
    job: 'fortnightly',
    by: LUIS,
    at: { minutesAgo: 16 },
    ends: 'cheque',
  },
};
