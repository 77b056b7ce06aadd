import {
  addTime,
  asLastMessage,
  HOUR,
  MINUTE,
  type Conversation,
  type Message,
} from '@sbm/contract';
import { sql, type Generated, type Selectable } from 'kysely';
import { z } from 'zod';
import { notFound } from '../core/refusal.ts';
import type { Owned, Tables } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { conversations, messages } from '../inbox/tables.ts';
import { Task } from '../tasks/task.ts';
import type { CallStep } from '../texting/call-gateway.ts';

declare module '../database/tables.ts' {
  interface Tables {
    calls: Owned & {
      id: string;
      providerId: string | null;
      isNewLead: Generated<boolean>;
      /** Those whose phone picked up, which may have been their own voicemail. */
      pickedUpIds: Generated<string[]>;
    };
  }
}

export type Call = Selectable<Tables['calls']> & { entry: Message; conversation: Conversation };

export const HANG_UP: CallStep = { step: 'hang-up' };

/** Ends a call of which the carrier told us no end, and later forgets how it was rung. */
export const closeCall = new Task('close-call', z.object({ callId: z.guid() }));
const LONGEST_RING = 5 * MINUTE;
export const LONGEST_CALL = 5 * HOUR;

export async function openCall(
  tx: Tx,
  call: Partial<Selectable<Tables['calls']>> & { id: string },
): Promise<void> {
  await tx.db.insertInto('calls').values(call).execute();
  closeCall.enqueue(tx, { callId: call.id }, addTime(tx.now, LONGEST_RING));
}

/** The lock of its conversation guards a call. */
export async function lockCall(tx: Tx, column: 'id' | 'providerId', value: string): Promise<Call> {
  const found = tx.db.selectFrom('calls').where(`calls.${column}`, '=', value);
  const { conversationId } = await found
    .innerJoin('messages', 'messages.id', 'calls.id')
    .select('conversationId')
    .executeTakeFirstOrThrow(() => notFound('call'));
  const conversation = await conversations.lock(tx, conversationId);
  const call = await found.selectAll().executeTakeFirstOrThrow(() => notFound('call'));
  return { ...call, conversation, entry: await messages.get(tx, call.id) };
}

/** Changes the call's entry in the thread, and its row in the Inbox if it is still the latest. */
export async function changeEntry(tx: Tx, call: Call, changes: Partial<Message>): Promise<void> {
  const lastMessage = asLastMessage(await messages.update(tx, call.id, changes));
  await conversations.updateWhere(
    tx,
    (eb) => eb('id', '=', call.conversation.id).and(sql`last_message ->> 'id'`, '=', call.id),
    { lastMessage },
  );
}

/** An exchange is live from a call's end, however long ago the call began. */
export async function endTalk(tx: Tx, call: Call, seconds: number): Promise<void> {
  await changeEntry(tx, call, { callOutcome: 'answered', callDurationSec: seconds });
  await conversations.update(tx, call.conversation.id, { answeredAt: tx.now });
}

/** `part` is the member whose phone it is or, of a round of ringing, how many had picked up before. */
export function callReference(tx: Tx, callId: string, part: string | number = ''): string {
  return [tx.business.id, callId, String(part)].filter(Boolean).join('.');
}

const referenceShape = z.tuple([z.guid(), z.guid(), z.string().optional()]);

export function readCallReference(
  reference: string,
): [businessId: string, callId: string, part?: string] {
  const { data } = referenceShape.safeParse(reference.split('.'));
  if (!data) throw notFound('call');
  return data;
}
