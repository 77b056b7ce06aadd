import type { Job, JobChangeInput } from '@sbm/contract';
import { useSync } from '@/sync';
import { changesNothing, toChange } from '../changes';

/** A job with another time, assignee or status. */
export interface Move {
  before: Job;
  after: Job;
}

function changeBetween(from: Job, { start, end, assigneeId, status }: Job): JobChangeInput {
  return toChange(from, { start, end, assigneeId, status });
}

interface Moves {
  save: (moves: Move[], textCustomer?: boolean) => Promise<void>;
  undo: (moves: Move[]) => Promise<void>;
}

export function useMoves(): Moves {
  const { enqueue } = useSync();

  async function send(wanted: JobChangeInput[], textCustomer = false): Promise<void> {
    const changes = wanted.filter((change) => !changesNothing(change));
    if (changes.length > 1) await enqueue('updateJobs', { changes, textCustomer });
    else if (changes[0]) await enqueue('updateJob', { ...changes[0], textCustomer });
  }

  return {
    save: (moves, textCustomer) =>
      send(
        moves.map(({ before, after }) => changeBetween(before, after)),
        textCustomer,
      ),
    async undo(moves) {
      await send(moves.map(({ before, after }) => changeBetween(after, before)));
      // A move forgets the customer's YES, which holds again at the old time.
      const confirmed = moves
        .map(({ before }) => before)
        .filter(({ answer }) => answer === 'confirmed');
      await send(
        confirmed.map(({ id, start }) => ({ jobId: id, answer: 'confirmed', seen: { start } })),
      );
    },
  };
}
