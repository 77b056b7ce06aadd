import { addTime, SECOND } from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { isOneOf } from '../database/entity-table.ts';
import type { Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { Task, type TaskHandler } from '../tasks/task.ts';
import type { MessagingGateway } from '../texting/gateway.ts';
import type { InboundText } from './incoming.ts';

declare module '../database/tables.ts' {
  interface Tables {
    deletedNumbers: Owned & { digest: string; deletedAt: string };
  }
}

const forgetLater = new Task('forget-at-carrier', z.object({ providerIds: z.array(z.string()) }));

function digestOf(phone: string | RawBuilder<unknown>): RawBuilder<string> {
  return sql`encode(sha256(convert_to(current_business_id() || ${phone}::text, 'utf8')), 'base64')`;
}

/** A sweep of the carrier's copies, as after a restore, would bring deleted people back. */
export async function forgetTextsAtCarrier(tx: Tx, contactIds: string[]): Promise<void> {
  if (!tx.business.phoneNumber) return;
  await sql`
    insert into deleted_numbers (digest, deleted_at)
    select ${digestOf(sql.ref('phone'))}, ${tx.now} from contacts where id = any(${contactIds})
  `.execute(tx.db);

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
  forgetLater.enqueueAll(
    tx,
    // Spread out, so that deleting thousands keeps no alert waiting.
    received.map((input, index) => ({ input, at: addTime(tx.now, index * SECOND) })),
  );
}

/** True for a text that we had missed when its sender was deleted. It goes the way of their others. */
export async function forgetIfDeletedSince(tx: Tx, text: InboundText): Promise<boolean> {
  const deletion = await tx.db
    .selectFrom('deletedNumbers')
    .select('deletedAt')
    .where('digest', '=', digestOf(text.from))
    // A carrier's times can be whole seconds, and a text that followed the deletion must arrive.
    .where('deletedAt', '>=', addTime(text.at, SECOND))
    .executeTakeFirst();
  if (deletion) forgetLater.enqueue(tx, { providerIds: [text.providerId] });
  return !!deletion;
}

export async function pruneDeletedNumbers(tx: Tx, sweptUntil: string): Promise<void> {
  await tx.db.deleteFrom('deletedNumbers').where('deletedAt', '<', sweptUntil).execute();
}

export function deleteCarrierCopies(messaging: MessagingGateway): TaskHandler {
  return forgetLater.handledBy(async ({ providerIds }) => {
    for (const id of providerIds) await messaging.forgetMessage(id);
  });
}
