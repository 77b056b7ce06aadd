import type { Business } from '@sbm/contract';
import type { Clock, Login, Server } from '@sbm/server';
import { sha256 } from '@sbm/server/core/secrets.ts';
import type { Tx } from '@sbm/server/database/tx.ts';
import { NUDGES } from '@sbm/server/inbox/nudges.ts';
import { DateTime } from 'luxon';
import type pg from 'pg';

export interface SampleTools {
  server: Pick<Server, 'transactAt'>;
  pool: pg.Pool;
  clock: Clock;
  login: Login;
}

/** One feature's share of the sample week. */
export type SamplePart = (week: SampleWeek) => Promise<void>;

/** The past week of one business, in which the parts act. */
export class SampleWeek {
  private readonly now: DateTime;

  constructor(
    readonly tools: SampleTools,
    readonly business: Business,
  ) {
    this.now = DateTime.fromJSDate(tools.clock.now(), { zone: business.timeZone });
  }

  /** `time` is on the business's wall clock, such as `08:15`. */
  daysAgo(days: number, time: string): Date {
    const day = this.now.minus({ days }).toISODate();
    return DateTime.fromISO(`${day}T${time}`, { zone: this.now.zone }).toJSDate();
  }

  minutesAgo(minutes: number): Date {
    return this.now.minus({ minutes }).toJSDate();
  }

  /** The same id whenever it is asked for, so that a later part finds what an earlier one made. */
  idOf(name: string): string {
    const hash = sha256(`${this.business.id} ${name}`);
    return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  /** Runs actions as if the time were `at`. A step of one name runs once in a business, ever. */
  async step(name: string, at: Date, act: (tx: Tx) => Promise<unknown>): Promise<void> {
    const transact = this.tools.server.transactAt({ now: () => at });
    await transact({ businessId: this.business.id, key: `sample ${name}` }, async (tx) => {
      if (tx.isRepeat) return;
      await act(tx);
      // A wait from long ago would alert the team at once, even if a later step answers it.
      await tx.db
        .updateTable('conversations')
        .set({ nudges: NUDGES, nudgeAt: null })
        .where((eb) => eb.or({ waitingSince: tx.now, nudgeAt: tx.now }))
        .where('nudgeAt', '<=', this.tools.clock.now().toISOString())
        .execute();
    });
  }
}
