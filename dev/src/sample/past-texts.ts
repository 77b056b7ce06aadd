import type { Tx } from '@sbm/server/database/tx.ts';
import { recordDelivery, writeReference } from '@sbm/server/texting/delivery.ts';
import { lockText } from '@sbm/server/texting/texts.ts';
import { keepAcceptedText, newCarrierId } from '../stand-ins/carrier.ts';
import type { SampleWeek } from './week.ts';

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
  await recordDelivery(tx, { id, status: reason ? 'failed' : 'delivered', reason }, text);
  if (reason) return id;
  const accepted = { id, from, to: text.phone, body: text.body, at: new Date(tx.now) };
  tx.afterCommit(() =>
    keepAcceptedText(tools.pool, { ...accepted, reference: writeReference(text) }),
  );
  return id;
}
