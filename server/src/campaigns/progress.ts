import {
  addTime,
  CAMPAIGN_TOPIC,
  DAY,
  recipientGroup,
  type Campaign,
  type CheckedInput,
  type RecipientGroup,
  type RouteOutput,
} from '@sbm/contract';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import { isOneOf, type Where } from '../database/entity-table.ts';
import { preparedUpdate, type Write } from '../database/prepared-write.ts';
import { prepared } from '../database/prepared.ts';
import type { Db, Tables } from '../database/tables.ts';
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

const writeCounts = prepared<{ campaignId: string; now: string }, { entity: Campaign }>(
  (_db, param) => {
    const groups = recipientGroup.options;
    return sql<{ entity: Campaign }>`
      update campaigns set version = version + 1,
        (${sql.join(groups.map((group) => sql.ref(`${group}Count`)))}, waits_until) = (
          select ${sql.join(groups.map((group) => sql`count(*) filter (where ${IN_GROUP[group]})`))},
            min(send_at) filter (where send_at > ${param('now')} and ${IN_GROUP.queued})
          from recipients where campaign_id = campaigns.id)
      where id = ${param('campaignId')}
      returning ${campaigns.whole}`;
  },
);

async function recount(tx: Tx, campaignId: string): Promise<void> {
  // The count is a statement of its own, so that it sees the work of whoever held the lock.
  const [, counted] = await Promise.all([
    campaigns.lock(tx, campaignId),
    writeCounts(tx, { campaignId, now: tx.now }),
  ]);
  for (const { entity } of counted) tx.emit(campaigns.kind.events.updated, entity);
}

async function recountAll(tx: Tx, changed: { campaignId: string }[]): Promise<void> {
  for (const id of new Set(changed.map(({ campaignId }) => campaignId))) await recount(tx, id);
}

function updatingRecipients(
  db: Db,
  changes: Updateable<Tables['recipients']>,
  where: Where<'recipients'>,
): Write<{ campaignId: string }> {
  return db.updateTable('recipients').set(changes).where(where).returning('campaignId');
}

async function changeRecipients(
  tx: Tx,
  where: Where<'recipients'>,
  changes: Updateable<Tables['recipients']>,
): Promise<void> {
  await recountAll(tx, await updatingRecipients(tx.db, changes, where).execute());
}

const updateByTextIds = preparedUpdate('textId', (db, changes, where) =>
  updatingRecipients(db, changes, () => where),
);

export async function countCampaignTexts(tx: Tx, { texts, changes }: TextsChange): Promise<void> {
  const ids = texts.flatMap(({ id, topic }) => (topic === CAMPAIGN_TOPIC ? id : []));
  const { status, reason, sendAt } = changes;
  await recountAll(tx, await updateByTextIds(tx, ids, { status, reason, sendAt }));
}

/** A customer's text counts for the campaign whose text was the last that they got. */
export function answersCampaign(tx: Tx, lastText: SentText | null): boolean {
  return (
    lastText?.topic === CAMPAIGN_TOPIC && addTime(lastText.sentAt, ANSWERS_COUNT_FOR) >= tx.now
  );
}

export async function countAnswer(
  tx: Tx,
  lastText: SentText | null,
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
