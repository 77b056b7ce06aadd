import {
  formatCount,
  groupBy,
  MAX_RECIPIENTS,
  MAX_TEXT_LENGTH,
  nameOrNumber,
  whyNotFillable,
  whyNotTextable,
  writePromotion,
  commonPlaceholders,
  type CampaignDraft,
  type CampaignPreview,
  type Placeholder,
} from '@sbm/contract';
import { sql } from 'kysely';
import { hasAnyTag } from '../contacts/search.ts';
import { invalid, Refusal } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import type { TextTerms } from '../texting/texts.ts';

export interface Candidate {
  contactId: string;
  name: string;
  phone: string;
  /** Why they will not get it. */
  leftOut: string | null;
}

/** Who would get a campaign, and what. Each kind of campaign makes its own. */
export interface CampaignPlan {
  /** In the order of sending. */
  candidates: Candidate[];
  template: string;
  placeholders: Placeholder[];
  valuesFor?: (contactId: string) => Record<string, string>;
  terms?: Pick<TextTerms, 'expiresAt' | 'asks'>;
}

export function describeAudience({ tags, pastCustomers, everyone }: CampaignDraft): string {
  return everyone ? 'Everyone' : [...(pastCustomers ? ['Past customers'] : []), ...tags].join(', ');
}

export async function findCandidates(tx: Tx, draft: CampaignDraft): Promise<Candidate[]> {
  const { tags, pastCustomers, everyone } = draft;
  if (!describeAudience(draft)) throw invalid('Choose who should get it.', 'tags');
  const people = await tx.db
    .selectFrom('contacts')
    .select(['id as contactId', 'name', 'phone', 'consent'])
    .where(sql<boolean>`${everyone} or (${pastCustomers} and is_customer) or ${hasAnyTag(tags)}`)
    .orderBy('sortName')
    .execute();
  return people.map(({ consent, ...person }) => ({
    ...person,
    leftOut: whyNotTextable(person.phone, consent, 'promotion'),
  }));
}

export async function planBulkText(tx: Tx, draft: CampaignDraft): Promise<CampaignPlan> {
  const candidates = await findCandidates(tx, draft);
  return { candidates, template: draft.template, placeholders: commonPlaceholders };
}

export type Recipient = Omit<Candidate, 'leftOut'> & { body: string };

/** Every text as it will go. Whatever would break a rule is refused here, before anything is sent. */
export function writeTexts(tx: Tx, plan: CampaignPlan): Recipient[] {
  const fault = whyNotFillable(plan.template, plan.placeholders);
  if (fault) throw invalid(fault, 'template');

  const people = plan.candidates.filter(({ leftOut }) => !leftOut);
  if (people.length > MAX_RECIPIENTS) {
    const message = `This would go to ${formatCount(people.length, 'person', 'people')}, and a campaign can have at most ${MAX_RECIPIENTS}. Narrow it down with tags.`;
    throw new Refusal(400, 'too_many_recipients', message, { field: 'tags' });
  }

  return people.map(({ contactId, name, phone }) => {
    const body = writePromotion(tx.business, plan.template, name, plan.valuesFor?.(contactId));
    if (body.length <= MAX_TEXT_LENGTH) return { contactId, name, phone, body };
    throw invalid(
      `For ${nameOrNumber(name, phone)} the text would be ${formatCount(body.length, 'character')}, and a text can be at most 1,600.`,
      'template',
    );
  });
}

export function listLeftOut({ candidates }: CampaignPlan): CampaignPreview['leftOut'] {
  return [...groupBy(candidates, ({ leftOut }) => leftOut)].flatMap(([reason, all]) => {
    const people = all.slice(0, 100).map(({ leftOut, ...person }) => person);
    return reason ? { reason, count: all.length, people } : [];
  });
}

export function whyEmpty(draft: CampaignDraft, plan: CampaignPlan): string {
  const reasons = listLeftOut(plan).map(
    ({ reason, count }) => `${formatCount(count, 'person', 'people')}: ${reason}`,
  );
  if (reasons.length > 0) return `Everyone you chose is left out. ${reasons.join(' ')}`;
  if (draft.everyone) return 'You have no contacts yet.';
  return draft.tags.length > 0
    ? `No contact has the tag ${draft.tags.join(' or ')}.`
    : 'You have no past customers yet. A contact becomes one with a completed job or a payment.';
}
