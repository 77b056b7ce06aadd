import { openApiDocument } from '@sbm/contract/openapi';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Login, LoginParts } from './accounts/login.ts';
import { findSession, liveSessions } from './accounts/sessions.ts';
import type { PushGateway } from './alerts/gateway.ts';
import { startPusher } from './alerts/pusher.ts';
import { receiveCallReport } from './calls/reports.ts';
import { receiveReport } from './carrier-reports.ts';
import { startCarrierSweep } from './carrier-sweep.ts';
import type { Clock } from './core/clock.ts';
import type { Logger } from './core/logger.ts';
import type { Loop } from './core/loop.ts';
import type { Mailer } from './core/mailer.ts';
import { Refusal } from './core/refusal.ts';
import type { Db } from './database/tables.ts';
import type { Transact } from './database/tx.ts';
import { startFeeds } from './events/feeds.ts';
import { startSocketWatch } from './events/socket-watch.ts';
import { serveSocket } from './events/socket.ts';
import {
  customerPages,
  getEntity,
  routeHandlers,
  taskHandlers,
  type FeatureParts,
} from './features.ts';
import { serveApi } from './http/api.ts';
import type { Authenticate } from './http/handler.ts';
import { createHttp, type HttpSettings } from './http/http.ts';
import { serveWebApp } from './http/web-app.ts';
import { startNudger } from './inbox/nudges.ts';
import { openDatabase, type Database } from './open-database.ts';
import { servePages } from './pages/serve.ts';
import type { PaymentGateway } from './payments/gateway.ts';
import { receivePaymentNews } from './payments/reconcile.ts';
import { startTaskRunner } from './tasks/runner.ts';
import { withinCountries } from './texting/countries.ts';
import type { MessagingGateway } from './texting/gateway.ts';
import { carrierPace, type Pace } from './texting/pace.ts';
import { startSender } from './texting/sender.ts';
import type { MapTiles } from './tracking/page.ts';
import { readVitals, type Vitals } from './vitals.ts';

/** What an entry point hands in. */
export interface ServerOptions extends HttpSettings {
  databaseUrl: string;
  /** Where customers and providers reach this server. */
  publicUrl: string;
  /** Where people open the app. */
  appUrl: string;
  /** The folder of the exported browser app, to serve at `/`. */
  webAppFolder?: string;
  /** For the map on the customer's tracking page. */
  mapTiles: MapTiles;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  messaging: MessagingGateway;
  /** Where texts and calls may go, as ISO codes. By default the US and Canada. */
  allowedCountries?: string[];
  pace?: Pace;
  payments: PaymentGateway;
  push: PushGateway;
  createLogin: (parts: LoginParts) => Login;
  /** A business costs the operator a number and its texts. */
  mayCreateBusiness: (email: string) => boolean;
}

export interface Server {
  /** Not yet listening, so that the entry point can add routes. Closing it stops everything. */
  http: FastifyInstance;
  /** Runs actions from outside a request, at the time that `clock` tells. */
  transactAt(clock: Clock): Transact;
  /** Makes the sender look again at what is due. */
  wakeSender(): void;
  readVitals(): Promise<Vitals>;
}

function serveHealth(http: FastifyInstance, ownerDb: Db): void {
  http.get('/health', async () => {
    await sql`select`.execute(ownerDb).catch((cause: unknown) => {
      throw new Refusal(503, 'database_unavailable', 'The database is not answering.', { cause });
    });
    return { status: 'ok' };
  });
}

export function featureParts(database: Database, options: ServerOptions): FeatureParts {
  const { ownerDb, wakeups } = database;
  const { clock, mailer } = options;
  return {
    ...options,
    ownerDb,
    wakeups,
    transact: database.transactAt(clock),
    messaging: withinCountries(options.messaging, options.allowedCountries),
    login: options.createLogin({ ownerDb, mailer, clock }),
  };
}

/** Migrates the database and starts the background work. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, clock, logger, payments, pace = carrierPace } = options;
  const database = await openDatabase(options);
  const parts = featureParts(database, options);
  const { transact, ownerDb, wakeups, messaging } = parts;

  const tasks = startTaskRunner(databaseUrl, taskHandlers(parts), parts);
  const sender = startSender({ ...parts, ownerLine: database.ownerLine, pace });
  const pusher = startPusher(parts);
  const nudger = startNudger(parts);
  const feeds = startFeeds({ transact, ownerDb, wakeups, logger });
  const watch = startSocketWatch((ids) => liveSessions(ownerDb, ids), wakeups, logger);

  const http = await createHttp(logger, options);
  const authenticate: Authenticate = (token) => findSession(database.ownerLine, token);
  serveHealth(http, ownerDb);
  serveApi(http, { handlers: routeHandlers(parts), authenticate, transact, getEntity, clock });
  http.get('/api/openapi.json', () => openApiDocument());
  serveSocket(http, { authenticate, transact, feeds, watch, clock });
  servePages(http, customerPages(parts), parts);
  messaging.addCallbackRoutes(
    http,
    (report) => receiveReport(transact, report),
    (report) => receiveCallReport(transact, report),
  );
  payments.addCallbackRoutes(http, receivePaymentNews(payments, transact));
  await serveWebApp(http, options.webAppFolder);

  let sweep: Loop | undefined;
  http.addHook('onListen', (done) => {
    sweep = startCarrierSweep(parts);
    done();
  });
  http.addHook('onClose', async () => {
    await sweep?.stop();
    await Promise.all(
      [sender, pusher, nudger, tasks, feeds, watch].map((running) => running.stop()),
    );
    await database.close();
  });
  return {
    http,
    transactAt: database.transactAt,
    wakeSender: () => sender.wake(),
    readVitals: () => readVitals(ownerDb, clock.now()),
  };
}
