import { sql } from 'kysely';
import { sweepCarrierNow } from './carrier-sweep.ts';
import { Refusal } from './core/refusal.ts';
import type { Db } from './database/tables.ts';
import { forBusiness, type Tx } from './database/tx.ts';
import { taskHandlers, type FeatureParts } from './features.ts';
import type { Database } from './open-database.ts';
import { sweepPaymentsNow } from './payments/sweep.ts';
import { featureParts, type ServerOptions } from './server.ts';
import { runDueTasks } from './tasks/runner.ts';
import { changeTexts } from './texting/texts.ts';

const MAY_HAVE_GONE =
  'The service was restored from a backup, so this text may have gone out already. Retry it if it did not.';

/** More events than the lost time can have held, so that no device's place in the log is reused. */
const LOG_JUMP = 100_000_000;

async function refuseWhileServing(ownerDb: Db): Promise<void> {
  // Only a server's task runner listens on this channel.
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and query ilike 'listen "jobs:%'`.execute(ownerDb);
  if (rows.length > 0) {
    throw new Refusal(409, 'serving', 'A server is running on this database. Stop it first.');
  }
}

async function failWaitingTexts(tx: Tx): Promise<number> {
  const waiting = await tx.db
    .selectFrom('texts')
    .selectAll()
    .where('status', '=', 'queued')
    .forUpdate()
    .execute();
  const ended = { sendAt: null, unansweredSince: null };
  await changeTexts(tx, waiting, { ...ended, status: 'failed', reason: MAY_HAVE_GONE });
  return waiting.length;
}

/** False if a provider could not be read, which must not hold up the other businesses. */
async function sweepProviders(parts: FeatureParts, businessId: string): Promise<boolean> {
  const inBusiness = forBusiness(parts.transact, { businessId });
  try {
    await sweepCarrierNow(parts, businessId);
    const hasBilled = await inBusiness(({ db }) =>
      db.selectFrom('paymentSweeps').selectAll().executeTakeFirst(),
    );
    if (hasBilled) await sweepPaymentsNow(parts.payments, inBusiness);
    return true;
  } catch (err) {
    parts.logger.error({ err, businessId }, 'A provider could not be read');
    return false;
  }
}

/**
 * Makes a restored database safe to serve. It is safe to repeat until a server has started.
 * The lost time is lived through again with no sender running, and every text that this queues is
 * failed, because it probably went out the first time.
 */
export async function afterRestore(
  database: Database,
  options: ServerOptions,
): Promise<{ unswept: number; failedTexts: number }> {
  const parts = featureParts(database, options);
  const { ownerDb, transact } = parts;
  await refuseWhileServing(ownerDb);

  // Devices go with their sessions, so old news alerts nobody.
  await ownerDb.deleteFrom('sessions').execute();
  await ownerDb.deleteFrom('signInCodes').execute();

  const businesses = await ownerDb.selectFrom('businesses').select('id as businessId').execute();
  const counts = { unswept: 0, failedTexts: 0 };
  for (const { businessId } of businesses) {
    if (!(await sweepProviders(parts, businessId))) counts.unswept += 1;
  }
  await runDueTasks(options.databaseUrl, taskHandlers(parts), parts);
  for (const business of businesses)
    counts.failedTexts += await transact(business, failWaitingTexts);

  await ownerDb.deleteFrom('events').execute();
  await ownerDb
    .updateTable('eventCounters')
    .set((eb) => ({ seq: eb('seq', '+', LOG_JUMP) }))
    .execute();
  return counts;
}
