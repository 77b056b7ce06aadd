import { randomUUID } from 'node:crypto';
import {
  addDays,
  completeOffer,
  firstTextingTime,
  formatAppointment,
  instantAt,
  mondayOf,
  offerText,
  toWallClock,
  type CampaignDraft,
  type CheckedInput,
  type RouteOutput,
} from '@sbm/contract';
import { startCampaign } from '../campaigns/campaigns.ts';
import {
  findCandidates,
  writeTexts,
  type CampaignPlan,
  type Candidate,
} from '../campaigns/plan.ts';
import { invalid } from '../core/refusal.ts';
import { idsOf, isOneOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { createLinks, endLinks, linkUrl, TOKEN_LENGTH } from '../pages/links.ts';
import { jobsDuring } from '../schedule/range.ts';
import { lockSchedule } from '../schedule/rows.ts';
import { offeredTo, openOffer, slotOffers } from './offers.ts';
import { getOpenSlot, type Slot } from './slots.ts';

export const SLOT_PAGE = 'slot';

async function bookedThatWeek(tx: Tx, slot: Slot): Promise<Set<string>> {
  const { timeZone } = tx.business;
  const { date } = toWallClock(slot.start, timeZone);
  const midnight = (days: number): string =>
    instantAt({ date: addDays(mondayOf(date), days), time: '00:00' }, timeZone);
  const booked = await jobsDuring(tx, { start: midnight(0), end: midnight(7) });
  return new Set(booked.map(({ contactId }) => contactId));
}

/** Someone who has had no visit with us has waited longest of all. */
async function longestAgoFirst(tx: Tx, people: Candidate[]): Promise<Candidate[]> {
  const ids = people.map(({ contactId }) => contactId);
  const visits = await tx.db
    .selectFrom('jobs')
    .select(({ fn }) => ['contactId', fn.max('start').as('start')])
    .where(isOneOf('contactId', ids))
    .where('status', '=', 'completed')
    .groupBy('contactId')
    .execute();
  const lastVisits = new Map(visits.map(({ contactId, start }) => [contactId, Date.parse(start)]));
  const lastVisit = ({ contactId }: Candidate): number => lastVisits.get(contactId) ?? 0;
  return people.toSorted((a, b) => lastVisit(a) - lastVisit(b));
}

interface OfferPlan extends CampaignPlan {
  offer: Omit<Parameters<typeof openOffer>[1], 'id'>;
}

/** Until it is sent, a stand-in of the same length holds the place of each person's link. */
export async function planOffer(tx: Tx, draft: CampaignDraft): Promise<OfferPlan> {
  const { jobId, service } = draft;
  if (!jobId) throw invalid('Choose the cancelled job whose slot to promote.', 'jobId');
  const slot = await getOpenSlot(tx, jobId);
  const { contactId: cancellerId, ...place } = slot;
  const booked = draft.skipBookedThatWeek ? await bookedThatWeek(tx, slot) : new Set();
  // With two open offers of one slot, a person's YES would answer neither.
  const open = slotOffers.select(tx).where((eb) => eb.and({ jobId, status: 'open' }));
  const asked = await offeredTo(tx, idsOf(await open.execute()));

  function whyLeftOut({ contactId, leftOut }: Candidate): string | null {
    if (contactId === cancellerId) return 'This was their slot.';
    if (asked.has(contactId)) return 'They already have this offer.';
    return leftOut ?? (booked.has(contactId) ? 'They are already booked that week.' : null);
  }

  const people = await longestAgoFirst(tx, await findCandidates(tx, draft));
  const values = {
    slot_time: formatAppointment(slot.start, tx.business.timeZone),
    service,
    link: linkUrl(tx.publicUrl, { page: SLOT_PAGE, token: 'x'.repeat(TOKEN_LENGTH) }),
  };
  return {
    candidates: people.map((person) => ({ ...person, leftOut: whyLeftOut(person) })),
    template: completeOffer(draft.template),
    placeholders: offerText.placeholders,
    valuesFor: () => values,
    terms: { expiresAt: slot.start, asks: true },
    offer: { jobId, service, ...place },
  };
}

export async function promoteSlot(
  tx: Tx,
  actor: Actor,
  { id = randomUUID(), ...input }: CheckedInput<'createCampaign'>,
): Promise<RouteOutput<'createCampaign'>> {
  await lockSchedule(tx);
  const plan = await planOffer(tx, input);
  const wanted = input.sendAt ?? tx.now;
  if ((input.outsideHours ? wanted : firstTextingTime(tx.business, wanted)) >= plan.offer.start) {
    throw invalid('The slot starts before this offer would go out.', 'sendAt');
  }

  const contactIds = writeTexts(tx, plan).map(({ contactId }) => contactId);
  const links = await createLinks(
    tx,
    contactIds.map((contactId) => ({ page: SLOT_PAGE, subjectId: id, contactId })),
  );
  const valuesFor = (contactId: string): Record<string, string> => ({
    ...plan.valuesFor?.(contactId),
    link: links[contactIds.indexOf(contactId)] ?? '',
  });
  const campaign = await startCampaign(tx, actor, { ...input, id }, { ...plan, valuesFor });
  await openOffer(tx, { id, ...plan.offer });
  return campaign;
}

export function endOffersTo(tx: Tx, contactId: string): Promise<unknown> {
  return endLinks(tx, SLOT_PAGE, [contactId]);
}
