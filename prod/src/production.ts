import { createLogger, createServer, type Logger } from '@sbm/server';
import type { Failure } from './monitoring/failure.ts';
import { asProblem, databaseProblem } from './problem.ts';
import { serverOptions } from './providers.ts';
import type { Settings } from './settings.ts';

const ERROR_LEVEL = 50;

export interface Production {
  logger: Logger;
  /** Waits for error reports that are on their way. */
  flushReports: () => Promise<unknown>;
  /** Finishes the requests, texts and tasks under way, and takes no more. */
  stop: () => Promise<void>;
}

interface Surroundings {
  webAppFolder?: string;
  log: { write(line: string): unknown };
}

export async function startProduction(
  settings: Settings,
  { webAppFolder, log }: Surroundings,
): Promise<Production> {
  const { SENTRY_DSN: dsn, METRICS_TOKEN: token, HOST: host, PORT: port } = settings;
  // Each is loaded only if it is used.
  const sentry = dsn ? (await import('./monitoring/sentry.ts')).startSentry(dsn) : undefined;
  const metrics = token ? (await import('./monitoring/metrics.ts')).startMetrics(token) : undefined;

  // Sentry is fed from the log, so it can never learn more than the log holds.
  const logger = createLogger(settings.LOG_LEVEL, {
    write(line) {
      log.write(line);
      const entry = JSON.parse(line) as Failure;
      if (entry.level >= ERROR_LEVEL) for (const each of [sentry, metrics]) each?.report(entry);
    },
  });

  const options = { ...serverOptions(settings, logger), webAppFolder };
  const server = await createServer(options).catch(databaseProblem);
  metrics?.serve(server);
  await server.http.listen({ host, port }).catch(async (error: unknown) => {
    await server.http.close();
    asProblem('The server cannot listen on this HOST and PORT')(error);
  });
  return { logger, flushReports: async () => sentry?.flush(), stop: () => server.http.close() };
}
