import type { Colleague } from './colleagues.ts';
import type { Customer } from './customers.ts';
import type { Trade } from './trades/trade.ts';

/** Who is in a thread and how it goes. The words are the trade's. */
export interface Plot {
  /** Left out for a number that the business does not know. */
  customer?: Customer;
  /** Takes the thread with their first reply. */
  handler?: Colleague;
  starts: [daysAgo: number, time: string] | { minutesAgo: number };
  businessWritesFirst?: boolean;
  isLead?: boolean;
  ends: 'open' | 'closed' | 'unread' | 'failed';
}

export const PLOTS: Record<keyof Trade['threads'], Plot> = {
  urgent: {
    customer: 'Maria Alvarez',
    handler: 'Priya Nair',
    starts: [6, '08:12'],
    ends: 'closed',
  },
  estimate: {
    customer: 'Tom Becker',
    handler: 'the owner',
    starts: [5, '10:41'],
    isLead: true,
    ends: 'open',
  },
  paperwork: {
    customer: 'Grace Okafor',
    handler: 'Priya Nair',
    starts: [4, '14:05'],
    ends: 'closed',
  },
  turnedAway: { handler: 'Priya Nair', starts: [3, '09:27'], ends: 'closed' },
  moved: { customer: 'Daniel Kim', handler: 'Priya Nair', starts: [3, '15:48'], ends: 'open' },
  arriving: {
    customer: 'Helen Prescott',
    handler: 'Luis Ortega',
    starts: [2, '09:36'],
    businessWritesFirst: true,
    ends: 'open',
  },
  answeredLead: { handler: 'the owner', starts: [1, '11:18'], ends: 'open' },
  landline: {
    customer: 'Walter Jennings',
    handler: 'Owen Brandt',
    starts: [1, '13:52'],
    businessWritesFirst: true,
    ends: 'failed',
  },
  followUp: {
    customer: 'Aisha Coleman',
    handler: 'Tasha Greene',
    starts: [1, '16:34'],
    businessWritesFirst: true,
    ends: 'unread',
  },
  question: { customer: 'Ben Sorensen', starts: { minutesAgo: 74 }, ends: 'unread' },
  newLead: { starts: { minutesAgo: 38 }, ends: 'unread' },
  newestLead: { starts: { minutesAgo: 11 }, ends: 'unread' },
};
