import type { Business } from '../business/business.ts';
import { foldText } from '../core/text.ts';
import { commonValues, fillTemplate, usesPlaceholder } from '../templates/placeholders.ts';
import { defineTemplate, writeText } from '../templates/template.ts';

// Narrow on purpose: "we send stop valves" must still get its opt-out line.
const WAYS_TO_SAY_STOP = [
  /\b(reply|text|txt|send)[\s:"“']+(with[\s"“']+)?stop["”']?( *($|[.,;!)])| +(to|2|if|any ?time|at any)\b)/im,
  /\bstop["”']? +(to|2) +(opt|unsub)/i,
  /(^|[.!?(] *)stop +(to|2) +(end|cancel|quit|stop)\b/im,
];

function saysHowToStop(text: string): boolean {
  return WAYS_TO_SAY_STOP.some((way) => way.test(text));
}

function namesBusiness(template: string, { name }: Business): boolean {
  return (
    usesPlaceholder(template, 'business_name') ||
    ` ${foldText(template)} `.includes(` ${foldText(name) || name} `)
  );
}

export const optOutLine = defineTemplate({
  name: 'optOutLine',
  title: 'Opt-out line',
  when: 'Ends every bulk text and slot offer that doesn’t already say how to opt out.',
  initial: 'Reply STOP to opt out.',
  whyNot: (typed) => (saysHowToStop(typed) ? null : 'Tell people to reply STOP.'),
});

/** A promotion as one person gets it: it names the business, and says how to opt out. */
export function writePromotion(
  business: Business,
  template: string,
  contactName: string,
  values: Record<string, string> = {},
): string {
  const text = fillTemplate(template, { ...commonValues(business, contactName), ...values });
  const named = namesBusiness(template, business) ? text : `${business.name}: ${text}`;
  return saysHowToStop(template)
    ? named
    : `${named}\n${writeText(business, optOutLine, contactName)}`;
}
