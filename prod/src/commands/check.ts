import { randomUUID } from 'node:crypto';
import { SECOND } from '@sbm/contract';
import { createLogger, verifySmtp } from '@sbm/server';
import { createPool } from '@sbm/server/database/connection.ts';
import { asProblem, databaseProblem } from '../problem.ts';
import { pushSettings, stripeSettings, twilioSettings } from '../providers.ts';
import { pushGateway } from '../push/gateway.ts';
import type { Settings } from '../settings.ts';
import { checkStripe } from '../stripe/check.ts';
import { checkTwilio } from '../twilio/check.ts';

export interface Finding {
  subject: string;
  problems: string[];
}

interface DatabaseFacts {
  isRecent: boolean;
  mayCreateTables: boolean;
  mayRestrict: boolean;
  isMigrated: boolean;
}

async function readDatabase(url: string): Promise<DatabaseFacts & { numbers: string[] }> {
  const pool = createPool({ connectionString: url, max: 1 }, createLogger('silent'));
  try {
    const { rows } = await pool.query<DatabaseFacts>(`
      select current_setting('server_version_num')::int >= 150000 as "isRecent",
        has_database_privilege(current_database(), 'create')
          and has_schema_privilege('public', 'create') as "mayCreateTables",
        rolsuper or rolcreaterole or exists (
          select from pg_roles where rolname = left(current_user, 52) || '_restricted'
            and pg_has_role(oid, 'member')) as "mayRestrict",
        to_regclass('business_numbers') is not null as "isMigrated"
      from pg_roles where rolname = current_user`);
    const facts = rows[0] as DatabaseFacts;
    if (!facts.isMigrated) return { ...facts, numbers: [] };
    const inUse = await pool.query<{ number: string }>(
      'select phone_number as number from businesses where phone_number is not null',
    );
    return { ...facts, numbers: inUse.rows.map(({ number }) => number) };
  } finally {
    await pool.end();
  }
}

function faultsOf({ isRecent, mayCreateTables, mayRestrict }: DatabaseFacts): string[] {
  return [
    !isRecent && 'PostgreSQL must be version 15 or later.',
    !mayCreateTables && 'The login may not create tables. Make it the owner of the database.',
    !mayRestrict &&
      'The login may not create the role that keeps businesses apart. Give it CREATEROLE.',
  ].filter((fault) => fault !== false);
}

async function askHealth(publicUrl: string): Promise<void> {
  // Twilio and Stripe must reach this very address, so a redirect is a fault.
  const answer = await fetch(`${publicUrl}/health`, {
    redirect: 'manual',
    signal: AbortSignal.timeout(10 * SECOND),
  });
  const body = await answer.text();
  if (!answer.ok) throw new Error(`it answered ${answer.status}`);
  if (body !== '{"status":"ok"}') throw new Error('something else answered');
}

/** Only reads, and sends no text, mail or push. */
export function checkDeployment(settings: Settings): Promise<Finding[]> {
  const database = readDatabase(settings.DATABASE_URL);
  const numbers = database.then(
    (found) => found.numbers,
    () => [],
  );
  const checks: Record<string, Promise<string[] | void>> = {
    Database: database.then(faultsOf, databaseProblem),
    Mail: verifySmtp(settings.SMTP_URL).catch(asProblem('The server at SMTP_URL cannot be used')),
    Twilio: numbers.then((inUse) => checkTwilio(twilioSettings(settings), inUse)),
    Stripe: checkStripe(stripeSettings(settings)),
    'Expo push': pushGateway(pushSettings(settings))
      .readReceipts([randomUUID()])
      .then(() => [], asProblem("Expo's push service cannot be used")),
    'Public address': askHealth(settings.PUBLIC_URL).catch(
      asProblem('This server does not answer at PUBLIC_URL'),
    ),
  };
  return Promise.all(
    Object.entries(checks).map(async ([subject, check]) => ({
      subject,
      problems: (await check.catch((error: Error) => [error.message])) ?? [],
    })),
  );
}
