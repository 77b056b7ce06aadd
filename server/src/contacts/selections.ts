import {
  tagKey,
  tagLimits,
  type CheckedInput,
  type Contact,
  type ContactSelection,
} from '@sbm/contract';
import { sql } from 'kysely';
import { invalid, notFound } from '../core/refusal.ts';
import { idsOf, isOneOf } from '../database/entity-table.ts';
import { Signal, type Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { forgetUnlessOptedOut } from '../texting/consent.ts';
import { matchesFilter } from './search.ts';
import { contacts } from './table.ts';

/** Announced before any contact is locked, for the locks that must come earlier. */
export const deletionStarting = new Signal<void>();

/** Announced with their ids, while their rows still exist. Each feature removes what it has on them. */
export const contactsLeaving = new Signal<string[]>();

async function lockSelected(
  tx: Tx,
  { contactIds, matching = {}, except = [] }: ContactSelection,
): Promise<(Pick<Contact, 'id' | 'phone'> & { tagKeys: string[] })[]> {
  const found = await tx.db
    .selectFrom('contacts')
    .select(['id', 'phone', 'tagKeys'])
    .where(contactIds ? isOneOf('id', contactIds) : matchesFilter(matching))
    .where((eb) => eb.not(isOneOf('id', except)()))
    .orderBy('id')
    .forUpdate()
    .execute();
  if (contactIds && found.length === 0) throw notFound('contact');
  return found;
}

export async function deleteContacts(
  tx: Tx,
  _actor: Actor,
  selection: ContactSelection,
): Promise<{ count: number }> {
  await tx.announce(deletionStarting, undefined);
  const leaving = await lockSelected(tx, selection);
  const [ids, phones] = [idsOf(leaving), leaving.map(({ phone }) => phone)];
  await tx.announce(contactsLeaving, ids);
  await tx.db.deleteFrom('texts').where(isOneOf('phone', phones)).execute();
  await forgetUnlessOptedOut(tx, phones);
  await contacts.deleteWhere(tx, isOneOf('id', ids));
  tx.forgetEarlierEvents();
  return { count: ids.length };
}

export async function tagContacts(
  tx: Tx,
  _actor: Actor,
  { tag, remove, ...selection }: CheckedInput<'tagContacts'>,
): Promise<{ count: number }> {
  const key = tagKey(tag);
  const changing = (await lockSelected(tx, selection)).filter(
    ({ tagKeys }) => tagKeys.includes(key) === remove,
  );
  if (!remove && changing.some(({ tagKeys }) => tagKeys.length >= tagLimits.perContact)) {
    throw invalid(`One of these contacts already has ${tagLimits.perContact} tags.`, 'tag');
  }

  const place = sql`array_position(tag_keys, ${key})`;
  const changed = (list: 'tags' | 'tagKeys', added: string): ReturnType<typeof sql<string[]>> =>
    remove
      ? sql`${sql.ref(list)}[:${place} - 1] || ${sql.ref(list)}[${place} + 1:]`
      : sql`array_append(${sql.ref(list)}, ${added})`;
  const ids = idsOf(changing);
  await contacts.updateAll(tx, ids, {
    tags: changed('tags', tag),
    tagKeys: changed('tagKeys', key),
  });
  return { count: ids.length };
}
