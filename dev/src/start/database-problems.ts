import pg from 'pg';
import { EXAMPLE_DATABASE_URL } from '../settings.ts';

/** Told apart by the routine that refused, since PostgreSQL's messages come in many languages. */
function missingRight({ routine = '' }: pg.DatabaseError, login: string, name: string): string {
  const lacks = `The PostgreSQL login ${login} may not`;
  if (routine === 'createdb')
    return `${lacks} create the database ${name}. As a superuser, run: ALTER ROLE ${login} CREATEDB CREATEROLE;`;
  if (routine === 'CreateRole')
    return `${lacks} create the role that keeps businesses apart. As a superuser, run: ALTER ROLE ${login} CREATEROLE;`;
  if (/role/i.test(routine))
    return `${lacks} use the role that keeps businesses apart. As a superuser, run: GRANT ${login.slice(0, -1)}_restricted" TO ${login};`;
  return `${lacks} use or create the schemas of the database ${name}. Name a new database in DATABASE_URL or, as a superuser, run: ALTER DATABASE ${name} OWNER TO ${login};`;
}

function isUnreachable(error: Error): boolean {
  if (error instanceof AggregateError) return (error.errors as Error[]).some(isUnreachable);
  const { syscall = '' } = error as NodeJS.ErrnoException;
  return (
    ['connect', 'getaddrinfo', 'read'].includes(syscall) ||
    /timeout expired|Connection terminated/.test(error.message)
  );
}

/** What went wrong with PostgreSQL and what to do, or undefined if the error is not about it. */
export function explainDatabaseError(error: unknown, databaseUrl: string): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof URIError)
    return 'DATABASE_URL holds a % that starts no valid escape. Write it as %25.';

  const { host, port, user = '', database = '' } = new pg.Client(databaseUrl);
  const server = `PostgreSQL at ${host}:${port}`;
  const login = pg.escapeIdentifier(user);
  const setLogin = `DATABASE_URL=${EXAMPLE_DATABASE_URL}`;

  if (isUnreachable(error))
    return `${server} cannot be reached. Start it, or set DATABASE_URL to where it runs.`;
  if (error.message.startsWith('SASL'))
    return `${server} wants a password for the login ${login}. Set ${setLogin}`;
  if (/does not support SSL|certificate/.test(error.message))
    return `${server} offers no secure connection that can be trusted. Check sslmode in DATABASE_URL.`;
  if (!(error instanceof pg.DatabaseError)) return undefined;

  switch (error.code) {
    case '28P01':
      return `${server} refused the login ${login} or its password. Set ${setLogin}`;
    case '28000':
      return error.routine === 'InitializeSessionUserId'
        ? `${server} refused the login ${login}. Set DATABASE_URL to one that it knows or, as a superuser, run: CREATE ROLE ${login} LOGIN CREATEDB CREATEROLE;`
        : `${server} refused the login ${login}. Allow it in pg_hba.conf, or set ${setLogin}`;
    case '42501':
    case '3F000':
      return missingRight(error, login, pg.escapeIdentifier(database));
    case '53300':
      return `${server} has no connection to spare. Stop other programs that use it, or raise max_connections.`;
    case '57P03':
      return `${server} is starting or stopping. Try again in a moment.`;
    default:
      return `${server} answered: ${error.message}. Put that right, or name a new database in DATABASE_URL.`;
  }
}
