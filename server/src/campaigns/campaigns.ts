import { randomUUID } from 'node:crypto';
import {
  addTime,
  CAMPAIGN_TOPIC,
  formatCount,
  openPeriod,
  readSetting,
  SECOND,
  textingHours,
  writePromotion,
  type Campaign,
  type CampaignDraft,
  type CampaignPreview,
  type CheckedInput,
  type RouteOutput,
} from '@sbm/contract';
import { invalid, Refusal } from '../core/refusal.ts';
import { Signal, type Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { conversationsWith } from '../inbox/conversations.ts';
import { textInThreads } from '../inbox/outgoing.ts';
import { checkSendAt } from '../texting/texts.ts';
import { isAbout, withdrawTexts } from '../texting/waiting-texts.ts';
import { describeAudience, listLeftOut, whyEmpty, writeTexts, type CampaignPlan } from './plan.ts';
import { costlyCharacters, segmentCounter } from './segments.ts';
import { campaigns } from './tables.ts';

export const campaignStopped = new Signal<Campaign>();

export function previewCampaign(tx: Tx, draft: CampaignDraft, plan: CampaignPlan): CampaignPreview {
  const recipients = writeTexts(tx, plan);
  const countSegments = segmentCounter();
  const wanted = checkSendAt(tx, draft.sendAt) ?? tx.now;
  const hours = readSetting(tx.business, textingHours);
  const { opens, closes } = openPeriod(hours, tx.business.timeZone, wanted);
  const opensAt = opens > wanted ? opens : null;
  const endsAt = addTime(opensAt ?? wanted, recipients.length * SECOND);
  return {
    count: recipients.length,
    recipients: recipients.map((text) => ({ ...text, segments: countSegments(text.body) })),
    leftOut: listLeftOut(plan),
    costlyCharacters: costlyCharacters(writePromotion(tx.business, plan.template, '')),
    whyEmpty: recipients.length === 0 ? whyEmpty(draft, plan) : null,
    opensAt,
    pausesAt: !draft.outsideHours && endsAt > closes ? closes : null,
  };
}

export async function startCampaign(
  tx: Tx,
  actor: Actor,
  { id = randomUUID(), expectedCount = Infinity, ...draft }: CheckedInput<'createCampaign'>,
  plan: CampaignPlan,
): Promise<RouteOutput<'createCampaign'>> {
  const recipients = writeTexts(tx, plan);
  if (recipients.length > expectedCount) {
    const message = `This would now go to ${formatCount(recipients.length, 'person', 'people')}. Check the preview, and send again.`;
    throw new Refusal(409, 'audience_changed', message);
  }

  const recipientIds = recipients.map(({ contactId }) => contactId);
  const threads = await conversationsWith(tx, recipientIds);
  const outgoing = recipients.flatMap(({ contactId, body }) => {
    const conversation = threads.get(contactId);
    return conversation ? { id: randomUUID(), conversation, body } : [];
  });
  if (outgoing.length === 0) throw invalid(whyEmpty(draft, plan), 'tags');
  const terms = {
    purpose: 'promotion',
    about: { topic: CAMPAIGN_TOPIC, subjectId: id },
    notBefore: checkSendAt(tx, draft.sendAt),
    anyHour: draft.outsideHours,
    ...plan.terms,
  } as const;
  const [first] = await textInThreads(tx, outgoing, terms, actor);

  const campaign = await campaigns.insert(tx, {
    id,
    kind: draft.kind,
    template: draft.template,
    audience: describeAudience(draft),
    recipientCount: outgoing.length,
    queuedCount: outgoing.length,
    sendAt: terms.notBefore,
    waitsUntil: first?.sendAt,
    createdByName: actor.name,
    createdAt: tx.now,
  });
  const rows = outgoing.map(({ id: textId, conversation: { contactId } }, place) => ({
    campaignId: id,
    textId,
    contactId,
    place,
    sendAt: first?.sendAt,
  }));
  await tx.db.insertInto('recipients').values(rows).execute();
  return { ...campaign, recipientIds };
}

export function withdrawCampaign(tx: Tx, campaignId: string, reason: string): Promise<void> {
  return withdrawTexts(tx, isAbout([campaignId], CAMPAIGN_TOPIC), reason);
}

export async function stopCampaign(
  tx: Tx,
  _actor: Actor,
  { campaignId }: CheckedInput<'stopCampaign'>,
): Promise<Campaign> {
  const campaign = await campaigns.get(tx, campaignId);
  await tx.announce(campaignStopped, campaign);
  if (campaign.status === 'done') return campaign;
  await withdrawCampaign(tx, campaignId, 'The campaign was stopped.');
  return campaigns.update(tx, campaignId, { stoppedAt: campaign.stoppedAt ?? tx.now });
}
