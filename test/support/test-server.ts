import { readSettings, startDevServer, type DevServer } from '@sbm/dev';
import type { Pace, ServerOptions } from '@sbm/server';
import type pg from 'pg';
import { afterAll, inject } from 'vitest';
import { Client } from './client.ts';
import { createDatabase, query, tablesHolding } from './databases.ts';
import { fakeLogin } from './fake-login.ts';
import { ScriptedCarrier } from './scripted-carrier.ts';
import { freePort } from './processes.ts';

export const quickPace: Pace = { gap: 5, timeout: 3000, backoff: [20, 40, 80] };

export interface TestServer extends DevServer {
  hasFakeLogin: boolean;
  databaseUrl: string;
  carrier: ScriptedCarrier;
  /** Someone who is not signed in. */
  visitor: Client;
  /** Runs SQL as the owning login. */
  sql<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  /** The product's tables, waiting tasks included, in which some row holds this text. */
  tablesHolding(text: string): Promise<string[]>;
  moveClockBy(milliseconds: number): Promise<void>;
  /** One more server on the same database and carrier. */
  startAnother(): Promise<DevServer>;
}

/**
 * A server on a database of its own, with the fake login, a scripted carrier and a quick pace.
 * Await it at the top of a test file; it is stopped and dropped after the file's tests.
 */
export async function startTestServer(overrides: Partial<ServerOptions> = {}): Promise<TestServer> {
  const database = await createDatabase(inject('templateDatabase'));
  const carrier = new ScriptedCarrier();
  const running: DevServer[] = [];

  async function start(): Promise<DevServer> {
    // Known beforehand, because links to customer pages hold it.
    const port = await freePort();
    const settings = readSettings({
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    });
    const server = await startDevServer(settings, (options) => ({
      ...options,
      createLogin: fakeLogin,
      messaging: carrier.over(options.messaging),
      pace: quickPace,
      ...overrides,
    }));
    running.push(server);
    return server;
  }

  afterAll(async () => {
    await Promise.all(running.map((server) => server.stop()));
    await database.drop();
  });

  const server = await start();
  const visitor = new Client(server.url);
  return {
    ...server,
    hasFakeLogin: !overrides.createLogin,
    databaseUrl: database.url,
    carrier,
    visitor,
    sql: (text, values) => query(database.url, text, values),
    tablesHolding: (text) => tablesHolding(database.url, text),
    moveClockBy: (milliseconds) =>
      visitor.dev('/clock', { now: new Date(server.clock.now().getTime() + milliseconds) }),
    startAnother: start,
  };
}
