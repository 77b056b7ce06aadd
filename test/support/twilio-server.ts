import { readSettings, startDevServer, type DevServer } from '@sbm/dev';
import type { TwilioSettings } from '@sbm/prod/twilio/client.ts';
import { twilioGateway } from '@sbm/prod/twilio/gateway.ts';
import { attachNumber } from '@sbm/server';
import { afterAll, afterEach, inject, vi } from 'vitest';
import { LocalTwilio } from '../providers/twilio.ts';
import { createDatabase, query, type ScratchDatabase } from './databases.ts';
import { fakeLogin } from './fake-login.ts';
import { freePort } from './processes.ts';
import { quickPace } from './test-server.ts';

/** Only ever signed for: callbacks arrive over plain HTTP on another port, as behind a proxy. */
const PUBLIC_URL = 'https://texts.example.com';

/** The server with the real Twilio gateway, which a test can stop, start and restore. */
class TwilioServer {
  readonly hasFakeLogin = true;
  readonly url: string;
  readonly settings: TwilioSettings;
  private running?: DevServer;

  constructor(
    readonly twilio: LocalTwilio,
    public database: ScratchDatabase,
    private readonly port: number,
  ) {
    this.url = twilio.proxyTo = `http://127.0.0.1:${port}`;
    this.settings = { ...twilio.settings, publicUrl: PUBLIC_URL };
  }

  async start(allowedCountries?: string[]): Promise<void> {
    await this.stop();
    const settings = readSettings({
      DATABASE_URL: this.database.url,
      PORT: String(this.port),
      PUBLIC_URL,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    });
    this.running = await startDevServer(settings, (options) => ({
      ...options,
      allowedCountries,
      createLogin: fakeLogin,
      messaging: twilioGateway(this.settings),
      pace: quickPace,
    }));
  }

  async stop(): Promise<void> {
    await this.running?.stop();
    this.running = undefined;
  }

  /** Answers with the step that starts the server on the backup. */
  async backUp(): Promise<() => Promise<void>> {
    await this.stop();
    const backup = await createDatabase(this.database.name);
    await this.start();
    return async () => {
      await this.stop();
      await this.database.drop();
      this.database = backup;
      await this.start();
    };
  }

  /** Waits until every number has been swept since this time. */
  async sweptSince(time: Date): Promise<void> {
    const behind = 'select from business_numbers where is_behind or heard_until < $1';
    await vi.waitUntil(async () => (await query(this.database.url, behind, [time])).length === 0, {
      timeout: 30_000,
    });
  }

  attach(number: Parameters<typeof attachNumber>[1]): Promise<void> {
    const running = this.running as DevServer;
    const transact = running.transactAt(running.clock);
    return attachNumber({ transact, messaging: twilioGateway(this.settings) }, number);
  }
}

/** Await it at the top of a test file. */
export async function startTwilioServer(): Promise<TwilioServer> {
  const twilio = await new LocalTwilio().start();
  const database = await createDatabase(inject('templateDatabase'));
  const server = new TwilioServer(twilio, database, await freePort());
  afterEach(() => void Object.assign(twilio, { fault: 'ok', delivers: true }));
  afterAll(async () => {
    await server.stop();
    await Promise.all([twilio.stop(), server.database.drop()]);
  });
  await server.start();
  return server;
}
