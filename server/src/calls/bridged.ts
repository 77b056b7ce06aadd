import {
  addTime,
  asLastMessage,
  isTextable,
  SECOND,
  type CheckedInput,
  type Message,
} from '@sbm/contract';
import { Refusal } from '../core/refusal.ts';
import type { Transact, Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { conversations, messages } from '../inbox/tables.ts';
import { answeredAt } from '../inbox/waiting.ts';
import type { CallStep } from '../texting/call-gateway.ts';
import { CarrierRefusal, type MessagingGateway } from '../texting/gateway.ts';
import { carrierUnavailable } from '../texting/numbers.ts';
import { businessNumber } from '../texting/texts.ts';
import {
  callReference,
  changeEntry,
  endTalk,
  HANG_UP,
  lockCall,
  openCall,
  type Call,
} from './entries.ts';
import { readMemberPhone } from './member-phones.ts';

const CARRIER_PATIENCE = 10 * SECOND;
/** A second tap on Call within this, while the first still rings, is the same call. */
const SAME_CALL_WITHIN = 20 * SECOND;

export interface CallParts {
  transact: Transact;
  messaging: MessagingGateway;
  allowedCountries?: string[];
}

/** The member never pressed the key, so the customer's phone never rang. */
export async function markNotPlaced(tx: Tx, call: Call): Promise<void> {
  const { callOutcome, sentByName } = call.entry;
  if (callOutcome !== 'ringing') return;
  await changeEntry(tx, call, {
    callOutcome: 'not_placed',
    body: `${sentByName}’s call was not placed`,
  });
}

export async function startCall(
  { transact, messaging }: CallParts,
  tx: Tx,
  actor: Actor,
  { conversationId, id }: CheckedInput<'startCall'>,
): Promise<Message> {
  const { contactPhone } = await conversations.lock(tx, conversationId);
  if (!isTextable(contactPhone))
    throw new Refusal(409, 'not_callable', 'This sender cannot be called.');
  const memberPhone = await readMemberPhone(tx, actor.id);
  if (!memberPhone) {
    throw new Refusal(
      409,
      'no_phone',
      'Add your own phone number first. A call rings it, then joins the customer.',
    );
  }
  if (memberPhone === contactPhone)
    throw new Refusal(409, 'not_callable', 'This is your own number, so it cannot be called.');

  const stillRinging = await messages
    .select(tx)
    .where((eb) => eb.and({ conversationId, sentById: actor.id, callOutcome: 'ringing' }))
    .where('createdAt', '>', addTime(tx.now, -SAME_CALL_WITHIN))
    .executeTakeFirst();
  if (stillRinging) return stillRinging;

  const from = businessNumber(tx);
  const entry = await messages.insert(tx, {
    id,
    conversationId,
    sentById: actor.id,
    sentByName: actor.name,
    createdAt: tx.now,
    direction: 'out',
    channel: 'call',
    status: 'sent',
    callOutcome: 'ringing',
    body: `${actor.name} is calling`,
  });
  await openCall(tx, { id: entry.id });
  tx.afterCommit(async () => {
    const options = {
      reference: callReference(tx, entry.id),
      signal: AbortSignal.timeout(CARRIER_PATIENCE),
    };
    await messaging
      .bridgeCall(memberPhone, contactPhone, from, options)
      .catch(async (error: unknown) => {
        if (!(error instanceof CarrierRefusal)) throw carrierUnavailable(error);
        await transact(actor, async (later) =>
          markNotPlaced(later, await lockCall(later, 'id', entry.id)),
        );
        throw new Refusal(409, 'call_not_placed', error.message);
      });
  });
  return entry;
}

/** Without the key, the member's own voicemail would be put through to the customer. */
export function askBeforeJoining(tx: Tx, { id, conversation }: Call): CallStep[] {
  const words = `Press 1 to call ${conversation.contactName || 'your customer'}.`;
  return [{ step: 'ask-for-key', words, reference: callReference(tx, id) }, HANG_UP];
}

export async function joinCustomer(tx: Tx, call: Call): Promise<CallStep[]> {
  const { id, entry, conversation } = call;
  if (entry.callOutcome === 'ringing') {
    const placed = await messages.update(tx, id, {
      callOutcome: 'placed',
      body: `${entry.sentByName} called`,
    });
    await conversations.update(tx, conversation.id, {
      ...answeredAt(tx.now),
      status: 'open',
      assigneeId: conversation.assigneeId ?? entry.sentById,
      lastMessage: asLastMessage(placed),
      lastMessageAt: tx.now,
    });
  } else if (entry.callOutcome !== 'placed') {
    return [HANG_UP];
  }
  const phones = [{ phone: conversation.contactPhone }];
  return [{ step: 'dial', callerId: businessNumber(tx), phones, reference: callReference(tx, id) }];
}

export async function endBridgedCall(
  tx: Tx,
  call: Call,
  { wasAnswered, seconds }: { wasAnswered: boolean; seconds: number },
): Promise<CallStep[]> {
  const body = `${call.entry.sentByName} called, no answer`;
  await (wasAnswered
    ? endTalk(tx, call, seconds)
    : changeEntry(tx, call, { callOutcome: 'no_answer', body }));
  return [HANG_UP];
}
