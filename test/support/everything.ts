import { addTime, DAY, HOUR, type Period, type Route } from '@sbm/contract';
import type { z } from 'zod';
import { newEmail, newPhone, type Team } from './team.ts';

/** A word that stands in everything a person can type, so that a leak of any of it shows. */
export const SECRET = 'Marmalade';

/** The smallest picture. */
export const PIXEL = Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==', 'base64');

/** An hour, that many days from now. */
export function daysAhead(days: number): Period {
  const start = addTime(new Date().toISOString(), days * DAY);
  return { start, end: addTime(start, HOUR) };
}

/**
 * Gives a business one of every entity. Answers with their ids, by the name that an input uses.
 * `word` stands in all that must go with the contact, and `teamWord` in what outlives them.
 */
export async function makeOneOfEverything(
  team: Team,
  word = SECRET,
  teamWord = word,
): Promise<Record<string, unknown>> {
  const { owner } = team;
  const { member } = await team.addMember({ name: teamWord });
  const invite = await owner.call('createInvite', { email: newEmail(), name: teamWord });
  const contact = await owner.call('createContact', {
    name: word,
    phone: newPhone(),
    email: `${word}@example.com`,
    address: `12 ${word} Street`,
    notes: word,
    tags: [teamWord],
  });
  const conversation = await team.newLead(word, contact.phone);
  const message = await owner.call('sendMessage', { conversationId: conversation.id, body: word });
  const savedReply = await owner.call('createSavedReply', { title: teamWord, body: teamWord });
  const campaign = await owner.call('createCampaign', {
    template: `Hi {first_name}, ${teamWord}`,
    tags: [teamWord],
    outsideHours: true,
  });
  const booking = { contactId: contact.id, service: word, notes: word, ...daysAhead(30) };
  const job = await owner.call('createJob', { ...booking, repeat: { unit: 'week' } });
  const canceller = await owner.call('createContact', { phone: newPhone() });
  const freed = await owner.call('createJob', {
    contactId: canceller.id,
    service: 'Repair',
    ...daysAhead(31),
  });
  await owner.call('deleteJob', { jobId: freed.id });
  const offer = await owner.call('createCampaign', {
    kind: 'slot_promo',
    jobId: freed.id,
    template: 'Hi {first_name}, {slot_time} is free',
    everyone: true,
    outsideHours: true,
  });
  const bill = { contactId: contact.id, jobId: job.id, amountCents: 12_000, description: word };
  await owner.dev('/payments', { linkUrl: (await owner.call('requestPayment', bill)).linkUrl });
  const payment = await owner.call('recordPayment', { ...bill, method: 'cash' });
  const request = await owner.call('requestPayment', bill);
  await owner.call('updateBusiness', { reviewUrl: 'https://example.com/review' });
  const reviewInvite = await owner.call('inviteToReview', { contactId: contact.id, again: true });
  const picture = await owner.call('uploadPicture', { file: PIXEL });
  const thread = { conversationId: conversation.id, body: word };
  await owner.call('sendMessage', { ...thread, pictureIds: [picture.id] });
  await owner.call('addNote', thread);
  const session = await owner.call('startTracking', { jobId: job.id });
  const block = { id: 'first', kind: 'item', text: word } as const;
  await owner.call('editLiveDoc', { jobId: job.id, baseVersion: 1, ops: [{ op: 'add', block }] });
  await owner.call('shareLiveDoc', { jobId: job.id });
  const checklist = await owner.call('createChecklist', { service: teamWord, items: [teamWord] });
  return {
    mediaId: picture.id,
    pictureIds: [picture.id],
    body: 'Sample',
    sessionId: session.id,
    ops: [{ op: 'check', blockId: block.id, checked: true }],
    checklistId: checklist.id,
    paymentId: payment.id,
    requestId: request.id,
    reviewInviteId: reviewInvite.id,
    ...daysAhead(40),
    from: booking.start,
    to: booking.end,
    jobId: job.id,
    seriesId: job.seriesId,
    changes: [{ jobId: job.id }],
    offerId: offer.id,
    savedReplyId: savedReply.id,
    campaignId: campaign.id,
    contactIds: [contact.id],
    memberId: member.id,
    assigneeId: member.id,
    inviteId: invite.id,
    contactId: contact.id,
    conversationId: conversation.id,
    messageId: message.id,
  };
}

/** A required field takes the first of these that it accepts. */
const SAMPLE_VALUES = [
  'Sample',
  'sample@example.com',
  '+15125550100',
  '512',
  'member',
  'plumbing',
  'cash',
  'typing',
  'America/Chicago',
  1000,
  30,
  ['Sample'],
  true,
];

const SAMPLE_FILES: Record<string, string | Uint8Array> = {
  '/api/media': PIXEL,
  '/api/contact-imports': 'Name,Phone\nSample,5125550100',
};

/** A valid input for any route: its required fields, and the one named by `also`. */
export function sampleInput(
  route: Route,
  ids: Record<string, unknown>,
  also?: string,
): Record<string, unknown> {
  const input: Record<string, unknown> = {};
  for (const [name, field] of Object.entries<z.ZodType>(route.input.shape)) {
    if (![also, 'everyone', 'body'].includes(name) && field.safeParse(undefined).success) continue;
    input[name] = ids[name] ?? SAMPLE_VALUES.find((value) => field.safeParse(value).success);
    if (input[name] === undefined)
      throw new Error(`Add a sample for the input "${name}" to everything.ts`);
  }
  // Only a slot offer looks at its job.
  if (also === 'jobId' && 'everyone' in input) input.kind = 'slot_promo';
  return route.upload ? { ...input, file: SAMPLE_FILES[route.path] } : input;
}
