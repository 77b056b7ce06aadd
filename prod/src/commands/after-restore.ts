import { formatCount } from '@sbm/contract';
import { afterRestore } from '@sbm/server';
import { Problem } from '../problem.ts';
import type { Settings } from '../settings.ts';
import { withDatabase } from './with-database.ts';

/** Answers with what to tell the operator. */
export async function makeRestoreSafe(settings: Settings): Promise<string> {
  const { failedTexts, unswept } = await withDatabase(settings, afterRestore);
  const done = `Everyone is signed out. ${formatCount(failedTexts, 'waiting text')} marked as failed, for a person to retry.`;
  if (unswept === 0) return `${done}\nMissed texts and payments are fetched. It is safe to start.`;
  throw new Problem(
    `${done}\nTwilio or Stripe could not be read for ${unswept} of the businesses, as logged above. Run this again: if you start now, their automatic replies and review invites may go out twice.`,
  );
}
