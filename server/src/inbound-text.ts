import { isTextable } from '@sbm/contract';
import type { Tx } from './database/tx.ts';
import { alertOfLead, alertOfText } from './inbox/alerts.ts';
import { addInboundMessage, type InboundText } from './inbox/incoming.ts';

/** Decides, in order, what a customer's text means. */
export async function receiveText(tx: Tx, text: InboundText): Promise<void> {
  const { conversation, isNewLead } = await addInboundMessage(tx, text, isTextable(text.from));
  await (isNewLead ? alertOfLead(tx, conversation) : alertOfText(tx, conversation));
}
