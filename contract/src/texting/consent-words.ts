import { foldText } from '../core/text.ts';

/** What phones send when someone taps a reaction on one of our texts, which they quote. */
const REACTION =
  /^(?:(?:Liked|Loved|Disliked|Laughed at|Emphasi[sz]ed|Questioned|Reacted .{1,16} to|Removed .{1,24} from)\s(?:[“"][^]*[”"]|an? (?:image|attachment|movie))|[^\p{L}\p{N}]{1,24}to\s[“"][^]*[”"])$/u;

const STOP_WORDS = ['stop', 'stopall', 'unsubscribe', 'cancel', 'end', 'quit', 'revoke', 'optout'];
const START_WORDS = ['start', 'unstop'];

const PADDING =
  /\b(?:please|pls|plz|thanks|thank you|thx|ty|now|just|ok|okay|no|hi|hello|i said|already|sorry|(?:you have the )?wrong (?:number|person)|(?:im |i am )?not interested)\b/g;
// "Please cancel" is about a job, so that word counts only when it stands alone.
const SURE_STOP =
  /^(?:stop(?:all|it|sending|te?xt(?:me)?)?|unsubscribe(?:me)?|opt(?:me)?out|removeme|quit|revoke|end)+$/;

const TEXTS = '(?:text messages|texts|txts|messages|msgs|sms|spam|ads|promotions|promos|offers)';
const TEXTING = '(?:texting|txting|(?:text )?messaging|contacting|spamming|bothering)';
const TEXT = '(?:call (?:me )?or )?(?:text|txt|message|contact)(?: or call)?';
const WHICH = '(?:(?:all|any|these|those|the|your|this|more|anymore|further|with|marketing) )*';
const MY_NUMBER = '(?:this|my) (?:phone number|number|phone|cell)';
const ME = `(?:me|us|${MY_NUMBER})`;
const PLAIN_REQUESTS = new RegExp(
  `\\b(?:${[
    `(?:stop|quit) (?:calling (?:me )?(?:and|or) )?${TEXTING}`,
    `(?:stop|quit) (?:sending (?:me |us )?)?${WHICH}${TEXTS}`,
    `stop sending (?:me |us )?(?:these|this|stuff)$`,
    `no more (?:${TEXTS}|texting)`,
    // "You never text me" complains of too few.
    `(?<!(?:you|u|they|guys|yall) )(?:dont|do not|never) (?:ever )?${TEXT}(?: (?:${ME}|again|anymore)|(?<=^(?:please )?do\\w* (?:not )?\\w+)$)`,
    `not ${TEXT} ${ME} (?:again|anymore|any more)`,
    `(?:dont|do not|no longer) (?:send (?:me |us )?|(?:want|wish) (?:to (?:get|receive) )?)${WHICH}${TEXTS}`,
    `(?:dont|do not|no longer) (?:want|wish) to be (?:texted|contacted|messaged)`,
    `(?:remove|delete|take) ${ME} (?:off|from)(?: of)? (?:(?!wait|cancel)\\w+ ){0,2}(?:lists?|${TEXTS})`,
    `(?:remove|delete|lose) ${MY_NUMBER}`,
    `(?:unsubscribe (?:${ME}|from)|opt (?:me|us) out(?! of (?!${WHICH}${TEXTS})))`,
    `(?:want|like|wish) to (?:unsubscribe|opt out(?! of (?!${WHICH}${TEXTS})))`,
    `(?:revoke|withdraw) (?:my )?consent`,
    `leave me alone`,
  ].join('|')})\\b`,
  'g',
);
const TAKEN_BACK = /\b(?:dont|not|never|didnt|did you|why would you|ill|i will) $/;
/** "Don't text me before nine" asks for other hours, and "don't text me the bill" for one text less. */
const LIMITED = new RegExp(
  `^(?: me| us)? (?!(?:(?:at|on) )?${MY_NUMBER}|at all|(?:about )?${WHICH}${TEXTS})` +
    '(?:before|after|until|till|during|while|when|if|at|on|so|about|today|tonight|tomorrow|the|my|him|her)\\b',
);

function asksToStop(sentence: string): boolean {
  // `matchAll` compiles its own copy of the pattern, which most texts can be spared.
  if (sentence.search(PLAIN_REQUESTS) < 0) return false;
  return [...sentence.matchAll(PLAIN_REQUESTS)].some(
    ({ 0: request, index }) =>
      !TAKEN_BACK.test(sentence.slice(0, index)) &&
      !LIMITED.test(sentence.slice(index + request.length)),
  );
}

function isSureStop(sentence: string): boolean {
  return SURE_STOP.test(sentence.replace(PADDING, '').replace(/ /g, ''));
}

function holdsStop(body: string): boolean {
  const sentences = body
    .split(/[.!?\n]+/)
    .filter((sentence) => /\p{L}/u.test(sentence))
    .map(foldText);
  // "Wrong number. STOP" ends with it; "Stop! That's the wrong house" does not.
  return isSureStop(sentences.at(-1) ?? '') || sentences.some(asksToStop);
}

export interface TextMeaning {
  /** The text as one word, if it is one: without case, spaces or punctuation. */
  keyword: string;
  isReaction: boolean;
  /** It asks us to stop texting them, or to start again. */
  request: 'stop' | 'start' | null;
  /** An opt-out that says nothing else. */
  isBareStop: boolean;
}

/** What a customer's text says by its words alone. */
export function readMeaning(body: string): TextMeaning {
  const folded = foldText(body);
  const keyword = folded.replace(/ /g, '');
  const isReaction = REACTION.test(body.replace(/\p{Cf}/gu, '').trim());
  const isBareStop = STOP_WORDS.includes(keyword) || isSureStop(folded);
  const isStop = isBareStop || (!isReaction && holdsStop(body));
  const request = START_WORDS.includes(keyword) ? 'start' : isStop ? 'stop' : null;
  return { keyword, isReaction, request, isBareStop };
}
