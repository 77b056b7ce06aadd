import type { z } from 'zod';
import type { Business } from '../business/business.ts';
import type { Setting } from '../business/settings.ts';
import * as field from '../core/fields.ts';
import {
  commonPlaceholders,
  commonValues,
  fillTemplate,
  usesPlaceholder,
  whyNotFillable,
  type Placeholder,
} from './placeholders.ts';

/** Leaves room in one text for what the placeholders bring. */
const MAX_TEMPLATE_LENGTH = 600;

/** The wording of a text that the product writes. Owners change it like any setting. */
export interface Template<Name extends string = string> extends Setting<Name, string> {
  title: string;
  /** Tells an owner when it is sent. */
  when: string;
  placeholders: Placeholder[];
  /** A clinic's default, which says nothing of why someone comes. */
  initialForHealthcare?: string;
}

/** Adds a check whose message names what it found. */
export function unless(text: z.ZodString, whyNot: (typed: string) => string | null): z.ZodString {
  return text.superRefine((typed, context) => {
    const message = context.issues.length === 0 && whyNot(typed);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

export function defineTemplate<const Name extends string>({
  placeholders: own = [],
  needs = [],
  whyNot,
  ...template
}: Omit<Template<Name>, 'shape' | 'placeholders'> & {
  placeholders?: Placeholder[];
  /** The placeholders without which the text would make no sense. */
  needs?: string[];
  whyNot?: (typed: string) => string | null;
}): Template<Name> {
  const placeholders = [...commonPlaceholders, ...own];
  const text = field.requiredText('A template', MAX_TEMPLATE_LENGTH, 'Write the text first.');
  const shape = unless(text, (typed) => {
    const missing = needs.find((name) => !usesPlaceholder(typed, name));
    if (missing) return `Keep {${missing}} in this text.`;
    if (/\b(reply|text|send|or)\W+(with\W+)?cancel\W+to\b|\breply\W+cancel\b/i.test(typed)) {
      return 'Don’t ask people to reply CANCEL: carriers take it as an opt-out from all your texts.';
    }
    return whyNotFillable(typed, placeholders) ?? whyNot?.(typed) ?? null;
  });
  return { ...template, placeholders, shape };
}

export function defaultWording(business: Business, template: Template): string {
  return (business.industry === 'healthcare' && template.initialForHealthcare) || template.initial;
}

export function wordingOf(business: Business, template: Template): string {
  return (
    (business.settings[template.name] as string | undefined) ?? defaultWording(business, template)
  );
}

export function isReworded(business: Business, template: Template): boolean {
  return wordingOf(business, template) !== defaultWording(business, template);
}

/** The text as an invented customer would get it. */
export function writeExample(
  business: Business,
  template: Template,
  wording = wordingOf(business, template),
): string {
  const examples = template.placeholders.map(({ name, example }) => [name, example] as const);
  return fillTemplate(wording, { ...Object.fromEntries(examples), business_name: business.name });
}

/** The text as this contact will get it. */
export function writeText(
  business: Business,
  template: Template,
  contactName: string,
  values: Record<string, string> = {},
): string {
  return fillTemplate(wordingOf(business, template), {
    ...commonValues(business, contactName),
    ...values,
  });
}
