// How every transaction ends: its last writes, its events and the commit, in one round trip.
import { kindOfEvent, RELOAD_EVENT } from '@sbm/contract';
import { sql } from 'kysely';
import type { Line } from './line.ts';
import { keptStatement } from './packet.ts';
import { listOf, prepared } from './prepared.ts';

/** After a bulk change of more than this, loading afresh is quicker than following it. */
const MAX_EVENTS = 1500;

interface LoggedEvent {
  type: string;
  data: { id?: string };
}

/** What an action has saved up for the commit. */
export interface Unwritten {
  businessId: string;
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

/** Each list has one entry for each event. */
interface Appended {
  businessIds: string[];
  /** How many of the business's events follow this one. */
  followers: number[];
  types: string[];
  payloads: string;
  at: string;
}

// A counter's lock lasts until the commit, so the log has no gaps. An insert takes them in order.
const appendEvents = prepared<Appended, object>((_db, param) => {
  const businessIds = sql`unnest(${listOf(param('businessIds'), 'uuid')})`;
  return sql<object>`
    with counters as (
      insert into event_counters select id, count(*) from ${businessIds} id group by id order by id
      on conflict (business_id) do update set seq = event_counters.seq + excluded.seq
      returning *)
    insert into events (business_id, seq, type, data, at)
    select business_id, seq - followers, type, payload, ${param('at')}
    from counters join rows from (
      ${businessIds},
      unnest(${listOf(param('followers'), 'int')}),
      unnest(${listOf(param('types'), 'text')}),
      json_array_elements(${param('payloads')})
    ) as event (business_id, followers, type, payload) using (business_id)`;
});

const keepOnlyLastEvents = prepared<{ businessId: string; count: number }, object>(
  (_db, param) => sql<object>`
    delete from events where business_id = ${param('businessId')}
      and seq <= (select seq from event_counters where business_id = ${param('businessId')}) - ${param('count')}`,
);

const becomeOwner = keptStatement('set local role none');
const end = keptStatement('commit');

/** As the owning login, because the logs may be those of several businesses. */
function writeLogs(line: Line, actions: Unwritten[], at: string): Promise<unknown>[] {
  const logs = actions
    .map((action) => ({ action, events: eventsToLog(action) }))
    .filter(({ events }) => events.length > 0);
  const all = logs.flatMap(({ events }) => events);
  if (all.length === 0) return [];
  return [
    line.ask(becomeOwner),
    appendEvents(line, {
      businessIds: logs.flatMap(({ action, events }) => events.map(() => action.businessId)),
      followers: logs.flatMap(({ events }) => events.map((_, index) => events.length - 1 - index)),
      types: all.map(({ type }) => type),
      payloads: JSON.stringify(all.map(({ data }) => data)),
      at,
    }),
    ...logs
      .filter(({ action }) => action.forgetsEarlierEvents)
      .map(({ action: { businessId }, events }) =>
        keepOnlyLastEvents(line, { businessId, count: events.length }),
      ),
  ];
}

/** All is asked before this returns, so the lock on an event counter never waits for this process. */
export async function commit(line: Line, actions: Unwritten[], at: string): Promise<void> {
  const lastWrites = actions.flatMap((action) => action.lastWrites.map((write) => write()));
  const logs = writeLogs(line, actions, at);
  const [{ command }] = await Promise.all([line.ask(end), ...lastWrites, ...logs]);
  // After an error that an action swallowed, the database rolls back and calls that no error.
  if (command !== 'COMMIT') throw new Error('The transaction was rolled back');
}
