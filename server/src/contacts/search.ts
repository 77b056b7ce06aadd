import {
  contactRoutes,
  searchTerms,
  tagKey,
  type CheckedInput,
  type Contact,
  type Page,
} from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { readPage } from '../database/paging.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { contacts } from './table.ts';

/** True for the rows whose `search_text` holds every term of the query. */
export function matchesQuery(query: string): RawBuilder<boolean> {
  const patterns = searchTerms(query).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`search_text like all(${patterns})`;
}

export function listContacts(
  tx: Tx,
  _actor: Actor,
  input: CheckedInput<'listContacts'>,
): Promise<Page<Contact>> {
  let query = contacts.select(tx);
  if (input.q) query = query.where(matchesQuery(input.q));
  if (input.tag) query = query.where('tagKeys', '&&', sql.val([tagKey(input.tag)]));
  return readPage(query, contactRoutes.listContacts.order, input);
}
