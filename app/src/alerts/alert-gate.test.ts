import { ALERT_EVENT, HOUR, MINUTE, SECOND } from '@sbm/contract';
import { expect, test } from 'vitest';
import { createAlertGate, freshAlert } from './alert-gate';

const now = Date.parse('2027-03-01T15:00:00Z');

test.each([
  ['one that the poll brings', 'me', 40 * SECOND, HOUR, true],
  ["a colleague's", 'dana', 0, HOUR, false],
  ['one from a long time offline', 'me', 20 * MINUTE, HOUR, false],
  ['one from before the app opened', 'me', 10 * SECOND, SECOND, false],
])('whether to show %s', (_, memberId, age, listeningFor, isShown) => {
  const data = { memberIds: [memberId], createdAt: new Date(now - age).toISOString() };
  const alert = freshAlert({ type: ALERT_EVENT, data }, { memberId: 'me', now, listeningFor });
  expect(alert).toBe(isShown ? data : undefined);
});

test('an alert that comes as an event and as a push is let through once', () => {
  const admit = createAlertGate();
  expect(admit('a', now)).toEqual({ chime: true, notify: true });
  expect(admit('a', now + MINUTE)).toBeNull();
});

test('a burst makes one sound and three notifications', () => {
  const admit = createAlertGate();
  const burst = Array.from({ length: 20 }, (_, n) => admit(`alert ${n}`, now + n));
  expect(burst.filter(({ chime }) => chime)).toHaveLength(1);
  expect(burst.filter(({ notify }) => notify)).toHaveLength(3);
  expect(admit('later', now + MINUTE)).toEqual({ chime: true, notify: true });
});
