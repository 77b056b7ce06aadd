import type { Tx } from '@sbm/server/database/tx.ts';
import { messages } from '@sbm/server/inbox/tables.ts';
import { recordDelivery, writeReference } from '@sbm/server/texting/delivery.ts';
import { lockText } from '@sbm/server/texting/texts.ts';
import { keepAcceptedText, newCarrierId } from '../stand-ins/carrier.ts';
import type { SampleWeek } from './week.ts';

/** A failure would alert the text's writer, however long ago it was. */
async function withoutWriter(tx: Tx, id: string, act: () => Promise<void>): Promise<void> {
  const { sentById } = await messages.get(tx, id);
  await messages.update(tx, id, { sentById: null });
  await act();
  await messages.update(tx, id, { sentById });
}

/**
 * Plays the carrier for a text of the past: delivered, or failed if a reason is given.
 * Call it in the step that queued the text, so that the sender never sees it.
 * Answers with the carrier's id.
 */
export async function settleText(
  { tools }: SampleWeek,
  tx: Tx,
  textId: string,
  reason?: string,
): Promise<string> {
  const text = await lockText(tx, textId);
  const from = tx.business.phoneNumber;
  if (!text || !from) throw new Error('No such text was queued');

  const id = newCarrierId();
  if (reason) {
    await withoutWriter(tx, textId, () =>
      recordDelivery(tx, { id, status: 'failed', reason }, text),
    );
    return id;
  }
  await recordDelivery(tx, { id, status: 'delivered' }, text);
  const accepted = { id, from, to: text.phone, body: text.body, at: new Date(tx.now) };
  tx.afterCommit(() =>
    keepAcceptedText(tools.pool, { ...accepted, reference: writeReference(text) }),
  );
  return id;
}
