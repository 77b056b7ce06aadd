import { setTimeout as sleep } from 'node:timers/promises';
import { DateTime } from 'luxon';
import type { Pace } from '@sbm/server';
import type { Dice } from './dice.ts';

export const PACE: Pace = { gap: 0, timeout: 1500, backoff: [50, 100, 200] };
export const TIME_ZONE = 'America/Chicago';
export const LOST = 'Lost by the fault run';

/** What all parts of a run share: its time, its bad luck, and the count of what happened. */
export class Weather {
  isStormy = false;
  /** A run starts on a Wednesday morning, within texting hours. */
  clockOffset = DateTime.now()
    .setZone(TIME_ZONE)
    .startOf('week')
    .plus({ days: 9, hours: 10 })
    .diffNow().milliseconds;
  /** Crashes, hangs and logged errors that no fault of the run explains. */
  readonly surprises: string[] = [];
  readonly counts = new Map<string, number>();

  constructor(readonly dice: Dice) {}

  now(): Date {
    return new Date(Date.now() + this.clockOffset);
  }

  count(what: string, times = 1): void {
    this.counts.set(what, (this.counts.get(what) ?? 0) + times);
  }

  strikes(fault: string, oneIn: number): boolean {
    const isHit = this.isStormy && this.dice.oneIn(oneIn);
    if (isHit) this.count(fault);
    return isHit;
  }

  /** Carries a request over a line that now and then loses it, or loses or delays its answer. */
  async carry<Answer>(to: string, request: () => Answer | Promise<Answer>): Promise<Answer> {
    if (this.strikes(`requests to ${to} lost`, 100)) throw new Error(LOST);
    const answer = await request();
    if (this.strikes(`answers of ${to} delayed`, 50)) await sleep(this.dice.below(300));
    if (this.strikes(`answers of ${to} lost`, 40)) throw new Error(LOST);
    return answer;
  }
}
