import { expect, test } from 'vitest';
import { chartsOf } from './charts';

const QUIET_WEEK = {
  monday: '2026-03-02',
  leads: 0,
  leadsBooked: 0,
  leadsUnanswered: 0,
  slotsRefilled: 0,
  collectedCents: 0,
  reviewInvites: 0,
};

test.each([
  [[600, 300, 120], '2 min this week'],
  [[600, 300, null], '5 min last week'],
  [[600, null, null], '10 min 2 weeks ago'],
  [[null, null, null], 'None in 3 weeks'],
])('reply times of %j are headed "%s"', (times, headline) => {
  const charts = chartsOf(times.map((firstReplySeconds) => ({ ...QUIET_WEEK, firstReplySeconds })));
  const { figure, unit } = charts.find(({ title }) => title === 'Time to first reply');
  expect(`${figure} ${unit}`).toBe(headline);
});
