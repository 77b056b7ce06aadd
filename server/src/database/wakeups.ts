import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../core/logger.ts';
import { startLoop } from '../core/loop.ts';

export type WakeTopic = 'events' | 'texts' | 'pushes' | 'sweeps' | 'sessions' | 'frames';

/** Hints that a business has something new. One can be lost, so every listener also polls slowly. */
export interface Wakeups {
  send(topic: WakeTopic, businessId: string, detail?: string): void;
  on(topic: WakeTopic, listener: (businessId: string, detail: string) => void): void;
  stop(): Promise<void>;
}

// NOTIFY takes a lock that the whole cluster shares, so a busy process gathers its wake-ups.
const GATHER_MS = 10;

export function startWakeups(connectionString: string, logger: Logger): Wakeups {
  const thisProcess = randomUUID();
  const listeners = new EventEmitter();
  const unsent = new Set<string>();
  let client: pg.Client | undefined;

  async function listen(): Promise<pg.Client> {
    const connection = new pg.Client({ connectionString, keepAlive: true });
    connection.on('notification', ({ payload = '' }) => {
      const [from, topic = '', businessId, ...detail] = payload.split(' ');
      if (from !== thisProcess) listeners.emit(topic, businessId, detail.join(' '));
    });
    connection.on('error', () => {
      if (client !== connection) return;
      client = undefined;
      loop.wake();
    });
    await connection.connect();
    await connection.query('listen wake');
    return connection;
  }

  async function notifyOthers(): Promise<null> {
    client ??= await listen();
    if (unsent.size === 0) return null;
    const payloads = [...unsent];
    unsent.clear();
    await client.query("select pg_notify('wake', unnest($1::text[]))", [payloads]);
    await sleep(GATHER_MS);
    return null;
  }

  const loop = startLoop(notifyOthers, (err) =>
    logger.warn({ err }, 'Could not pass on a wake-up'),
  );

  return {
    send(topic, businessId, detail = '') {
      listeners.emit(topic, businessId, detail);
      unsent.add(`${thisProcess} ${topic} ${businessId} ${detail}`);
      loop.wake();
    },
    on(topic, listener) {
      listeners.on(topic, listener);
    },
    async stop() {
      await loop.stop();
      await client?.end();
    },
  };
}
