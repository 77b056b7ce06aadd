import { kindOfEvent, RELOAD_EVENT, type Business } from '@sbm/contract';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Clock } from '../core/clock.ts';
import { noteBusiness } from '../core/logger.ts';
import { notFound } from '../core/refusal.ts';
import { dbOn } from './connection.ts';
import { isDeadlock } from './errors.ts';
import { prepared } from './prepared.ts';
import type { Scope, Transact, Tx, Wire } from './tx.ts';
import type { WakeTopic, Wakeups } from './wakeups.ts';

const DEADLOCK_RETRIES = 3;
/** After a bulk change of more than this, loading afresh is quicker than following it. */
const MAX_EVENTS = 1500;

const enterBusiness = prepared<
  { businessId?: string; businessNumber?: string; role: string; key?: string },
  Business & { isRepeat: boolean }
>('enter business', (db, param) => ({
  compile: () =>
    sql<Business & { isRepeat: boolean }>`
      select (business).*, is_repeat from enter_business(
        ${param('businessId')}, ${param('businessNumber')}, ${param('role')}, ${param('key')})
    `.compile(db),
}));

interface LoggedEvent {
  type: string;
  data: { id?: string };
}

/** What a transaction has saved up for its commit. */
interface Effects {
  events: LoggedEvent[];
  forgetEarlierEvents: boolean;
  lastWrites: (() => Promise<unknown>)[];
  frames: string[];
  wakes: Set<WakeTopic>;
  steps: (() => Promise<void>)[];
}

/** What is being forgotten may still stand in an entity's earlier states. */
function lastOfEachEntity(events: LoggedEvent[]): LoggedEvent[] {
  const subject = ({ type, data }: LoggedEvent): string => `${kindOfEvent(type)?.name} ${data.id}`;
  const last = new Map(events.map((event) => [subject(event), event]));
  return events.filter((event) => last.get(subject(event)) === event);
}

function eventsToLog({ events, forgetEarlierEvents }: Effects): LoggedEvent[] {
  if (events.length > MAX_EVENTS || events.some(({ type }) => type === RELOAD_EVENT))
    return [{ type: RELOAD_EVENT, data: {} }];
  return forgetEarlierEvents ? lastOfEachEntity(events) : events;
}

async function commit({ client, now }: Tx, effects: Effects): Promise<void> {
  const events = eventsToLog(effects);
  const [types, payloads] = [events.map(({ type }) => type), events.map(({ data }) => data)];
  // All are sent at once, so the lock on the event counter never waits for this process.
  await Promise.all([
    ...effects.lastWrites.map((write) => write()),
    events.length > 0 &&
      client.query({
        name: 'append events',
        text: 'select append_events($1, $2, $3, $4)',
        values: [types, JSON.stringify(payloads), now, effects.forgetEarlierEvents],
      }),
    client.query('commit'),
  ]);
}

export interface TransactParts {
  pool: pg.Pool;
  role: string;
  clock: Clock;
  wakeups: Wakeups;
  wiring: Wire[];
  publicUrl: string;
}

export function createTransact(parts: TransactParts): Transact {
  const { pool, role, clock, wakeups, wiring, publicUrl } = parts;
  const reactions = new Map(wiring);

  async function begin(client: pg.PoolClient, scope: Scope, effects: Effects): Promise<Tx> {
    const [, [entered]] = await Promise.all([
      client.query({ name: 'begin', text: 'begin' }),
      enterBusiness({ client }, { ...scope, role }),
    ]);
    if (!entered) throw notFound('business');

    const { isRepeat, ...business } = entered;
    const now = clock.now().toISOString();
    const tx: Tx = {
      db: dbOn(client),
      client,
      business,
      now: scope.notBefore && scope.notBefore > now ? scope.notBefore : now,
      publicUrl,
      isRepeat,
      emit(type, data) {
        effects.events.push({ type, data });
        effects.wakes.add('events');
      },
      broadcast: (type, data) => void effects.frames.push(JSON.stringify({ type, data })),
      forgetEarlierEvents: () => void (effects.forgetEarlierEvents = true),
      async announce(signal, detail) {
        for (const react of reactions.get(signal) ?? []) await react(tx, detail);
      },
      withCommit: (write) => void effects.lastWrites.push(write),
      wakeAfterCommit: (topic) => void effects.wakes.add(topic),
      afterCommit: (step) => void effects.steps.push(step),
    };
    return tx;
  }

  async function runOnce<Result>(scope: Scope, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const effects: Effects = {
      events: [],
      forgetEarlierEvents: false,
      lastWrites: [],
      frames: [],
      wakes: new Set(),
      steps: [],
    };
    const client = await pool.connect();
    let tx: Tx | undefined;
    let result: Result;
    try {
      tx = await begin(client, scope, effects);
      result = await work(tx);
      await commit(tx, effects);
      client.release();
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        (broken: Error) => client.release(broken),
      );
      noteBusiness(error, tx?.business.id);
      throw error;
    }

    for (const topic of effects.wakes) wakeups.send(topic, tx.business.id);
    for (const frame of effects.frames) wakeups.send('frames', tx.business.id, frame);
    for (const step of effects.steps) await step();
    return result;
  }

  return async (scope, work) => {
    for (let retries = 0; ; retries++) {
      try {
        return await runOnce(scope, work);
      } catch (error) {
        if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  };
}
