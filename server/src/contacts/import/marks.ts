// A source's tags, and what it says about a person's standing.
import { oneLine, valuesOf, yesOrNo, type Fact } from './facts.ts';
import { BLOCKED, TEXTED_STOP } from './own-layout.ts';

export const OPT_OUTS = ['staffAt', 'stoppedAt', 'blockedAt'] as const;

export type OptOut = (typeof OPT_OUTS)[number];

export interface Mark {
  tag?: string;
  optOut?: OptOut;
  isCustomer?: boolean;
}

const ARCHIVED: Mark = { tag: 'Archived' };
const INACTIVE: Mark = { tag: 'Inactive' };
const OPTED_OUT: Mark = { optOut: 'staffAt' };
const DO_NOT_SERVICE: Mark = { ...OPTED_OUT, tag: 'Do not service' };
const NOTIFICATIONS_OFF: Mark = { ...OPTED_OUT, tag: 'Notifications off' };
const CUSTOMER: Mark = { isCustomer: true };

const STATUSES: [RegExp, Mark][] = [
  [/^(archived?|archivado)$/, ARCHIVED],
  [/^(inactive|inactivo|inactif)$/, INACTIVE],
  [/^((do ?not|dont) ?(service|serve|book)|banned|blacklisted)$/, DO_NOT_SERVICE],
  [/^notifications off$/, NOTIFICATIONS_OFF],
  [/^((do ?not|dont|no) ?(texts?|sms|contact)|dnc|opt(ed)? ?out|unsubscribed|stop)$/, OPTED_OUT],
  [/^(customer|cliente?)$/, CUSTOMER],
];

function statusMark(value: string): Mark | undefined {
  const words = value
    .toLowerCase()
    .replace(/['’.!]/g, '')
    .replace(/[\s_-]+/g, ' ');
  return STATUSES.find(([pattern]) => pattern.test(words))?.[1];
}

function markOf({ meaning, value }: Fact): Mark | undefined {
  switch (meaning) {
    case 'isCustomer':
      return yesOrNo(value) ? CUSTOMER : statusMark(value);
    case 'archived':
      return yesOrNo(value) ? ARCHIVED : statusMark(value);
    case 'doNotService':
      return yesOrNo(value) ? DO_NOT_SERVICE : statusMark(value);
    case 'textsAllowed':
      return yesOrNo(value) === false ? NOTIFICATIONS_OFF : statusMark(value);
    case 'status':
      return statusMark(value) ?? (yesOrNo(value) === false ? INACTIVE : undefined);
    case 'optedOut':
      if (value === TEXTED_STOP) return { optOut: 'stoppedAt' };
      if (value === BLOCKED) return { optOut: 'blockedAt' };
      // Whatever is not a no counts here, such as the date on which they asked.
      return yesOrNo(value) === false || /^(subscribed|opt(ed)?.?in|not\b.*|unknown)$/i.test(value)
        ? statusMark(value)
        : OPTED_OUT;
    default:
      return undefined;
  }
}

const REQUEST = /\b(do not|don['’]?t) (text|contact|service)(?= *([.,;!)]|$))/im;

/** A flat "Do not text" in the notes. "Do not text before 9" is none. */
export function requestsIn(notes: string[]): string[] {
  return notes.flatMap((note) => REQUEST.exec(note)?.[0] ?? []);
}

/** An owner's own tag, such as "Do not text", opts out too. */
export function marksIn(facts: Fact[], tags: string[]): Mark[] {
  const marks = facts.map(markOf).filter((mark) => mark !== undefined);
  return tags.some((tag) => statusMark(tag)?.optOut) ? [...marks, OPTED_OUT] : marks;
}

export function splitTags(list: string): string[] {
  return list
    .split(/[,;|\n]/)
    .map(oneLine)
    .filter(Boolean);
}

const BUILT_IN_GROUP = /^(\* .*|my ?contacts|starred( in android)?)$/i;

export function tagsIn(facts: Fact[]): string[] {
  return valuesOf(facts, 'tags')
    .flatMap((list) => splitTags(list.replaceAll(':::', ',').replace(/"([^"]*)"/g, '$1')))
    .filter((tag) => !BUILT_IN_GROUP.test(tag));
}
