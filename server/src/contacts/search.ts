import { searchTerms, tagKey, type CheckedInput, type RouteOutput } from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Where } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';

type ContactFilter = CheckedInput<'countContacts'>;

/** True for the rows whose `search_text` holds every term of the query. */
export function matchesQuery(query: string): RawBuilder<boolean> {
  const patterns = searchTerms(query).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`search_text like all(${patterns})`;
}

export function hasAnyTag(tags: string[]): RawBuilder<boolean> {
  return sql`tag_keys && ${tags.map(tagKey)}`;
}

export function matchesFilter({ q, tag }: ContactFilter): Where<'contacts'> {
  return (eb) => eb.and([...(q ? [matchesQuery(q)] : []), ...(tag ? [hasAnyTag([tag])] : [])]);
}

export function countContacts(
  tx: Tx,
  filter: ContactFilter,
): Promise<RouteOutput<'countContacts'>> {
  return tx.db
    .selectFrom('contacts')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('isCustomer', '=', true).as('customers'),
    ])
    .where(matchesFilter(filter))
    .executeTakeFirstOrThrow();
}

export async function listTags(tx: Tx): Promise<RouteOutput<'listTags'>> {
  const { rows } = await sql<{ tag: string; count: number }>`
    select min(tag collate "C") as tag, count(*) as count
    from (select unnest(tags) as tag, unnest(tag_keys) as key from contacts) tagged
    group by key order by count desc, key limit 1000
  `.execute(tx.db);
  return { items: rows, nextCursor: null };
}
