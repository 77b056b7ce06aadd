import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@sbm/contract';
import type { Clock } from '../core/clock.ts';
import { startLoop, type Loop } from '../core/loop.ts';
import type { Line } from '../database/line.ts';
import type { Db } from '../database/tables.ts';
import type { Wakeups } from '../database/wakeups.ts';
import { ask, send, type AttemptParts } from './attempt.ts';
import {
  leaseDueNumbers,
  noteGap,
  releaseLease,
  renewLease,
  timeUntilDue,
  type Lease,
} from './leases.ts';
import { takeNextText } from './next-text.ts';

const MAX_NUMBERS_AT_ONCE = 200;
const SHORTEST_SLEEP = 5;
/** A pick reads every number, so a busy sender picks only this often in the gap between two texts. */
const PICKS_PER_GAP = 40;
const SLOW_POLL = 5 * SECOND;

interface SenderParts extends AttemptParts {
  ownerDb: Db;
  ownerLine: Line;
  clock: Clock;
  wakeups: Wakeups;
}

/** Sends one text per turn for each business number, and sleeps until the next is due or it is woken. */
export function startSender(parts: SenderParts): Loop {
  const { transact, ownerDb, ownerLine, clock, wakeups, pace, logger } = parts;
  const leaseLength = 2 * pace.timeout;
  const turns = new Set<Promise<void>>();
  // No report was taken in before this process started, nor while the database was away.
  let followsGap = true;
  const report = (err: unknown): void => logger.error({ err }, 'The sender lost a turn');

  // An error leaves the lease to run out, since the carrier may still be at work on the text.
  async function takeTurn(lease: Lease): Promise<void> {
    const renewedAt = performance.now();
    const turn = await transact({ businessId: lease.businessId }, async (tx) =>
      (await renewLease(tx, lease, leaseLength)) ? takeNextText(tx, lease.isBehind) : undefined,
    );
    // After a stall the call could outlast the lease, and the next holder would send the text too.
    const hasTime = performance.now() - renewedAt + pace.timeout < leaseLength;
    let freeAt = 0;
    if (hasTime && turn?.step === 'send') freeAt = (await send(parts, lease, turn.text)) + pace.gap;
    if (hasTime && turn?.step === 'ask') await ask(parts, lease, turn.text);
    await releaseLease(ownerLine, lease, Math.max(freeAt - performance.now(), 0));
  }

  async function startDueTurns(): Promise<number> {
    if (followsGap) {
      await noteGap(ownerDb);
      wakeups.send('sweeps', 'all');
      followsGap = false;
    }
    const room = MAX_NUMBERS_AT_ONCE - turns.size;
    if (room === 0) return SLOW_POLL;
    const leases = await leaseDueNumbers(ownerDb, clock.now().toISOString(), leaseLength, room);
    for (const lease of leases) {
      const turn: Promise<void> = takeTurn(lease)
        .catch(report)
        .finally(() => {
          turns.delete(turn);
          loop.wake();
        });
      turns.add(turn);
    }
    if (leases.length > 0) return sleep(pace.gap / PICKS_PER_GAP, 0);
    const wait = (await timeUntilDue(ownerDb, clock.now().toISOString())) ?? SLOW_POLL;
    return Math.min(Math.max(wait, SHORTEST_SLEEP), SLOW_POLL);
  }

  const loop = startLoop(startDueTurns, (error) => {
    followsGap = true;
    report(error);
  });
  wakeups.on('texts', () => loop.wake());

  return {
    wake: () => loop.wake(),
    async stop() {
      await loop.stop();
      await Promise.all(turns);
    },
  };
}
