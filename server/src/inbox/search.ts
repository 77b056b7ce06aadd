import type { CheckedInput, RouteOutput } from '@sbm/contract';
import { sql } from 'kysely';
import { invalid } from '../core/refusal.ts';
import type { Db } from '../database/tables.ts';
import { messages } from './tables.ts';

/** A common word fills a page from this many of the newest messages. The index serves a rare one. */
const NEWEST = 10_000;

/** Needs the owning login: PostgreSQL does not use the word index under row-level security. */
export async function searchMessages(
  ownerDb: Db,
  businessId: string,
  { q, cursor, limit = 50 }: CheckedInput<'searchMessages'>,
): Promise<RouteOutput<'searchMessages'>> {
  const before = Number(cursor ?? Number.MAX_SAFE_INTEGER);
  if (!Number.isSafeInteger(before))
    throw invalid('This cursor does not belong to this list.', 'cursor');

  const wanted = sql`(select string_agg(quote_literal(word) || ':*', ' & ')::tsquery
    from unnest(tsvector_to_array(to_tsvector('simple', plain_words(${q})))) word)`;
  const ours = sql`business_id = ${businessId} and position < ${before}`;
  const { rows } = await sql<RouteOutput<'searchMessages'>['items'][number]>`
    with newest as (
      select position from (
        select position, words from messages where ${ours} order by position desc limit ${NEWEST}) recent
      where words @@ ${wanted} order by position desc limit ${limit + 1}),
    indexed as materialized (
      select position from messages
      where (select count(*) from newest) <= ${limit} and business_id = ${businessId} and words @@ ${wanted}),
    hits as (
      select position from newest union select position from indexed where position < ${before}
      order by position desc limit ${limit + 1})
    select ${sql.join(messages.columns.map((column) => sql.ref(`messages.${column}`)))}, contact_name, contact_phone
    from hits join messages using (position)
    join conversations on (conversations.business_id, conversations.id) = (messages.business_id, conversation_id)
    where messages.business_id = ${businessId} order by position desc
  `.execute(ownerDb);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.position) : null };
}
