import { MINUTE } from '@sbm/contract';
import { expect, test } from 'vitest';
import { runFaults } from './run.ts';

test(
  'nothing is lost, repeated or leaked while servers, lines and callbacks fail',
  { timeout: 8 * MINUTE },
  async () => {
    const { counts, problems } = await runFaults({
      seed: 1,
      operations: 1200,
      kills: 3,
      businesses: 3,
    });

    expect(Object.entries(problems).filter(([, found]) => found.length > 0)).toEqual([]);
    // A run in which these never happened would be clean too.
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining([
        'servers killed',
        'database connections cut',
        'connections and sockets dropped',
        'answers of a server lost',
        'callbacks repeated',
        'callbacks delayed',
        'texts delivered',
        'card payments paid',
      ]),
    );
  },
);
