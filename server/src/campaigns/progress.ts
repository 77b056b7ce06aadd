import {
  addTime,
  CAMPAIGN_TOPIC,
  DAY,
  recipientGroup,
  type CheckedInput,
  type RecipientGroup,
  type RouteOutput,
} from '@sbm/contract';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import { isOneOf, type Where } from '../database/entity-table.ts';
import type { Tables } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import type { SentText } from '../texting/sent-texts.ts';
import type { TextsChange } from '../texting/texts.ts';
import { campaigns } from './tables.ts';

const ANSWERS_COUNT_FOR = 7 * DAY;

const IN_GROUP: Record<RecipientGroup, RawBuilder<boolean>> = {
  queued: sql`recipients.status = 'queued'`,
  sent: sql`recipients.status in ('sent', 'delivered')`,
  delivered: sql`recipients.status = 'delivered'`,
  failed: sql`recipients.status = 'failed'`,
  skipped: sql`recipients.status = 'skipped'`,
  replied: sql`recipients.replied`,
  optedOut: sql`recipients.opted_out`,
};

async function recount(tx: Tx, campaignId: string): Promise<void> {
  await campaigns.lock(tx, campaignId);
  const counts = await tx.db
    .selectFrom('recipients')
    .select(({ fn, eb }) => [
      ...recipientGroup.options.map((group) =>
        fn.countAll<number>().filterWhere(IN_GROUP[group]).as(`${group}Count`),
      ),
      fn
        .min('sendAt')
        .filterWhere(eb('sendAt', '>', tx.now).and(IN_GROUP.queued))
        .as('waitsUntil'),
    ])
    .where('campaignId', '=', campaignId)
    .executeTakeFirstOrThrow();
  await campaigns.update(tx, campaignId, counts);
}

async function changeRecipients(
  tx: Tx,
  where: Where<'recipients'>,
  changes: Updateable<Tables['recipients']>,
): Promise<void> {
  const changed = await tx.db
    .updateTable('recipients')
    .set(changes)
    .where(where)
    .returning('campaignId')
    .execute();
  for (const id of new Set(changed.map(({ campaignId }) => campaignId))) await recount(tx, id);
}

export async function countCampaignTexts(tx: Tx, { texts, changes }: TextsChange): Promise<void> {
  const ids = texts.flatMap(({ id, topic }) => (topic === CAMPAIGN_TOPIC ? id : []));
  const { status, reason, sendAt } = changes;
  if (ids.length > 0) {
    await changeRecipients(tx, isOneOf('textId', ids), { status, reason, sendAt });
  }
}

/** A customer's text counts for the campaign whose text was the last that they got. */
export function answersCampaign(tx: Tx, lastText: SentText | undefined): boolean {
  return (
    lastText?.topic === CAMPAIGN_TOPIC && addTime(lastText.sentAt, ANSWERS_COUNT_FOR) >= tx.now
  );
}

export async function countAnswer(
  tx: Tx,
  lastText: SentText | undefined,
  answer: 'replied' | 'optedOut',
): Promise<void> {
  if (!lastText || !answersCampaign(tx, lastText)) return;
  await changeRecipients(tx, (eb) => eb('textId', '=', lastText.id).and(answer, '=', false), {
    [answer]: true,
  });
}

export function skipDeletedRecipients(tx: Tx, contactIds: string[]): Promise<void> {
  return changeRecipients(
    tx,
    (eb) => eb.and([isOneOf('contactId', contactIds)(), IN_GROUP.queued]),
    { status: 'skipped' },
  );
}

export async function listRecipients(
  tx: Tx,
  _actor: Actor,
  { campaignId, group }: CheckedInput<'listRecipients'>,
): Promise<RouteOutput<'listRecipients'>> {
  await campaigns.get(tx, campaignId);
  const items = await tx.db
    .selectFrom('recipients')
    .innerJoin('conversations', 'conversations.contactId', 'recipients.contactId')
    .select(['conversations.contactId', 'contactName as name', 'contactPhone as phone'])
    .select(['id as conversationId', 'recipients.status', 'reason', 'replied', 'optedOut'])
    .where('campaignId', '=', campaignId)
    .where(group ? IN_GROUP[group] : sql.lit(true))
    .orderBy('place')
    .execute();
  return { items, nextCursor: null };
}
