import {
  createLogger,
  openDatabase,
  Refusal,
  type Database,
  type ServerOptions,
} from '@sbm/server';
import { databaseProblem, Problem } from '../problem.ts';
import { serverOptions } from '../providers.ts';
import type { Settings } from '../settings.ts';

/** Lends a command the database and the providers, with no sender and no task runner. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (database: Database, options: ServerOptions) => Promise<Result>,
): Promise<Result> {
  const options = serverOptions(settings, createLogger('error', process.stderr));
  const database = await openDatabase(options).catch(databaseProblem);
  try {
    return await work(database, options);
  } catch (error) {
    throw error instanceof Refusal ? new Problem(error.message) : error;
  } finally {
    await database.close();
  }
}
