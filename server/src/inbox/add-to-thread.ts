// The one statement that stores what a customer sent. It finds nothing if they have no thread yet,
// or if their text may change their consent, for which their number must be locked first.
import { conversationKind, type Conversation, type LastMessage, type Message } from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { asJson } from '../database/json.ts';
import { prepared, type Prepared } from '../database/prepared.ts';

const STORED = [
  'id',
  'channel',
  'body',
  'attachments',
  'callOutcome',
  'providerId',
  'createdAt',
] as const;

interface News extends Pick<Message, (typeof STORED)[number]> {
  phone: string;
  lastMessage: LastMessage;
  holdsNumber: boolean;
  isNewLead: boolean;
  needsAnswer: boolean;
  /** For the wait that it may start. */
  nudgeAt: string | null;
  now: string;
}

interface Added<Background> {
  conversation: Conversation;
  position: number;
  background: Background;
}

export type ReadBackground<Background> = (
  phone: RawBuilder<string>,
  now: RawBuilder<string>,
) => RawBuilder<Background>;

export function prepareAddToThread<Background>(
  readBackground: ReadBackground<Background>,
): Prepared<News, Added<Background>> {
  return prepared<News, Added<Background>>((_db, param) => {
    const now = sql<string>`${param('now')}::timestamptz`;
    const startsWait = sql`waiting_since is null and ${param('needsAnswer')} and consent <> 'blocked'`;
    return sql<Added<Background>>`
      with thread as (
        update conversations set version = version + 1,
          status = case consent when 'blocked' then status else 'open' end,
          unread_count = unread_count + (consent <> 'blocked')::int,
          waiting_since = case when ${startsWait} then ${now} else waiting_since end,
          nudges = case when ${startsWait} then 0 else nudges end,
          nudge_at = case when ${startsWait} then ${param('nudgeAt')} else nudge_at end,
          is_lead = is_lead or ${param('isNewLead')},
          lead_at = coalesce(lead_at, case when ${param('isNewLead')} then ${now} end),
          last_message = ${param('lastMessage')},
          last_message_at = greatest(last_message_at, ${now}),
          last_inbound_id = ${param('id')}
        where contact_phone = ${param('phone')} and (consent <> 'stopped' or ${param('holdsNumber')})
        returning id, ${asJson(conversationKind.fields)} as conversation)
      insert into messages (conversation_id, direction, status, ${sql.join(STORED.map((column) => sql.ref(column)))})
      select id, 'in', 'received', ${sql.join(STORED.map(param))} from thread
      returning position, (select conversation from thread),
        ${readBackground(param('phone'), now)} as background`;
  });
}
