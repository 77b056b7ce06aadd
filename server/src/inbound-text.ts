import { isReaction, isTextable, readConsentRequest } from '@sbm/contract';
import { countAnswer } from './campaigns/progress.ts';
import type { Tx } from './database/tx.ts';
import { alertOfLead, alertOfText } from './inbox/alerts.ts';
import { addInboundMessage, type InboundText } from './inbox/incoming.ts';
import { noteTextedConsent } from './inbox/notes.ts';
import { decideConsent } from './texting/consent.ts';
import { lastTextSentTo } from './texting/sent-texts.ts';

async function receiveConsentRequest(
  tx: Tx,
  text: InboundText,
  request: 'stop' | 'start',
): Promise<void> {
  const happening = request === 'stop' ? 'stoppedAt' : 'startedAt';
  const changedTo = await decideConsent(tx, text.from, happening, text.at);
  const { conversation } = await addInboundMessage(tx, text, false);
  if (changedTo) await noteTextedConsent(tx, conversation.id, changedTo);
  if (request === 'stop') await countAnswer(tx, await lastTextSentTo(tx, text.from), 'optedOut');
}

/** Decides, in order, what a customer's text means. */
export async function receiveText(tx: Tx, text: InboundText): Promise<void> {
  const isFromPerson = isTextable(text.from);
  const request = isFromPerson && readConsentRequest(text.body);
  if (request) return receiveConsentRequest(tx, text, request);

  const [{ conversation, isNewLead }, lastText] = await Promise.all([
    addInboundMessage(tx, text, isFromPerson),
    lastTextSentTo(tx, text.from),
  ]);
  if (isReaction(text.body) && !isNewLead) return;
  if (conversation.consent === 'stopped') await decideConsent(tx, text.from, 'wroteAt', text.at);
  await countAnswer(tx, lastText, 'replied');
  await (isNewLead ? alertOfLead(tx, conversation) : alertOfText(tx, conversation));
}
