/** One side's text, or several in a row. The two sides take turns. */
export type Turn = string | string[];

type Thread =
  | 'urgent'
  | 'estimate'
  | 'paperwork'
  | 'turnedAway'
  | 'moved'
  | 'arriving'
  | 'answeredLead'
  | 'landline'
  | 'followUp'
  | 'question'
  | 'newLead'
  | 'newestLead';

/** The words of one line of work. `plots.ts` says who writes them, and when. */
export interface Trade {
  /** What the customer's phone suggests. */
  openers: string[];
  tags: Record<'regular' | 'referred' | 'billed' | 'flexible', string>;
  threads: Record<Thread, Turn[]>;
}
