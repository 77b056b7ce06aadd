import { foldText } from '../core/text.ts';

/** What phones send when someone taps a reaction on one of our texts, which they quote. */
const REACTION =
  /^(?:(?:Liked|Loved|Disliked|Laughed at|Emphasi[sz]ed|Questioned|Reacted .{1,16} to|Removed .{1,24} from)\s(?:[“"][^]*[”"]|an? (?:image|attachment|movie))|[^\p{L}\p{N}]{1,24}to\s[“"][^]*[”"])$/u;

export function isReaction(body: string): boolean {
  return REACTION.test(body.replace(/\p{Cf}/gu, '').trim());
}

/** The text as one word, if it is one: without case, spaces or punctuation. */
export function asKeyword(body: string): string {
  return foldText(body).replace(/ /g, '');
}

const STOP_WORDS = ['stop', 'stopall', 'unsubscribe', 'cancel', 'end', 'quit', 'revoke', 'optout'];
const START_WORDS = ['start', 'unstop'];

const COURTESY =
  /\b(?:please|pls|plz|thanks|thank you|thx|ty|now|just|ok|okay|no|hi|hello|i said|already|sorry)\b/g;
// "Please cancel" is about a job, so the words with another meaning count only when alone.
const SURE_STOP = /^(?:stop(?:all|it)?|unsubscribe(?:me)?|opt(?:me)?out|removeme)+$/;

const TEXTS = '(?:text messages|texts?|txts?|messages?|msgs?|sms|spam|promotions|promos|offers)';
const TEXTING = '(?:texting|txting|messaging|contacting|spamming|bothering)';
const WHICH = '(?:(?:all|any|these|those|the|your|this|more|anymore|further|with) )*';
const PLAIN_REQUEST = new RegExp(
  `\\b(?:${[
    `(?:stop|quit) ${TEXTING}`,
    `(?:stop|quit) (?:sending (?:me |us )?)?${WHICH}${TEXTS}`,
    `no more ${TEXTS}`,
    `(?:dont|do not|never) (?:ever )?(?:text|txt|message|contact) (?:me|us|this number|my number|again|anymore)`,
    `(?:dont|do not|no longer) (?:send (?:me |us )?|(?:want|wish) (?:to (?:get|receive) )?)${WHICH}${TEXTS}`,
    `(?:remove|delete|take) (?:me|us|my number|this number) (?:off|from)(?: of)? (?:\\w+ ){0,2}(?:lists?|${TEXTS})`,
    `(?:remove|delete|lose) my number`,
    `(?:unsubscribe (?:me|us|from)|opt (?:me|us) out)`,
    `(?:want|like|wish) to (?:unsubscribe|opt out(?! of (?!${WHICH}${TEXTS})))`,
    `leave me alone`,
  ].join('|')})\\b`,
);
const TAKEN_BACK = /\b(?:dont|do not|not|never|didnt|why did you|why would you) $/;
/** "Don't text me before nine" asks for other hours, not for silence. */
const LIMITED =
  /^(?: me| us)? (?:before|after|until|till|during|while|when|if|at|on|so|about|today|tonight|tomorrow)\b/;

function asksToStop(folded: string): boolean {
  const request = PLAIN_REQUEST.exec(folded);
  if (!request) return false;
  const [before, after] = [
    folded.slice(0, request.index),
    folded.slice(request.index + request[0].length),
  ];
  return !TAKEN_BACK.test(before) && !LIMITED.test(after);
}

function isSureStop(sentence: string): boolean {
  return SURE_STOP.test(asKeyword(foldText(sentence).replace(COURTESY, '')));
}

/** Whether a customer's text asks us to stop texting them, or to start again. */
export function readConsentRequest(body: string): 'stop' | 'start' | null {
  const keyword = asKeyword(body);
  if (START_WORDS.includes(keyword)) return 'start';
  if (STOP_WORDS.includes(keyword)) return 'stop';
  if (isReaction(body)) return null;
  const sentences = body.split(/[.!?\n]+/).filter((sentence) => /\p{L}/u.test(sentence));
  // "Wrong number. STOP" ends with it; "Stop! That's the wrong house" does not.
  if (isSureStop(body) || isSureStop(sentences.at(-1) ?? '')) return 'stop';
  return sentences.map(foldText).some(asksToStop) ? 'stop' : null;
}
