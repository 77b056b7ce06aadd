import { slotOfferKind, type Member, type SlotOffer } from '@sbm/contract';
import { z } from 'zod';
import { withdrawCampaign } from '../campaigns/campaigns.ts';
import { entityTable, idsOf, isOneOf } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { jobsDuring } from '../schedule/range.ts';
import { lockSchedule } from '../schedule/rows.ts';
import { jobs } from '../schedule/tables.ts';
import { Task } from '../tasks/task.ts';
import { rivalsFor } from './slots.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** `knownJobIds` stood at that time before the offer did, and so do not fill it. */
    slotOffers: EntityColumns<SlotOffer, 'status'> & { knownJobIds: string[] };
  }
}

export const slotOffers = entityTable('slotOffers', slotOfferKind);

const endAtStart = new Task('end-slot-offer', z.object({ offerId: z.guid() }));

const REASONS = {
  claimed: 'The slot was taken.',
  filled: 'The slot was filled.',
  passed: 'The slot has started.',
  stopped: 'The offer was stopped.',
};

export async function openOffer(
  tx: Tx,
  offer: Pick<SlotOffer, 'id' | 'jobId' | 'start' | 'end' | 'assigneeId' | 'service'>,
): Promise<void> {
  const knownJobIds = idsOf(await jobsDuring(tx, offer));
  await slotOffers.insert(tx, { ...offer, knownJobIds, createdAt: tx.now });
  endAtStart.enqueue(tx, { offerId: offer.id }, offer.start);
}

/** The contacts who have, or are about to get, one of these offers. */
export async function offeredTo(tx: Tx, offerIds: string[]): Promise<Set<string | null>> {
  const recipients = await tx.db
    .selectFrom('recipients')
    .select('contactId')
    .where(isOneOf('campaignId', offerIds))
    .execute();
  return new Set(recipients.map(({ contactId }) => contactId));
}

export async function endOffer(
  tx: Tx,
  id: string,
  status: keyof typeof REASONS,
  bookedJobId?: string,
): Promise<void> {
  await lockSchedule(tx);
  const ended = await slotOffers.updateWhere(tx, (eb) => eb.and({ id, status: 'open' }), {
    status,
    bookedJobId,
  });
  if (ended.length > 0) await withdrawCampaign(tx, id, REASONS[status]);
}

export async function endFilledOffers(tx: Tx): Promise<void> {
  const open = slotOffers.select(tx).select('knownJobIds').where('status', '=', 'open');
  for (const offer of await open.execute()) {
    const old = await jobs.find(tx, offer.jobId);
    const isRestored = old && old.status !== 'cancelled';
    const isFilled = (await rivalsFor(tx, offer)).some(
      ({ id, assigneeId }) =>
        !offer.knownJobIds.includes(id) || (assigneeId && assigneeId === offer.assigneeId),
    );
    if (isRestored || isFilled) await endOffer(tx, offer.id, 'filled');
  }
}

export function stopOffer(tx: Tx, campaign: { id: string }): Promise<void> {
  return endOffer(tx, campaign.id, 'stopped');
}

export async function unassignOffers(tx: Tx, member: Member): Promise<void> {
  await slotOffers.updateWhere(tx, isOneOf('assigneeId', [member.id]), { assigneeId: null });
}

export const endPassedOffer = endAtStart.runs((tx, { offerId }) => endOffer(tx, offerId, 'passed'));
