// The leads of the weeks before the sample week, which give the Overview something to show.
import { addTime, campaignDraft, HOUR, MINUTE, offerText } from '@sbm/contract';
import { createContact } from '@sbm/server/contacts/contacts.ts';
import { unlessDeleted } from '@sbm/server/core/refusal.ts';
import type { Tx } from '@sbm/server/database/tx.ts';
import { conversationWith, updateConversation } from '@sbm/server/inbox/conversations.ts';
import { addInboundMessage } from '@sbm/server/inbox/incoming.ts';
import { sendMessage } from '@sbm/server/inbox/replies.ts';
import { bookJob } from '@sbm/server/schedule/jobs.ts';
import { saveJob } from '@sbm/server/schedule/rows.ts';
import { jobs } from '@sbm/server/schedule/tables.ts';
import { endOffer } from '@sbm/server/slot-offers/offers.ts';
import { promoteSlot } from '@sbm/server/slot-offers/promote.ts';
import { newCarrierId } from '../stand-ins/carrier.ts';
import { actAs } from './hiring.ts';
import { settleText } from './past-texts.ts';
import { playBill } from './payments.ts';
import { phoneOf } from './phones.ts';
import { tradeOf } from './trades/index.ts';
import { servicesOf, type ServiceSize } from './trades/services.ts';
import type { SampleWeek } from './week.ts';

/** One without a service is never booked. One who `takesSlotOf` another gets their cancelled job. */
type Lead = [
  name: string,
  daysAgo: number,
  minutesToReply: number,
  size?: ServiceSize,
  takesSlotOf?: string,
];

const LEADS: Lead[] = [
  ['Nora Fitch', 51, 48, 'repair'],
  ['Sam Whitaker', 49, 95],
  ['Ivy Castellanos', 47, 31, 'small'],
  ['Gus Lindqvist', 44, 36, 'big'],
  ['Mei Tanaka', 43, 62],
  ['Andre Baptiste', 41, 12, 'routine'],
  ['Carol Hensley', 40, 40],
  ['Omar Haddad', 37, 22, 'repair'],
  ['June Albright', 37, 27, 'small', 'Omar Haddad'],
  ['Victor Salas', 34, 9, 'repair'],
  ['Beth Kowalski', 31, 14, 'big'],
  ['Raj Menon', 30, 55],
  ['Lena Ostrom', 29, 29, 'repair'],
  ['Dale Purvis', 28, 33],
  ['Tess Marchetti', 26, 6, 'small'],
  ['Hank Dillard', 23, 17, 'routine'],
  ['Yara Nasser', 23, 11, 'repair', 'Hank Dillard'],
  ['Cole Bristow', 21, 25],
  ['Wanda Price', 19, 8, 'small'],
  ['Eli Rosen', 17, 7, 'big'],
  ['Faith Adeyemi', 15, 12, 'repair'],
  ['Marco Bellini', 14, 19],
  ['Joy Sandoval', 13, 4, 'small'],
  ['Neil Harker', 13, 9, 'repair', 'Joy Sandoval'],
  ['Rosa Quintero', 10, 5, 'repair'],
  ['Kip Lawson', 9, 10, 'small'],
];

const CREW = ['Luis Ortega', 'Tasha Greene', 'Owen Brandt'] as const;
const DAYS_TO_VISIT = 1;

async function playLead(week: SampleWeek, lead: Lead, index: number): Promise<void> {
  const [name, daysAgo, minutesToReply, size, takesSlotOf] = lead;
  const { industry } = week.business;
  const { openers } = tradeOf(industry);
  const [contactId, jobId, phone] = [
    week.idOf(name),
    week.idOf(`job ${name}`),
    await phoneOf(week, name),
  ];
  const by = CREW[index % CREW.length] ?? CREW[0];
  const wroteAt = week.daysAgo(daysAgo, `${takesSlotOf ? 13 : 10}:${10 + index}`);
  const start = week.daysAgo(daysAgo - DAYS_TO_VISIT, '10:00').toISOString();
  const end = addTime(start, 2 * HOUR);
  const tags = takesSlotOf ? [`Waitlist ${start.slice(5, 10).replace('-', '/')}`] : [];

  function receive(tx: Tx, body: string, needsAnswer: boolean): Promise<unknown> {
    const text = { providerId: newCarrierId(), from: phone, body, at: tx.now };
    return addInboundMessage(tx, text, { mayBeLead: true, needsAnswer });
  }

  async function mark(tx: Tx, changes: { isLead: true } | { status: 'closed' }): Promise<void> {
    const { id: conversationId } = await conversationWith(tx, contactId);
    await updateConversation(tx, await actAs(tx), { conversationId, ...changes });
  }

  // Not `claimSlot`, which would alert the team of what is long past.
  async function takeSlot(tx: Tx, freedId: string, service: string): Promise<string> {
    await saveJob(tx, await jobs.get(tx, freedId), { status: 'cancelled' });
    const offer = { kind: 'slot_promo', template: offerText.initial, outsideHours: true };
    const draft = campaignDraft.parse({ ...offer, jobId: freedId, service, tags });
    const { id } = await promoteSlot(tx, await actAs(tx), draft);
    const texts = tx.db.selectFrom('texts').select('id').where('subjectId', '=', id);
    for (const text of await texts.execute()) await settleText(week, tx, text.id);
    await receive(tx, 'YES', false);
    return id;
  }

  await week.step(`${name} writes`, wroteAt, async (tx) => {
    await createContact(tx, await actAs(tx), { id: contactId, name, phone, tags });
    await receive(tx, openers[index % openers.length] ?? '', true);
    await mark(tx, { isLead: true });
  });

  const repliedAt = new Date(wroteAt.getTime() + minutesToReply * MINUTE);
  await week.step(`${name} is answered`, repliedAt, async (tx) => {
    const actor = await actAs(tx, week.idOf(by));
    const { id: conversationId } = await conversationWith(tx, contactId);
    const news = takesSlotOf
      ? 'We are full, but I will text if a time opens.'
      : 'We have tomorrow at 10.';
    const body = `Happy to help, ${name.split(' ')[0]}. ${news}`;
    await settleText(week, tx, (await sendMessage(tx, actor, { conversationId, body })).id);
    if (size) {
      const [service, dollars] = servicesOf(industry)[size];
      const offerId = takesSlotOf && (await takeSlot(tx, week.idOf(`job ${takesSlotOf}`), service));
      if (!offerId) await receive(tx, 'That works, thank you', false);
      const job = { id: jobId, contactId, assigneeId: actor.id, start, end, service };
      await bookJob(tx, { ...job, priceCents: dollars * 100, remind: false });
      if (offerId) await endOffer(tx, offerId, 'claimed', jobId);
    }
    await mark(tx, { status: 'closed' });
  });

  if (!size || LEADS.some((other) => other[4] === name)) return;
  await week.step(`${name} is served`, new Date(end), async (tx) => {
    const begun = await saveJob(
      tx,
      await jobs.get(tx, jobId),
      { status: 'in_progress' },
      { doneAt: start },
    );
    await saveJob(tx, begun, { status: 'completed' }, { doneAt: end });
  });
  await playBill(week, name, {
    ...{ customer: name, job: name, by },
    at: [daysAgo - DAYS_TO_VISIT, '12:10'],
    ends: index % 4 ? 'online' : 'cheque',
  });
}

export async function addEarlierWeeks(week: SampleWeek): Promise<void> {
  for (const [index, lead] of LEADS.entries())
    await playLead(week, lead, index).catch(unlessDeleted);
}
