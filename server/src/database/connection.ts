import { SECOND } from '@sbm/contract';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import type { Logger } from '../core/logger.ts';
import type { Line } from './line.ts';
import type { Db, Tables } from './tables.ts';

const UTC_TIME = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

/** Rows come back as the API shows them: times as ISO strings, big integers as numbers. */
function apiTypes(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTime = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  types.setTypeParser(TIMESTAMPTZ, (text: string) => {
    // Going through a Date takes ten times as long, and a busy week holds thousands of times.
    const [, date, time, fraction = ''] = UTC_TIME.exec(text) ?? [];
    return date ? `${date}T${time}.${fraction.padEnd(3, '0')}Z` : parseTime(text).toISOString();
  });
  types.setTypeParser(INT8, Number);
  return types;
}

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10 * SECOND, ...config });
  // A cut connection fails its own query and is replaced. Unheard, it would end the process.
  const noteLoss = (err: Error): void => logger.warn({ err }, 'Lost a database connection');
  pool.on('connect', (client) => client.on('error', noteLoss));
  pool.on('error', () => undefined);
  return pool;
}

export function createActionPool(connectionString: string, logger: Logger): pg.Pool {
  return createPool(
    {
      connectionString,
      max: 16,
      // Compiling a query, or starting workers for it, takes longer than any of ours runs.
      options: '-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0',
      types: apiTypes(),
    },
    logger,
  );
}

export function createDb(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** A query builder that stays on one line, and so inside its transaction. */
export function dbOn(line: Line): Db {
  const held = {
    query: (text: string, values: readonly unknown[]) => line.ask({ text }, values),
    release: (): void => undefined,
  } as PostgresPoolClient;
  return createDb({ connect: () => Promise.resolve(held), end: () => Promise.resolve() });
}
