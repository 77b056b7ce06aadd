import {
  formatAppointment,
  isTaken,
  JOB_TOPIC,
  offerStatus,
  slotBookedText,
  slotTakenText,
  writeText,
  type Job,
  type SlotOffer,
  type Template,
} from '@sbm/contract';
import { raiseAlert } from '../alerts/raise.ts';
import type { Tx } from '../database/tx.ts';
import { alertOfLead } from '../inbox/alerts.ts';
import { conversationWith } from '../inbox/conversations.ts';
import { raiseAsLead } from '../inbox/notes.ts';
import { textAutomatically } from '../inbox/outgoing.ts';
import { bookJob } from '../schedule/jobs.ts';
import { aboutJob, noteAboutJob } from '../schedule/news.ts';
import { lockSchedule, scheduleChanged } from '../schedule/rows.ts';
import { jobs } from '../schedule/tables.ts';
import { endOffer, offeredTo, slotOffers } from './offers.ts';

export function isClaimable(tx: Tx, offer: SlotOffer): boolean {
  return offerStatus(offer, tx.now) === 'open';
}

/** The job that this contact booked through the offer. */
export async function jobClaimedBy(
  tx: Tx,
  { bookedJobId }: SlotOffer,
  contactId: string | null,
): Promise<Job | undefined> {
  const job = bookedJobId ? await jobs.find(tx, bookedJobId) : undefined;
  return job?.contactId === contactId ? job : undefined;
}

function writeAbout(tx: Tx, { start }: SlotOffer, template: Template, name: string): string {
  const values = { slot_time: formatAppointment(start, tx.business.timeZone) };
  return writeText(tx.business, template, name, values);
}

async function award(tx: Tx, offer: SlotOffer, contactId: string): Promise<void> {
  const { start, end, assigneeId, service } = offer;
  const job = await bookJob(tx, { contactId, start, end, assigneeId, service });
  await endOffer(tx, offer.id, 'claimed', job.id);
  await tx.announce(scheduleChanged, undefined);

  await noteAboutJob(tx, job, 'They claimed the open slot on');
  await textAutomatically(tx, job.conversationId, {
    body: writeAbout(tx, offer, slotBookedText, job.contactName),
    purpose: 'response',
    about: { topic: JOB_TOPIC, subjectId: job.id },
  });
  await raiseAlert(
    tx,
    { wanting: 'leadAlerts', memberIds: assigneeId ? [assigneeId] : [] },
    { title: 'Slot filled', discreetTitle: 'Slot filled', ...aboutJob(tx, job) },
  );
}

async function turnIntoLead(tx: Tx, offer: SlotOffer, contactId: string): Promise<boolean> {
  const { id, contactName } = await conversationWith(tx, contactId);
  const isFirstTry = await tx.db
    .insertInto('lateClaims')
    .values({ contactId, offerId: offer.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('offerId')
    .executeTakeFirst();
  if (!isFirstTry) return false;

  const when = formatAppointment(offer.start, tx.business.timeZone);
  await alertOfLead(tx, await raiseAsLead(tx, id, `Wanted the slot on ${when}, which was gone`));
  const body = writeAbout(tx, offer, slotTakenText, contactName);
  if (isTaken(offer)) await textAutomatically(tx, id, { body, purpose: 'response' });
  return true;
}

declare module '../database/tables.ts' {
  interface Tables {
    lateClaims: Owned & { contactId: string; offerId: string };
  }
}

/** By the link or by YES. The first claim books the job; anyone later is told, and becomes a lead. */
export async function claimSlot(
  tx: Tx,
  offerId: string,
  contactId: string,
): Promise<'booked' | 'too-late' | 'nothing-new'> {
  await lockSchedule(tx);
  // A YES can come from a number that has since passed to another contact.
  if (!(await offeredTo(tx, [offerId])).has(contactId)) return 'nothing-new';
  const offer = await slotOffers.get(tx, offerId);
  if (isClaimable(tx, offer)) {
    await award(tx, offer, contactId);
    return 'booked';
  }
  if (await jobClaimedBy(tx, offer, contactId)) return 'nothing-new';
  return (await turnIntoLead(tx, offer, contactId)) ? 'too-late' : 'nothing-new';
}
