import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createLogger,
  createServer,
  mailedCodeLogin,
  smtpMailer,
  type Server,
  type ServerOptions,
} from '@sbm/server';
import { startLoop } from '@sbm/server/core/loop.ts';
import { createPool } from '@sbm/server/database/connection.ts';
import { serveDevPage } from './page-server/index.ts';
import { builtAppFolder } from './page-server/signpost.ts';
import type { DevSettings } from './settings.ts';
import { makeDueCallbacks } from './stand-ins/callbacks.ts';
import { standInCarrier } from './stand-ins/carrier.ts';
import { addClockRoutes, createMovableClock, type MovableClock } from './stand-ins/clock.ts';
import { addDevRoutes } from './stand-ins/dev-routes.ts';
import { addFaultRoutes } from './stand-ins/faults.ts';
import { addMailRoutes, startMailbox } from './stand-ins/mailbox.ts';
import { serveStandInTiles } from './stand-ins/map-tiles.ts';
import { addPushRoutes, standInPush } from './stand-ins/push.ts';
import { standInPayments } from './stand-ins/payments.ts';

/** How often each process looks for a moved clock and for callbacks that are due. */
const TICK_MS = 150;

export interface DevServer extends Server {
  /** Its address on loopback. */
  url: string;
  clock: MovableClock;
  stop(): Promise<void>;
}

/** The server with stand-ins, listening. Tests swap some of them through `adjust`. */
export async function startDevServer(
  settings: DevSettings,
  adjust = (options: ServerOptions): ServerOptions => options,
): Promise<DevServer> {
  const { databaseUrl, publicUrl, appUrl, allowedOrigins, host, port } = settings;
  const logger = createLogger(settings.logLevel);
  const pool = createPool({ connectionString: databaseUrl, max: 4 }, logger);
  await pool.query(await readFile(new URL('stand-ins/schema.sql', import.meta.url), 'utf8'));

  const clock = await createMovableClock(pool);
  const mailbox = await startMailbox(pool, clock);
  const options = adjust({
    databaseUrl,
    publicUrl,
    appUrl,
    allowedOrigins,
    webAppFolder: builtAppFolder(),
    mapTiles: settings.mapTiles,
    clock,
    logger,
    mailer: smtpMailer(mailbox.smtpUrl, 'no-reply@example.com'),
    messaging: standInCarrier(pool, clock),
    payments: standInPayments(pool, clock),
    push: standInPush(pool, clock),
    createLogin: mailedCodeLogin,
    mayCreateBusiness: () => true,
  });
  const server = await createServer(options);

  async function followClock(): Promise<number> {
    if (await clock.refresh()) server.wakeSender();
    return TICK_MS;
  }

  addDevRoutes(server.http, (dev) => {
    addClockRoutes(dev, pool, clock, () => followClock().then((tick) => sleep(2 * tick)));
    addFaultRoutes(dev, pool);
    addMailRoutes(dev, pool);
    addPushRoutes(dev, pool);
  });
  serveStandInTiles(server.http);
  serveDevPage(server, pool, options, settings);
  await server.http.listen({ host, port });
  const url = `http://127.0.0.1:${(server.http.server.address() as AddressInfo).port}`;

  const report = (err: unknown): void => logger.warn({ err }, 'A stand-in failed');
  const loops = [
    startLoop(followClock, report),
    startLoop(() => makeDueCallbacks(pool, url).then(() => TICK_MS), report),
  ];

  return {
    ...server,
    url,
    clock,
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
      await server.http.close();
      await mailbox.stop();
      await pool.end();
    },
  };
}
