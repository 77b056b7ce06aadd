import { SECOND } from '@sbm/contract';
import { exitOnProblem } from './problem.ts';
import { startProduction } from './production.ts';
import { loadSettings } from './settings.ts';
import { findWebApp } from './web-app.ts';

/** Under the 30 seconds that most supervisors allow. */
const STOP_WITHIN = 25 * SECOND;

async function main(): Promise<void> {
  const settings = loadSettings();
  const surroundings = { webAppFolder: findWebApp(), log: process.stdout };
  // Heard from now on, so that a signal during the start also gives a clean stop.
  const signalled = new Promise((heard) => process.on('SIGTERM', heard).on('SIGINT', heard));
  const { logger, flushReports, stop } = await startProduction(settings, surroundings);

  function crash(err: unknown): void {
    logger.fatal({ err }, 'The server crashed');
    void flushReports().finally(() => process.exit(1));
  }
  process.on('uncaughtException', crash);

  await signalled;
  logger.info('Stopping');
  setTimeout(() => crash(new Error('The work under way did not end in time')), STOP_WITHIN);
  await stop();
  await flushReports();
  process.exit(0);
}

await main().catch(exitOnProblem);
