import type pg from 'pg';
import type { Clock } from '../core/clock.ts';
import { noteBusiness, type Logger } from '../core/logger.ts';
import { notFound, Refusal } from '../core/refusal.ts';
import { ActionTx } from './action-tx.ts';
import { businessLines } from './business-lines.ts';
import { commit } from './committing.ts';
import { enterBusinesses, type Entered } from './entering.ts';
import { isDeadlock, isLockTimeout } from './errors.ts';
import { lineOn, type Line } from './line.ts';
import { keptStatement } from './packet.ts';
import { createSharing, PATIENCE_MS } from './sharing.ts';
import type { Scope, Transact, Tx, Wire } from './tx.ts';
import type { Wakeups } from './wakeups.ts';

const DEADLOCK_RETRIES = 3;

const begin = keptStatement('begin');
const limitWaits = keptStatement(`set local lock_timeout = ${PATIENCE_MS}`);
const rollback = keptStatement('rollback');

export interface TransactParts {
  pool: pg.Pool;
  role: string;
  clock: Clock;
  wakeups: Wakeups;
  wiring: Wire[];
  publicUrl: string;
  logger: Logger;
}

interface Action {
  scope: Scope;
  /** Read once, so that running again does not make it later than what came after it. */
  now: string;
  work: (tx: Tx) => Promise<unknown>;
}

interface Done {
  tx: ActionTx;
  result: unknown;
}

export function createTransact(parts: TransactParts): Transact {
  const { pool, role, clock, wakeups, wiring, publicUrl, logger } = parts;
  const surroundings = { publicUrl, reactions: new Map(wiring) };

  async function start(line: Line, scopes: Scope[]): Promise<Entered[]> {
    const [, , entered] = await Promise.all([
      line.ask(begin),
      scopes.length > 1 && line.ask(limitWaits),
      enterBusinesses(line, scopes, role),
    ]);
    if (entered.length < scopes.length) throw notFound('business');
    if (new Set(entered.map(({ business }) => business.id)).size < scopes.length)
      throw new Error('Two actions of one business cannot share a transaction');
    return entered;
  }

  async function workAndCommit(line: Line, actions: Action[]): Promise<Done[]> {
    const entered = await start(
      line,
      actions.map(({ scope }) => scope),
    );
    const onlyId = entered.length === 1 ? entered[0]?.business.id : undefined;
    const lines = businessLines(line, onlyId);
    try {
      const done = await Promise.all(
        actions.map(async ({ now, work }, index) => {
          const own = entered[index] as Entered;
          const tx = new ActionTx(lines.lineOf(own.business.id), own, now, surroundings);
          return { tx, result: await work(tx) };
        }),
      );
      const committed = commit(
        line,
        done.map(({ tx }) => tx),
        clock.now().toISOString(),
      );
      lines.close();
      await committed;
      return done;
    } catch (error) {
      lines.close();
      noteBusiness(error, onlyId);
      throw error;
    }
  }

  async function runOnce(actions: Action[]): Promise<Done[]> {
    const client = await pool.connect();
    const line = lineOn(client);
    try {
      const done = await workAndCommit(line, actions);
      client.release();
      return done;
    } catch (error) {
      await line.ask(rollback).then(
        () => client.release(),
        (broken: Error) => client.release(broken),
      );
      throw error;
    }
  }

  async function alone(action: Action): Promise<Done> {
    for (let retries = 0; ; retries++) {
      try {
        return (await runOnce([action]))[0] as Done;
      } catch (error) {
        if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  }

  function together(actions: Action[]): Promise<Done[]> {
    return runOnce(actions).catch((err: unknown) => {
      const level = isLockTimeout(err) || err instanceof Refusal ? 'debug' : 'warn';
      logger[level]({ err }, 'A shared transaction failed, so its actions run alone');
      throw err;
    });
  }

  const share = createSharing({ together, alone });

  return async <Result>(scope: Scope, work: (tx: Tx) => Promise<Result>) => {
    const time = clock.now().toISOString();
    const now = scope.notBefore && scope.notBefore > time ? scope.notBefore : time;
    const action = { scope, now, work };
    const { tx, result } = await (scope.sharesAs ? share(scope.sharesAs, action) : alone(action));
    for (const topic of tx.wakes) wakeups.send(topic, tx.businessId);
    for (const frame of tx.frames) wakeups.send('frames', tx.businessId, frame);
    for (const step of tx.steps) await step();
    return result as Result;
  };
}
