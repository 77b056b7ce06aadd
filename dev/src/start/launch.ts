import { startDevServer, type DevServer } from '../dev-server.ts';
import type { DevSettings } from '../settings.ts';
import { explainDatabaseError } from './database-problems.ts';
import { ensureDatabase } from './ensure-database.ts';
import { explainPortError, refuseIfTaken } from './ports.ts';
import { StartProblem } from './problem.ts';

/** Starts the server for a person at a terminal, who is told what to do if it cannot start. */
export async function launchServer(settings: DevSettings): Promise<DevServer> {
  await refuseIfTaken(settings.port, 'PORT');
  try {
    await ensureDatabase(settings.databaseUrl);
    return await startDevServer(settings);
  } catch (error) {
    const problem =
      explainPortError(error, 'PORT') ?? explainDatabaseError(error, settings.databaseUrl);
    throw problem ? new StartProblem(problem) : error;
  }
}
