import { firstName } from './first-name.ts';

const PLACEHOLDER = /\{\{?([^{}]*)\}\}?/g;

/** How other tools write theirs. Left alone, one would reach customers as it stands. */
const FOREIGN_PLACEHOLDER = /[[<%]([\w -]+)[\]>%]/g;

export interface Placeholder {
  /** As it is written between braces. */
  name: string;
  label: string;
  example: string;
}

/** Every template can use these. */
export const commonPlaceholders: Placeholder[] = [
  { name: 'first_name', label: 'First name', example: 'Maria' },
  { name: 'business_name', label: 'Business name', example: 'Your business' },
];

export const linkPlaceholder: Placeholder = {
  name: 'link',
  label: 'Link',
  example: 'https://example.com/c/…',
};

/** `{First Name}`, `{firstName}` and `{{first_name}}` all mean `{first_name}`. */
function isSameName(a: string, b: string): boolean {
  const key = (name: string): string => name.toLowerCase().replace(/[\s_-]/g, '');
  return key(a) === key(b);
}

export function usesPlaceholder(template: string, name: string): boolean {
  return [...template.matchAll(PLACEHOLDER)].some(([, used = '']) => isSameName(used, name));
}

/** Why the template cannot be filled from these placeholders, or null if it can. */
export function whyNotFillable(template: string, known: Placeholder[]): string | null {
  for (const [typed, used = ''] of template.matchAll(PLACEHOLDER)) {
    if (known.some(({ name }) => isSameName(used, name))) continue;
    const choices = known.map(({ name }) => `{${name}}`).join(', ');
    return `${typed} is not a placeholder. You can use ${choices}.`;
  }
  for (const [typed, used = ''] of template.matchAll(FOREIGN_PLACEHOLDER)) {
    const meant = known.find(({ name }) => isSameName(used, name));
    if (meant) return `Write {${meant.name}} in place of ${typed}.`;
  }
  const unclosed = /\{\w+|\w+\}/.exec(template.replace(PLACEHOLDER, ' '));
  return unclosed && `${unclosed[0]} is missing a brace.`;
}

/** In one pass, so that a value which looks like a placeholder stays text. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  const entries = Object.entries(values);
  return template.replace(
    PLACEHOLDER,
    (typed, used: string) => entries.find(([name]) => isSameName(used, name))?.[1] ?? typed,
  );
}

export function commonValues(
  business: { name: string },
  contactName: string,
): Record<string, string> {
  return { first_name: firstName(contactName), business_name: business.name };
}
