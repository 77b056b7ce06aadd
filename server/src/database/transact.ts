import { sql } from 'kysely';
import type pg from 'pg';
import type { Clock } from '../core/clock.ts';
import { noteBusiness } from '../core/logger.ts';
import { notFound } from '../core/refusal.ts';
import { commit, type Unwritten } from './committing.ts';
import { dbOn } from './connection.ts';
import { enterBusiness, type Entered } from './entering.ts';
import { isDeadlock } from './errors.ts';
import { prepared } from './prepared.ts';
import type { Reaction, Scope, Signal, Transact, Tx, Wire } from './tx.ts';
import type { WakeTopic, Wakeups } from './wakeups.ts';

const DEADLOCK_RETRIES = 3;

// The driver corks its socket only for a prepared query, and that is what gathers a packet.
const begin = prepared<object, object>('begin', () => sql<object>`begin`);

export interface TransactParts {
  pool: pg.Pool;
  role: string;
  clock: Clock;
  wakeups: Wakeups;
  wiring: Wire[];
  publicUrl: string;
}

class Transaction implements Tx, Unwritten {
  readonly db: Tx['db'];
  business: Tx['business'];
  readonly isRepeat: boolean;

  readonly events: Unwritten['events'] = [];
  readonly lastWrites: Unwritten['lastWrites'] = [];
  forgetsEarlierEvents = false;
  readonly frames: string[] = [];
  readonly wakes = new Set<WakeTopic>();
  readonly steps: (() => Promise<void>)[] = [];

  constructor(
    readonly client: pg.PoolClient,
    { business, isRepeat }: Entered,
    readonly now: string,
    readonly publicUrl: string,
    private readonly reactions: Map<object, Reaction<unknown>[]>,
  ) {
    this.db = dbOn(client);
    this.business = business;
    this.isRepeat = isRepeat;
  }

  emit(type: string, data: object): void {
    this.events.push({ type, data });
    this.wakes.add('events');
  }

  broadcast(type: string, data: object): void {
    this.frames.push(JSON.stringify({ type, data }));
  }

  forgetEarlierEvents(): void {
    this.forgetsEarlierEvents = true;
  }

  async announce<Detail>(signal: Signal<Detail>, detail: Detail): Promise<void> {
    for (const react of this.reactions.get(signal) ?? []) await react(this, detail);
  }

  withCommit(write: () => Promise<unknown>): void {
    this.lastWrites.push(write);
  }

  wakeAfterCommit(topic: WakeTopic): void {
    this.wakes.add(topic);
  }

  afterCommit(step: () => Promise<void>): void {
    this.steps.push(step);
  }
}

export function createTransact(parts: TransactParts): Transact {
  const { pool, role, clock, wakeups, wiring, publicUrl } = parts;
  const reactions = new Map(wiring);

  async function runOnce<Result>(scope: Scope, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    let isHeld = true;
    let tx: Transaction | undefined;
    let result: Result;
    try {
      const on = { client };
      const [, [entered]] = await Promise.all([begin(on, {}), enterBusiness(on, scope, role)]);
      if (!entered) throw notFound('business');
      const time = clock.now().toISOString();
      const now = scope.notBefore && scope.notBefore > time ? scope.notBefore : time;
      tx = new Transaction(client, entered, now, publicUrl, reactions);
      result = await work(tx);

      const committed = commit(tx);
      // A commit ends the transaction whether or not it succeeds, so whoever finds no free
      // connection can start behind it, in the same packet.
      if (pool.waitingCount <= pool.idleCount) await committed;
      isHeld = false;
      client.release();
      await committed;
    } catch (error) {
      if (isHeld) {
        await client.query('rollback').then(
          () => client.release(),
          (broken: Error) => client.release(broken),
        );
      }
      noteBusiness(error, tx?.business.id);
      throw error;
    }

    for (const topic of tx.wakes) wakeups.send(topic, tx.business.id);
    for (const frame of tx.frames) wakeups.send('frames', tx.business.id, frame);
    for (const step of tx.steps) await step();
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
