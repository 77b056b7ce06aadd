import type { Business } from '../business/business.ts';
import { foldText } from '../core/text.ts';
import { commonValues, fillTemplate } from '../templates/placeholders.ts';
import { defineTemplate, writeText } from '../templates/template.ts';

const SAYS_HOW_TO_STOP =
  /\b(reply|text|txt|send)[\s:"“']+(with[\s"“']+)?stop\b|\bstop\W+(to|2)\s+(opt|unsub|end|cancel|quit|stop)/i;

export const optOutLine = defineTemplate({
  name: 'optOutLine',
  title: 'Opt-out line',
  when: 'Ends every bulk text and slot offer that doesn’t already say how to opt out.',
  initial: 'Reply STOP to opt out.',
  whyNot: (typed) => (SAYS_HOW_TO_STOP.test(typed) ? null : 'Tell people to reply STOP.'),
});

/** A promotion as one person gets it: it names the business, and says how to opt out. */
export function writePromotion(
  business: Business,
  template: string,
  contactName: string,
  values: Record<string, string> = {},
): string {
  const text = fillTemplate(template, { ...commonValues(business, contactName), ...values });
  const namesBusiness = ` ${foldText(text)} `.includes(` ${foldText(business.name)} `);
  const named = namesBusiness ? text : `${business.name}: ${text}`;
  return SAYS_HOW_TO_STOP.test(template)
    ? named
    : `${named}\n${writeText(business, optOutLine, contactName)}`;
}
