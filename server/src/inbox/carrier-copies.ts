import { addTime, SECOND } from '@sbm/contract';
import { z } from 'zod';
import { isOneOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import { Task, type TaskHandler } from '../tasks/task.ts';
import type { MessagingGateway } from '../texting/gateway.ts';

const forgetLater = new Task('forget-at-carrier', z.object({ providerIds: z.array(z.string()) }));

/** After a restore from an older backup, the carrier's copies would bring deleted people back. */
export async function forgetTextsAtCarrier(tx: Tx, contactIds: string[]): Promise<void> {
  const theirs = tx.db
    .selectFrom('conversations')
    .select('id')
    .where(isOneOf('contactId', contactIds));
  const received = await tx.db
    .selectFrom('messages')
    .select(({ fn }) => fn.agg<string[]>('array_agg', ['providerId']).as('providerIds'))
    .where('conversationId', 'in', theirs)
    .where((eb) => eb.and({ direction: 'in', channel: 'sms' }))
    .where('providerId', 'is not', null)
    .groupBy('conversationId')
    .execute();
  await forgetLater.enqueueAll(
    tx,
    // Spread out, so that deleting thousands keeps no alert waiting.
    received.map((input, index) => ({ input, at: addTime(tx.now, index * SECOND) })),
  );
}

export function deleteCarrierCopies(messaging: MessagingGateway): TaskHandler {
  return forgetLater.handledBy(async ({ providerIds }) => {
    for (const id of providerIds) await messaging.forgetMessage(id);
  });
}
