import { untouchedJob, type Job, type Payment } from '@sbm/contract';
import { describe, expect, test } from 'vitest';
import { likeliestJob, withPayments } from './balance';
import { readPeriod } from './books/periods';
import { breakDown, formatSums, keptSums, type Totals } from './books/totals';

const job = (more: Partial<Job>) =>
  ({ ...untouchedJob, id: 'job', priceCents: 12_000, ...more }) as Job;
const payment = (more: Partial<Payment>) =>
  ({ jobId: 'job', version: 1, amountCents: 5000, refundedCents: 0, ...more }) as Payment;

describe('a job’s balance', () => {
  test.each([
    ['an entry in the outbox', 2000, [payment({ version: 0 })], 7000],
    ['an entry that the job has not heard of', 0, [payment({})], 5000],
    ['an entry that it has heard of, once', 5000, [payment({})], 5000],
    ['a part refund', 3000, [payment({ refundedCents: 2000 })], 3000],
    ['no void entry', 0, [payment({ isVoid: true })], 0],
    ['no other job’s entry', 0, [payment({ jobId: 'other', version: 0 })], 0],
  ])('counts %s', (_what, paidCents, payments, expected) => {
    expect(withPayments(job({ paidCents }), payments).paidCents).toBe(expected);
  });
});

test('money is likeliest for the job under way, then the last one done, then the next', () => {
  const jobs = [
    job({ id: 'later' }),
    job({ id: 'next' }),
    job({ id: 'cancelled', status: 'cancelled' }),
    job({ id: 'paid', status: 'completed', paidCents: 12_000 }),
    job({ id: 'done', status: 'completed' }),
    job({ id: 'under way', status: 'in_progress' }),
  ];
  const chosen = [6, 5, 4, 0].map((count) => likeliestJob(jobs.slice(0, count))?.id);
  expect(chosen).toEqual(['under way', 'done', 'next', undefined]);
});

test.each([
  [{ period: 'today' }, '2027-03-14T06', '2027-03-15T05'],
  [{ period: 'week' }, '2027-03-08T06', '2027-03-15T05'],
  [{ period: 'last-month' }, '2027-02-01T06', '2027-03-01T06'],
  [{ period: 'last-year' }, '2026-01-01T06', '2027-01-01T06'],
  [{ first: '2027-01-05', last: '2027-01-05' }, '2027-01-05T06', '2027-01-06T06'],
  [{ first: '2027-02-30', last: '2027-03-02' }, '2027-03-01T06', '2027-04-01T05'],
  [{ period: 'constructor' }, '2027-03-01T06', '2027-04-01T05'],
])('the period %o runs between the business’s midnights', (asked, from, to) => {
  expect(readPeriod(asked, '2027-03-14', 'America/Chicago').range).toEqual({
    from: `${from}:00:00.000Z`,
    to: `${to}:00:00.000Z`,
  });
});

test('totals take refunds off, and never add two currencies', () => {
  const totals = {
    received: [
      { currency: 'USD', method: 'card', paidCents: 12_000, refundedCents: 2000 },
      { currency: 'CAD', method: 'card', paidCents: 435, refundedCents: 0 },
      { currency: 'CAD', method: 'cash', paidCents: 1999, refundedCents: 0 },
    ],
  } as Totals;
  expect(formatSums(keptSums(totals), 'CAD')).toBe('$24.34 + $100.00 USD');
  expect(breakDown(totals, 'CAD')).toEqual([
    'Online $4.35 + $120.00 USD',
    'Cash $19.99',
    'Refunds -$20.00 USD',
  ]);
});
