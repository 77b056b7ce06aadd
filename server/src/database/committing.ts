// How every action ends: its last writes, its events and the commit, in one round trip.
import { kindOfEvent, RELOAD_EVENT } from '@sbm/contract';
import { sql } from 'kysely';
import { prepared } from './prepared.ts';
import type { Tx } from './tx.ts';

/** After a bulk change of more than this, loading afresh is quicker than following it. */
const MAX_EVENTS = 1500;

interface LoggedEvent {
  type: string;
  data: { id?: string };
}

/** What a transaction has saved up for its commit. */
export interface Unwritten {
  events: LoggedEvent[];
  forgetsEarlierEvents: boolean;
  lastWrites: (() => Promise<unknown>)[];
}

/** What is being forgotten may still stand in an entity's earlier states. */
function lastOfEachEntity(events: LoggedEvent[]): LoggedEvent[] {
  const subject = ({ type, data }: LoggedEvent): string => `${kindOfEvent(type)?.name} ${data.id}`;
  const last = new Map(events.map((event) => [subject(event), event]));
  return events.filter((event) => last.get(subject(event)) === event);
}

function eventsToLog({ events, forgetsEarlierEvents }: Unwritten): LoggedEvent[] {
  if (events.length > MAX_EVENTS || events.some(({ type }) => type === RELOAD_EVENT))
    return [{ type: RELOAD_EVENT, data: {} }];
  return forgetsEarlierEvents ? lastOfEachEntity(events) : events;
}

// The counter's lock lasts until the commit, so the log has no gaps.
const appendEvents = prepared<
  { count: number; types: string[]; payloads: string; at: string },
  object
>(
  'append events',
  (_db, param) => sql<object>`
    with counter as (update event_counters set seq = seq + ${param('count')} returning seq)
    insert into events (seq, type, data, at)
    select (table counter) - ${param('count')} + number, (${param('types')}::text[])[number], payload, ${param('at')}
    from json_array_elements(${param('payloads')}) with ordinality as event (payload, number)`,
);

const keepOnlyLastEvents = prepared<{ count: number }, object>(
  'keep only last events',
  (_db, param) => sql<object>`
    delete from events where seq <= (select seq from event_counters) - ${param('count')}`,
);

/** All is sent before this returns, so the lock on the event counter never waits for this process. */
export function commit(tx: Tx & Unwritten): Promise<unknown> {
  const sent = tx.lastWrites.map((write) => write());
  const events = eventsToLog(tx);
  const count = events.length;
  if (count > 0) {
    const types = events.map(({ type }) => type);
    const payloads = JSON.stringify(events.map(({ data }) => data));
    sent.push(appendEvents(tx, { count, types, payloads, at: tx.now }));
    if (tx.forgetsEarlierEvents) sent.push(keepOnlyLastEvents(tx, { count }));
  }
  return Promise.all([...sent, tx.client.query('commit')]);
}
