import { SECOND } from '@sbm/contract';
import pg from 'pg';
import { StartProblem } from './problem.ts';

const OLDEST_VERSION = 15;
const NO_SUCH_DATABASE = ['3D000'];
const CREATED_MEANWHILE = ['42P04', '23505'];

function hasCode(error: unknown, codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

async function refuseIfTooOld(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ server_version: string }>('show server_version');
  const version = parseInt(rows[0]?.server_version ?? '');
  if (version >= OLDEST_VERSION) return;
  throw new StartProblem(
    `PostgreSQL ${version} at ${client.host}:${client.port} is too old. Upgrade it, or point DATABASE_URL at version ${OLDEST_VERSION} or later.`,
  );
}

async function visit(connectionString: string, statement?: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5 * SECOND });
  // A cut connection also fails the call that is under way.
  client.on('error', () => undefined);
  try {
    await client.connect();
    await refuseIfTooOld(client);
    if (statement) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing. One that exists needs no right but to connect. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    return await visit(databaseUrl);
  } catch (error) {
    if (!hasCode(error, NO_SUCH_DATABASE)) throw error;
  }

  const { database = '' } = new pg.Client(databaseUrl);
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  try {
    await visit(maintenanceUrl.href, `create database ${pg.escapeIdentifier(database)}`);
  } catch (error) {
    if (!hasCode(error, CREATED_MEANWHILE)) throw error;
  }
}
