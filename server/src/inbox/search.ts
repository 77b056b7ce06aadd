import type { CheckedInput, MessageHit, Page } from '@sbm/contract';
import { sql } from 'kysely';
import { badCursor } from '../database/paging.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { messages } from './tables.ts';

/** `find_messages` gives only positions. The messages are read under row security, like all else. */
export async function searchMessages(
  tx: Tx,
  _actor: Actor,
  { q, cursor, limit = 50 }: CheckedInput<'searchMessages'>,
): Promise<Page<MessageHit>> {
  const before = Number(cursor ?? Number.MAX_SAFE_INTEGER);
  if (!Number.isSafeInteger(before)) throw badCursor();

  const columns = messages.columns.map((column) => sql.ref(`messages.${column}`));
  const { rows } = await sql<MessageHit>`
    select ${sql.join(columns)}, contact_name, contact_phone
    from messages join conversations on conversations.id = conversation_id
    where position = any((select find_messages(${q}, ${before}, ${limit + 1}))::bigint[])
    order by position desc
  `.execute(tx.db);
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? String(items.at(-1)?.position) : null;
  // A text that waited for a signal is older than its position says.
  return { items: items.toSorted((a, b) => b.createdAt.localeCompare(a.createdAt)), nextCursor };
}
