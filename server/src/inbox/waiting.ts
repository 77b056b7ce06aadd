import type { Conversation } from '@sbm/contract';
import { sql, type UpdateObject } from 'kysely';
import type { Tables } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { conversations } from './tables.ts';

type Changes = UpdateObject<Tables, 'conversations'>;

/** The count of its nudges stays, since a failed reply or Undo may bring the wait back. */
export const WAIT_ENDED = {
  waitingSince: null,
  repliedToWait: null,
  nudgeAt: null,
} satisfies Changes;

/** What a person's reply or call does to the conversation. */
export function answeredAt(at: string): Changes {
  return {
    ...WAIT_ENDED,
    answeredAt: at,
    firstAnsweredAt: sql`coalesce(first_answered_at, ${at})`,
  };
}

export function repliedAt(at: string): Changes {
  return { ...answeredAt(at), repliedToWait: sql`coalesce(waiting_since, replied_to_wait)` };
}

/** A customer whom none of the replies reached is still waiting. */
export async function resumeWait(tx: Tx, conversationId: string): Promise<void> {
  await conversations.updateWhere(
    tx,
    () => sql`id = ${conversationId} and replied_to_wait is not null and not exists (
      select from messages
      where conversation_id = ${conversationId} and purpose = 'personal' and created_at >= replied_to_wait
        and send_at is null and messages.status not in ('failed', 'skipped'))`,
    {
      waitingSince: sql`replied_to_wait`,
      nudgeAt: tx.now,
      firstAnsweredAt: sql`case when first_answered_at < replied_to_wait then first_answered_at end`,
    },
  );
}

/** Undoes the end of the wait that began at `since`. */
export function waitingAgain(tx: Tx, since: string): Changes {
  return { waitingSince: sql`least(waiting_since, ${since}, ${tx.now})`, nudgeAt: tx.now };
}

/** For what makes a customer wait other than their text, such as a missed call. */
export function startWait(tx: Tx, id: string, changes: Changes = {}): Promise<Conversation> {
  const waitingSince = sql<string>`coalesce(waiting_since, ${tx.now})`;
  return conversations.update(tx, id, {
    ...changes,
    status: 'open',
    waitingSince,
    nudges: sql<number>`case when waiting_since is null then 0 else nudges end`,
    nudgeAt: tx.now,
  });
}
