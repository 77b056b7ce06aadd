import type { Clock } from './core/clock.ts';
import type { Logger } from './core/logger.ts';
import { createActionPool, createDb } from './database/connection.ts';
import { lineOnPool, type Line } from './database/line.ts';
import { prepareDatabase } from './database/migrate.ts';
import type { Db } from './database/tables.ts';
import { createTransact } from './database/transact.ts';
import type { Transact } from './database/tx.ts';
import { startWakeups, type Wakeups } from './database/wakeups.ts';
import { wiring } from './wiring.ts';

export interface Database {
  /** Sees every business. */
  ownerDb: Db;
  ownerLine: Line;
  wakeups: Wakeups;
  /** Runs actions at the time that `clock` tells. */
  transactAt: (clock: Clock) => Transact;
  close: () => Promise<void>;
}

interface DatabaseOptions {
  databaseUrl: string;
  publicUrl: string;
  logger: Logger;
}

/** Migrates the database and connects to it. Alone, this sends nothing and runs no task. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { databaseUrl, publicUrl, logger } = options;
  const pool = createActionPool(databaseUrl, logger);
  const ownerDb = createDb(pool);
  const role = await prepareDatabase(ownerDb, databaseUrl).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  const wakeups = startWakeups(databaseUrl, logger);
  return {
    ownerDb,
    ownerLine: lineOnPool(pool),
    wakeups,
    transactAt: (clock) =>
      createTransact({ pool, role, wakeups, wiring, publicUrl, logger, clock }),
    async close() {
      await wakeups.stop();
      await pool.end();
    },
  };
}
