import { addTime, DAY, RELOAD_EVENT, type eventRoutes, type LogEvent } from '@sbm/contract';
import { sql } from 'kysely';
import type { Clock } from '../core/clock.ts';
import { allAsJson } from '../database/json.ts';
import { prepared } from '../database/prepared.ts';
import type { Db, Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Handlers } from '../http/handler.ts';
import { hourly, type TaskHandler } from '../tasks/task.ts';

declare module '../database/tables.ts' {
  interface Tables {
    events: Owned & LogEvent & { at: string };
    eventCounters: Owned & { seq: number };
  }
}

const KEPT_FOR = 7 * DAY;

const readCounter = prepared<object, { seq: number }>((db) =>
  db.selectFrom('eventCounters').select('seq'),
);

const readEvents = prepared<{ after: number; limit: number }, { seq: number; events: LogEvent[] }>(
  (_db, param) => sql<{ seq: number; events: LogEvent[] }>`
    select seq, (
      select ${allAsJson(['seq', 'type', 'data'], 'seq')} from (
        select * from events where seq > ${param('after')} order by seq limit ${param('limit')}) page
      ) as events
    from event_counters`,
);

export async function latestSeq(tx: Tx): Promise<number> {
  const [counter] = await readCounter(tx, {});
  return counter?.seq ?? 0;
}

export function reloadAt(seq: number): LogEvent {
  return { seq, type: RELOAD_EVENT, data: {} };
}

/** The events after `after`. If the log cannot continue from there, they start with a reload. */
export async function readLog(tx: Tx, after: number, limit: number): Promise<LogEvent[]> {
  const [{ seq: latest, events } = { seq: 0, events: [] }] = await readEvents(tx, { after, limit });
  const continuesFrom = events[0] ? events[0].seq - 1 : latest;
  return continuesFrom === after ? events : [reloadAt(continuesFrom), ...events].slice(0, limit);
}

export const eventHandlers: Handlers<typeof eventRoutes> = {
  async listEvents(tx, _actor, { after, cursor, limit }) {
    const items = await readLog(tx, Math.max(cursor ?? 0, after), limit);
    const last = items[limit - 1];
    return { items, nextCursor: last ? String(last.seq) : null, serverTime: tx.now };
  },
};

export function pruneLog(ownerDb: Db, clock: Clock): TaskHandler {
  return hourly('prune-log', async () => {
    const oldest = addTime(clock.now().toISOString(), -KEPT_FOR);
    await ownerDb.deleteFrom('events').where('at', '<', oldest).execute();
  });
}
