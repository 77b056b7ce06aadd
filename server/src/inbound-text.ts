import {
  addTime,
  isTextable,
  readMeaning,
  REMINDER_TOPIC,
  SECOND,
  type Conversation,
  type TextMeaning,
} from '@sbm/contract';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { listeners, type Listener } from './alerts/raise.ts';
import { replyIfAway } from './calls/auto-replies.ts';
import { answersCampaign, countAnswer } from './campaigns/progress.ts';
import type { Tx } from './database/tx.ts';
import { alertOfLead, alertOfText } from './inbox/alerts.ts';
import { forgetIfDeletedSince } from './inbox/carrier-copies.ts';
import {
  inboundAdder,
  markHandled,
  textsReceivedAfter,
  type InboundText,
} from './inbox/incoming.ts';
import { noteTextedConsent } from './inbox/notes.ts';
import {
  confirmJob,
  jobsNear,
  visitingToday,
  warnOfCancel,
  type NearbyJob,
} from './schedule/answers.ts';
import { lockSchedule } from './schedule/rows.ts';
import { claimSlot } from './slot-offers/claims.ts';
import { decideConsent, forgetUnlessOptedOut } from './texting/consent.ts';
import { isOnlyQuestion, lastSentTo, type SentText } from './texting/sent-texts.ts';

const HAPPENINGS = { stop: 'stoppedAt', start: 'startedAt' } as const;

interface Background {
  lastText: SentText | null;
  jobs: NearbyJob[];
  team: Listener[];
}

const addText = inboundAdder<Background>((phone, now) =>
  jsonBuildObject({ lastText: lastSentTo(phone), jobs: jobsNear(phone, now), team: listeners }),
);

/** A STOP can arrive after a text that they wrote later, which lets personal replies through again. */
async function recordLaterText(tx: Tx, conversationId: string, stop: InboundText): Promise<void> {
  const later = await textsReceivedAfter(tx, conversationId, stop.at);
  const wrote = later.find(({ body }) => {
    const { request, isReaction } = readMeaning(body);
    return !request && !isReaction;
  });
  if (wrote) await decideConsent(tx, stop.from, 'wroteAt', wrote.createdAt);
}

async function receiveConsentRequest(
  tx: Tx,
  text: InboundText,
  { request, keyword, isBareStop }: TextMeaning & { request: 'stop' | 'start' },
): Promise<void> {
  const changedTo = await decideConsent(tx, text.from, HAPPENINGS[request], text.at);
  const { conversation, background } = await addText(tx, text, {
    mayBeLead: false,
    needsAnswer: false,
  });
  if (changedTo) await noteTextedConsent(tx, conversation.id, changedTo);
  if (request === 'start') return;
  await recordLaterText(tx, conversation.id, text);
  const { lastText, team } = background;
  await countAnswer(tx, lastText, 'optedOut');
  if (conversation.consent === 'blocked') return;
  if (keyword === 'cancel') await warnOfCancel(tx, conversation);
  // "Stop texting me and call" wants a person. A campaign counts its own opt-outs.
  if (!isBareStop && !answersCampaign(tx, lastText))
    await alertOfText(tx, conversation, { among: team });
}

/** Of a deleted contact's text, only what it means for their opt-out is kept. */
async function keepOnlyConsent(tx: Tx, { from, body, at }: InboundText): Promise<void> {
  const request = isTextable(from) && readMeaning(body).request;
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

  const meaning = readMeaning(text.body);
  const keyword = text.files?.length ? '' : meaning.keyword;
  // These may change a job, and the schedule's lock comes before the conversation's.
  if (keyword === 'yes' || keyword === 'cancel') await lockSchedule(tx);

  const isFromPerson = isTextable(text.from);
  const request = isFromPerson && meaning.request;
  if (request) return receiveConsentRequest(tx, text, { ...meaning, request });

  const needsAnswer = isFromPerson && !meaning.isReaction;
  const arrival = await addText(tx, text, { mayBeLead: isFromPerson, needsAnswer });
  const { conversation, isNewLead } = arrival;
  const { lastText, jobs, team } = arrival.background;
  if (conversation.consent === 'blocked' || (meaning.isReaction && !isNewLead)) return;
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
