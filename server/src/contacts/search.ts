import {
  contactRoutes,
  searchTerms,
  tagKey,
  type CheckedInput,
  type Contact,
  type Page,
  type RouteOutput,
} from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { isOneOf, type Where } from '../database/entity-table.ts';
import { readPage } from '../database/paging.ts';
import { prepared } from '../database/prepared.ts';
import type { Tx } from '../database/tx.ts';
import { contacts } from './table.ts';

type ContactFilter = CheckedInput<'countContacts'>;

/** True for the rows whose `search_text` holds every term of the query. */
export function matchesQuery(query: string): RawBuilder<boolean> {
  const found = searchTerms(query).map((term) => sql`strpos(search_text, ${term}) > 0`);
  return sql`(${sql.join([sql`true`, ...found], sql` and `)})`;
}

export function hasAnyTag(tags: string[]): RawBuilder<boolean> {
  return sql`tag_keys && ${tags.map(tagKey)}`;
}

export function matchesFilter({ q, tag }: ContactFilter): Where<'contacts'> {
  return (eb) => eb.and([...(q ? [matchesQuery(q)] : []), ...(tag ? [hasAnyTag([tag])] : [])]);
}

const findFew = prepared<{ terms: string[]; keys: string[] }, { ids: string[] | null }>(
  (db, param) =>
    db.selectNoFrom(
      sql<string[] | null>`find_few_contacts(${param('terms')}, ${param('keys')})`.as('ids'),
    ),
);

/** The ids of those who match the query and carry one of the tags. Null if they are many. */
export async function findFewContacts(
  tx: Tx,
  q = '',
  tags: string[] = [],
): Promise<string[] | null> {
  if (!q && tags.length === 0) return null;
  const [found] = await findFew(tx, { terms: searchTerms(q), keys: tags.map(tagKey) });
  return found?.ids ?? null;
}

function findFewMatching(tx: Tx, { q, tag }: ContactFilter): Promise<string[] | null> {
  return findFewContacts(tx, q, tag ? [tag] : []);
}

/** A subquery, so that the planner counts on stopping early, however few rows it knows of. */
const FIRST_LOOK = sql<number>`(select 1000)`;

/**
 * What is rare is found by the index, and what is common fills a page from the first names. The rest
 * is found quicker by reading every row as it lies than in the order of names.
 */
export async function listContacts(
  tx: Tx,
  input: CheckedInput<'listContacts'>,
): Promise<Page<Contact>> {
  const all = tx.db.selectFrom('contacts').selectAll();
  function pageAmong(rows: typeof all, filter: ContactFilter): Promise<Page<Contact>> {
    const query = tx.db
      .selectFrom(rows.as('contacts'))
      .select(contacts.columns)
      .where(matchesFilter(filter));
    return readPage(query, contactRoutes.listContacts, input);
  }
  const few = await findFewMatching(tx, input);
  if (few) return pageAmong(all.where(isOneOf('id', few)), input);
  if (!input.q) return pageAmong(all, input);

  const early = await pageAmong(all.orderBy('sortName').orderBy('id').limit(FIRST_LOOK), input);
  // An offset keeps the planner from moving the order inside.
  return early.nextCursor
    ? early
    : pageAmong(all.where(matchesFilter(input)).offset(sql.lit(0)), {});
}

export async function countContacts(
  tx: Tx,
  filter: ContactFilter,
): Promise<RouteOutput<'countContacts'>> {
  const few = await findFewMatching(tx, filter);
  return tx.db
    .selectFrom('contacts')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('isCustomer', '=', true).as('customers'),
    ])
    .where(few ? isOneOf('id', few) : matchesFilter(filter))
    .executeTakeFirstOrThrow();
}

export async function listTags(tx: Tx): Promise<RouteOutput<'listTags'>> {
  const { rows } = await sql<{ tag: string; count: number }>`
    select min(tag collate "C") as tag, sum(count) as count from tag_counts
    where tag in (select tag from tag_counts group by tag having sum(count) > 0)
    group by key order by count desc, key limit 1000
  `.execute(tx.db);
  return { items: rows, nextCursor: null };
}
