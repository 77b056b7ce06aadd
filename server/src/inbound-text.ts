import {
  addTime,
  asKeyword,
  isBareStop,
  isReaction,
  isTextable,
  readConsentRequest,
  REMINDER_TOPIC,
  SECOND,
  type Conversation,
} from '@sbm/contract';
import { listeners, type Listener } from './alerts/raise.ts';
import { replyIfAway } from './calls/auto-replies.ts';
import { answersCampaign, countAnswer } from './campaigns/progress.ts';
import { prepared } from './database/prepared.ts';
import type { Tx } from './database/tx.ts';
import { alertOfLead, alertOfText } from './inbox/alerts.ts';
import { forgetIfDeletedSince } from './inbox/carrier-copies.ts';
import {
  addInboundMessage,
  markHandled,
  textsReceivedAfter,
  type InboundText,
} from './inbox/incoming.ts';
import { noteTextedConsent } from './inbox/notes.ts';
import { confirmJob, jobsNear, visitingToday, warnOfCancel, type NearbyJob } from './schedule/answers.ts';
import { lockSchedule } from './schedule/rows.ts';
import { claimSlot } from './slot-offers/claims.ts';
import { decideConsent, forgetUnlessOptedOut } from './texting/consent.ts';
import { isOnlyQuestion, lastSentTo, lastTextSentTo, type SentText } from './texting/sent-texts.ts';

const HAPPENINGS = { stop: 'stoppedAt', start: 'startedAt' } as const;

interface Background {
  lastText: SentText | null;
  jobs: NearbyJob[];
  team: Listener[];
}

const readBackground = prepared<{ phone: string; now: string }, Background>('read background of text', (db, param) =>
  db.selectNoFrom([
    lastSentTo(param('phone')).as('lastText'),
    jobsNear(param('phone'), param('now')).as('jobs'),
    listeners.as('team'),
  ]),
);

/** A STOP can arrive after a text that they wrote later, which lets personal replies through again. */
async function recordLaterText(tx: Tx, conversationId: string, stop: InboundText): Promise<void> {
  const later = await textsReceivedAfter(tx, conversationId, stop.at);
  const wrote = later.find(({ body }) => !readConsentRequest(body) && !isReaction(body));
  if (wrote) await decideConsent(tx, stop.from, 'wroteAt', wrote.createdAt);
}

async function receiveConsentRequest(
  tx: Tx,
  text: InboundText,
  request: 'stop' | 'start',
): Promise<void> {
  const changedTo = await decideConsent(tx, text.from, HAPPENINGS[request], text.at);
  const { conversation } = await addInboundMessage(tx, text, {
    mayBeLead: false,
    needsAnswer: false,
  });
  if (changedTo) await noteTextedConsent(tx, conversation.id, changedTo);
  if (request === 'start') return;
  await recordLaterText(tx, conversation.id, text);
  const lastText = await lastTextSentTo(tx, text.from);
  await countAnswer(tx, lastText, 'optedOut');
  if (conversation.consent === 'blocked') return;
  if (asKeyword(text.body) === 'cancel') await warnOfCancel(tx, conversation);
  // "Stop texting me and call" wants a person. A campaign counts its own opt-outs.
  if (!isBareStop(text.body) && !answersCampaign(tx, lastText))
    await alertOfText(tx, conversation, {});
}

/** Of a deleted contact's text, only what it means for their opt-out is kept. */
async function keepOnlyConsent(tx: Tx, { from, body, at }: InboundText): Promise<void> {
  const request = isTextable(from) && readConsentRequest(body);
  if (!request) return;
  await decideConsent(tx, from, HAPPENINGS[request], at);
  await forgetUnlessOptedOut(tx, [from]);
}

/** True if a lone YES answered a question of ours, and needs no other alert. */
async function receiveYes(tx: Tx, conversation: Conversation, asked: SentText): Promise<boolean> {
  const { topic, subjectId, withdrawn, expiresAt } = asked;
  const isOld = expiresAt !== null && expiresAt <= tx.now;
  if (!subjectId || isOld || !(await isOnlyQuestion(tx, conversation.contactPhone, asked))) {
    return false;
  }
  if (topic === REMINDER_TOPIC) {
    if (withdrawn) return false;
    await confirmJob(tx, subjectId);
  } else {
    const outcome = await claimSlot(tx, subjectId, conversation.contactId);
    if (outcome !== 'booked') return outcome === 'too-late';
  }
  await markHandled(tx, conversation);
  return true;
}

/** Decides, in order, what a customer's text means. */
export async function receiveText(tx: Tx, text: InboundText): Promise<void> {
  if (text.at < tx.now && (await forgetIfDeletedSince(tx, text))) return keepOnlyConsent(tx, text);

  const keyword = text.files?.length ? '' : asKeyword(text.body);
  // These may change a job, and the schedule's lock comes before the conversation's.
  if (keyword === 'yes' || keyword === 'cancel') await lockSchedule(tx);

  const isFromPerson = isTextable(text.from);
  const request = isFromPerson && readConsentRequest(text.body);
  if (request) return receiveConsentRequest(tx, text, request);

  const isOnlyReaction = isReaction(text.body);
  const needsAnswer = isFromPerson && !isOnlyReaction;
  const [{ conversation, isNewLead }, [background]] = await Promise.all([
    addInboundMessage(tx, text, { mayBeLead: isFromPerson, needsAnswer }),
    readBackground(tx, { phone: text.from, now: tx.now }),
  ]);
  const { lastText, jobs, team } = background as Background;
  if (conversation.consent === 'blocked' || (isOnlyReaction && !isNewLead)) return;
  if (conversation.consent === 'stopped') await decideConsent(tx, text.from, 'wroteAt', text.at);
  // A YES that reaches us late may be older than our last question. Carriers count whole seconds.
  const isAnswer = keyword === 'yes' && lastText && lastText.sentAt < addTime(text.at, SECOND);
  const isHandled = isAnswer && (await receiveYes(tx, conversation, lastText));
  // After the claim, because texts are locked before their campaign.
  await countAnswer(tx, lastText, 'replied');
  if (isHandled) return;
  await (isNewLead
    ? alertOfLead(tx, conversation, team)
    : alertOfText(tx, conversation, { alsoIds: visitingToday(tx, jobs), among: team }));
  if (needsAnswer) await replyIfAway(tx, conversation, text.at);
}
