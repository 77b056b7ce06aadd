import { readSettings, startDevServer, type DevServer } from '@sbm/dev';
import { attachToBusiness, type AttachRequest } from '@sbm/prod/commands/attach-number.ts';
import * as production from '@sbm/prod/settings.ts';
import type { TwilioSettings } from '@sbm/prod/twilio/client.ts';
import { twilioGateway } from '@sbm/prod/twilio/gateway.ts';
import { afterAll, afterEach, inject, vi } from 'vitest';
import { LocalDeployment } from '../providers/deployment.ts';
import type { LocalTwilio } from '../providers/twilio.ts';
import { createDatabase, query, type ScratchDatabase } from './databases.ts';
import { fakeLogin } from './fake-login.ts';
import { quickPace } from './test-server.ts';

/** Only ever signed for: callbacks arrive over plain HTTP on another port, as behind a proxy. */
const PUBLIC_URL = 'https://texts.example.com';

/** The server with the real Twilio gateway, which a test can stop, start and restore. */
class TwilioServer {
  readonly hasFakeLogin = true;
  readonly url: string;
  readonly twilio: LocalTwilio;
  readonly settings: TwilioSettings;
  private running?: DevServer;

  constructor(
    private readonly local: LocalDeployment,
    public database: ScratchDatabase,
  ) {
    ({ url: this.url, twilio: this.twilio } = local);
    this.settings = { ...this.twilio.settings, publicUrl: PUBLIC_URL };
  }

  async start(allowedCountries?: string[]): Promise<void> {
    await this.stop();
    const settings = readSettings({
      DATABASE_URL: this.database.url,
      PORT: this.local.env.PORT,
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

  /** The operator's command. */
  attach(request: AttachRequest): Promise<string> {
    const env = { ...this.local.env, PUBLIC_URL, DATABASE_URL: this.database.url };
    return attachToBusiness(production.readSettings(env), request);
  }
}

/** Await it at the top of a test file. */
export async function startTwilioServer(): Promise<TwilioServer> {
  const database = await createDatabase(inject('templateDatabase'));
  const local = await new LocalDeployment().start(database.url);
  const server = new TwilioServer(local, database);
  afterEach(() => void Object.assign(local.twilio, { fault: 'ok', delivers: true }));
  afterAll(async () => {
    await server.stop();
    await Promise.all([local.stop(), server.database.drop()]);
  });
  await server.start();
  return server;
}
