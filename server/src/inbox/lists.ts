import {
  filterRule,
  inboxRoutes,
  type CheckedInput,
  type Conversation,
  type InboxFilter,
  type Message,
  type Page,
  type RouteOutput,
} from '@sbm/contract';
import type { AliasedExpression } from 'kysely';
import { findFewContacts, matchesQuery } from '../contacts/search.ts';
import { isOneOf } from '../database/entity-table.ts';
import { readPage } from '../database/paging.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { conversations, messages } from './tables.ts';

export async function listConversations(
  tx: Tx,
  actor: Actor,
  input: CheckedInput<'listConversations'>,
): Promise<Page<Conversation>> {
  let query = conversations
    .select(tx)
    .where(input.filter === 'waiting' ? 'waitingSince' : 'lastMessageAt', 'is not', null)
    .where((eb) => eb.and(filterRule(input, actor.id)));
  if (input.q) query = query.where(matchesQuery(input.q));
  const few = await findFewContacts(tx, input.q);
  if (few) query = query.where(isOneOf('contactId', few));
  const list = inboxRoutes.listConversations;
  if (few || filterRule(input, actor.id).status) return readPage(query, list, input);

  // The index keeps each status in order by itself.
  const oneMore = { ...input, limit: (input.limit ?? list.pageSize) + 1 };
  const closed = await readPage(query.where('status', '=', 'closed'), list, oneMore);
  return readPage(query.where('status', '=', 'open'), list, input, closed.items);
}

export function countConversations(
  tx: Tx,
  actor: Actor,
): Promise<RouteOutput<'countConversations'>> {
  return tx.db
    .selectFrom('conversations')
    .where('status', '=', 'open')
    .select((eb) => {
      const count = eb.fn.countAll<number>();
      const under = <Filter extends InboxFilter>(
        filter: Filter,
      ): AliasedExpression<number, Filter> =>
        count.filterWhere(eb.and(filterRule({ filter }, actor.id))).as(filter);
      return [
        under('all'),
        under('unassigned'),
        under('mine'),
        under('leads'),
        count.filterWhere('waitingSince', 'is not', null).as('waiting'),
        count.filterWhere('unreadCount', '>', 0).as('unread'),
      ];
    })
    .executeTakeFirstOrThrow();
}

export async function listMessages(
  tx: Tx,
  _actor: Actor,
  input: CheckedInput<'listMessages'>,
): Promise<Page<Message>> {
  const { id } = await conversations.get(tx, input.conversationId);
  let query = messages.select(tx).where('conversationId', '=', id);
  if (input.upTo) query = query.where('position', '<=', input.upTo);
  if (input.after) query = query.where('position', '>', input.after);
  return readPage(query, inboxRoutes.listMessages, input);
}
