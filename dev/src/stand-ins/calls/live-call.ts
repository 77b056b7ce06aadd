// A call as the carrier sees it, shared with the page.
import type { CallStep } from '@sbm/server/texting/call-gateway.ts';

/** What can be done on a phone in each state. */
export const MOVES = {
  ringing: ['pick-up', 'own-voicemail', 'hang-up'],
  prompted: ['press-key', 'hang-up'],
  dialling: ['wait', 'hang-up'],
  talking: ['hang-up'],
  recording: ['leave-message', 'hang-up'],
  ended: [],
} as const;

export type LegState = keyof typeof MOVES;
export type Move = (typeof MOVES)[LegState][number];

/** One phone's part of a call. */
export interface Leg {
  phone: string;
  state: LegState;
  /** When it began to talk or record. */
  since?: string;
  heard: string[];
  /** The step that it is at, and those after it. */
  steps: CallStep[];
  reference?: string;
  /** Its voicemail picked up. */
  isMachine?: boolean;
}

export interface LiveCall {
  id: string;
  businessNumber: string;
  /** What the business is told of a caller. A call from the business has none. */
  callerId?: string;
  /** The first dials the others. */
  legs: [Leg, ...Leg[]];
  /** Counts its changes, so that a time-out set before the last one is ignored. */
  turn: number;
}

export function ringingLeg(phone: string, reference?: string): Leg {
  return { phone, reference, state: 'ringing', heard: [], steps: [] };
}

export function callFromBusiness(
  id: string,
  businessNumber: string,
  phone: string,
  reference: string,
): LiveCall {
  return { id, businessNumber, legs: [ringingLeg(phone, reference)], turn: 0 };
}

export function callToBusiness(
  id: string,
  businessNumber: string,
  phone: string,
  isWithheld = false,
): LiveCall {
  const callerId = isWithheld ? 'anonymous' : phone;
  return { id, businessNumber, callerId, legs: [ringingLeg(phone)], turn: 0 };
}
