import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statusAfter } from './delivery.ts';

test('the order and repeats of callbacks never change where a text ends', () => {
  const reports = fc.array(fc.constantFrom('queued', 'sent', 'failed', 'delivered'), {
    minLength: 1,
  });
  fc.assert(
    fc.property(reports, (statuses) => {
      const text = statuses.reduce(
        (before, reported) => ({ status: statusAfter(before, reported), providerId: 'SM1' }),
        { status: 'queued', providerId: null },
      );
      expect(text.status).toBe(
        ['delivered', 'failed'].find((status) => statuses.includes(status)) ?? 'sent',
      );
    }),
  );
});
