import { addTime, HOUR, MINUTE, type Conversation, type Message } from '@sbm/contract';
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
      /** The members whose phones are rung now. */
      ringingIds: Generated<string[]>;
      /** Those whose phone picked up, which may have been their own voicemail. */
      pickedUpIds: Generated<string[]>;
    };
  }
}

export type Call = Selectable<Tables['calls']> & { entry: Message; conversation: Conversation };

export const HANG_UP: CallStep = { step: 'hang-up' };

/** Ends a call of which the carrier told us no end, and later forgets how it was rung. */
export const closeCall = new Task('close-call', z.object({ callId: z.guid() }));
export const LONGEST_RING = 5 * MINUTE;
export const LONGEST_CALL = 5 * HOUR;

export async function openCall(
  tx: Tx,
  call: Partial<Selectable<Tables['calls']>> & { id: string },
): Promise<void> {
  await tx.db.insertInto('calls').values(call).execute();
  await closeCall.enqueue(tx, { callId: call.id }, addTime(tx.now, LONGEST_RING));
}

export async function lockCall(tx: Tx, column: 'id' | 'providerId', value: string): Promise<Call> {
  const call = await tx.db
    .selectFrom('calls')
    .selectAll()
    .where(column, '=', value)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('call'));
  const entry = await messages.get(tx, call.id);
  return { ...call, entry, conversation: await conversations.lock(tx, entry.conversationId) };
}

/** Changes the call's entry in the thread, and its row in the Inbox if it is still the latest. */
export async function changeEntry(tx: Tx, call: Call, changes: Partial<Message>): Promise<void> {
  const { body: preview } = await messages.update(tx, call.id, changes);
  await conversations.updateWhere(
    tx,
    (eb) => eb('id', '=', call.conversation.id).and(sql`last_message ->> 'id'`, '=', call.id),
    { lastMessage: sql`last_message || ${{ preview }}` },
  );
}

export function callReference(tx: Tx, callId: string, memberId?: string): string {
  return [tx.business.id, callId, memberId].filter(Boolean).join('.');
}

export function readCallReference(
  reference: string,
): [businessId: string, callId: string, memberId?: string] {
  const ids = z.tuple([z.guid(), z.guid(), z.guid().optional()]).safeParse(reference.split('.'));
  if (!ids.success) throw notFound('call');
  return ids.data;
}
