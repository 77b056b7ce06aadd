import { isTextable, nextOpening, voicemailGreeting, writeText } from '@sbm/contract';
import { sql } from 'kysely';
import type { Tx } from '../database/tx.ts';
import { alertOfLead, alertOfText } from '../inbox/alerts.ts';
import { fetchAttachments } from '../inbox/attachments.ts';
import { addInboundMessage, type Arrival } from '../inbox/incoming.ts';
import { conversations } from '../inbox/tables.ts';
import { answeredAt, startWait } from '../inbox/waiting.ts';
import { announceFile } from '../media/inbound.ts';
import { members } from '../team/members.ts';
import type { CallStep } from '../texting/call-gateway.ts';
import type { CarrierFile } from '../texting/gateway.ts';
import { businessNumber } from '../texting/texts.ts';
import { textBackMissedCall } from './auto-replies.ts';
import {
  callReference,
  changeEntry,
  endTalk,
  HANG_UP,
  lockCall,
  openCall,
  type Call,
} from './entries.ts';
import { phonesToRing } from './member-phones.ts';

const VOICEMAIL_SECONDS = 180;

export async function logIncomingCall(tx: Tx, providerId: string, from: string): Promise<Arrival> {
  const arrival = await addInboundMessage(
    tx,
    { providerId, from, body: 'Incoming call', at: tx.now, callOutcome: 'ringing' },
    { mayBeLead: isTextable(from), needsAnswer: false },
  );
  await openCall(tx, { id: arrival.message.id, providerId, isNewLead: arrival.isNewLead });
  return arrival;
}

export async function markMissed(tx: Tx, call: Call): Promise<void> {
  if (call.entry.callOutcome !== 'ringing') return;
  await changeEntry(tx, call, { callOutcome: 'missed', body: 'Missed call' });
  const { id, consent, contactPhone } = call.conversation;
  if (consent === 'blocked') return;
  // Nobody can answer a withheld number.
  const conversation = await (isTextable(contactPhone)
    ? startWait(tx, id)
    : conversations.get(tx, id));
  if (!call.isNewLead) await alertOfText(tx, conversation, { discreetTitle: 'Missed call' });
  await textBackMissedCall(tx, conversation);
}

async function takeMessage(tx: Tx, call: Call): Promise<CallStep[]> {
  await markMissed(tx, call);
  const { consent, contactName } = call.conversation;
  if (consent === 'blocked') return [HANG_UP];
  return [
    { step: 'say', words: writeText(tx.business, voicemailGreeting, contactName) },
    { step: 'record', maxSeconds: VOICEMAIL_SECONDS, reference: callReference(tx, call.id) },
  ];
}

/** Rings everyone who wants calls and has not picked this one up, or else takes a message. */
async function ringMembers(tx: Tx, call: Call): Promise<CallStep[]> {
  const mayRing = !nextOpening(tx.business, tx.now) && call.conversation.consent !== 'blocked';
  const everyone = mayRing ? await phonesToRing(tx) : [];
  const ringing = everyone.filter(
    ({ memberId, phone }) =>
      !call.pickedUpIds.includes(memberId) && phone !== call.conversation.contactPhone,
  );
  if (ringing.length === 0) return takeMessage(tx, call);

  const phones = ringing.map(({ memberId, phone }) => ({
    phone,
    reference: callReference(tx, call.id, memberId),
  }));
  const reference = callReference(tx, call.id, call.pickedUpIds.length);
  // Were it the caller's number, ringing back from the phone's own list would show the member's.
  return [{ step: 'dial', callerId: businessNumber(tx), phones, reference }];
}

/** Only a key press is an answer, so a member's own voicemail never reaches the customer. */
export async function screenPickUp(tx: Tx, call: Call, memberId: string): Promise<CallStep[]> {
  const pickedUpIds = [...new Set(call.pickedUpIds).add(memberId)];
  await tx.db.updateTable('calls').set({ pickedUpIds }).where('id', '=', call.id).execute();
  const caller = call.conversation.contactName || 'A customer';
  const words = `${caller} is calling ${tx.business.name}. Press 1 to answer.`;
  return [{ step: 'ask-for-key', words, reference: callReference(tx, call.id, memberId) }, HANG_UP];
}

export async function answerCall(tx: Tx, call: Call, memberId: string): Promise<CallStep[]> {
  if (call.entry.sentById === memberId) return [];
  if (call.entry.callOutcome !== 'ringing') {
    return [{ step: 'say', words: 'This call has already been taken, or has ended.' }, HANG_UP];
  }
  const { id: sentById, name: sentByName } = await members.get(tx, memberId);
  const body = `Call answered by ${sentByName}`;
  await changeEntry(tx, call, { callOutcome: 'answered', body, sentById, sentByName });
  const { id, contactPhone, assigneeId } = call.conversation;
  await conversations.update(tx, id, {
    // Withheld callers share a thread, so to answer one is not to answer the others.
    ...(isTextable(contactPhone) && { ...answeredAt(tx.now), assigneeId: assigneeId ?? memberId }),
    unreadCount: sql`greatest(unread_count - 1, 0)`,
  });
  return [];
}

export async function endRinging(
  tx: Tx,
  call: Call,
  seconds: number,
  pickUpsBefore: number,
): Promise<CallStep[]> {
  if (call.entry.callOutcome === 'answered') {
    await endTalk(tx, call, seconds);
    return [HANG_UP];
  }
  // One phone's voicemail, by picking up, has stopped the others from ringing.
  const wasCutShort = call.pickedUpIds.length > pickUpsBefore;
  return wasCutShort && call.entry.callOutcome === 'ringing'
    ? ringMembers(tx, call)
    : takeMessage(tx, call);
}

export async function keepVoicemail(
  tx: Tx,
  call: Call,
  recording: CarrierFile & { seconds: number },
): Promise<void> {
  if (call.entry.callOutcome !== 'missed') return;
  const file = announceFile(recording);
  await changeEntry(tx, call, {
    callOutcome: 'voicemail',
    body: 'Voicemail',
    callDurationSec: recording.seconds,
    attachments: [file.attachment],
  });
  const { id, contactId, contactPhone } = call.conversation;
  await fetchAttachments(tx, { messageId: call.id, contactId }, [file]);
  const unread = { status: 'open', unreadCount: sql<number>`greatest(unread_count, 1)` } as const;
  // Others have waited since the call was missed. A withheld caller may now have left a number.
  await (isTextable(contactPhone)
    ? conversations.update(tx, id, unread)
    : startWait(tx, id, unread));
}

export async function receiveCall(tx: Tx, providerId: string, from: string): Promise<CallStep[]> {
  if (!tx.isRepeat) {
    const { conversation, isNewLead } = await logIncomingCall(tx, providerId, from);
    if (isNewLead) await alertOfLead(tx, conversation);
  }
  const call = await lockCall(tx, 'providerId', providerId);
  if (call.entry.callOutcome === 'ringing') return ringMembers(tx, call);
  return call.entry.callOutcome === 'missed' ? takeMessage(tx, call) : [HANG_UP];
}
