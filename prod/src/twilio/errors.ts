import { CarrierRefusal, UNREGISTERED, type Failure } from '@sbm/server';
import { z } from 'zod';

const ASK_OPERATOR = 'Tell whoever runs this service for you.';
const ACCOUNT_REFUSED = `The carrier refused this service’s account. ${ASK_OPERATOR}`;
const NUMBER_LOST = `The carrier does not let your business number do this. ${ASK_OPERATOR}`;
const TRIAL = `The carrier’s trial account reaches only verified numbers. ${ASK_OPERATOR}`;
const REGION_OFF = `The carrier’s account does not reach this country. ${ASK_OPERATOR}`;
const BUSY = 'The carrier is busy. Try again in a moment.';
const NOT_A_NUMBER = 'This is not a working phone number.';
const NO_TEXTS = 'This number cannot receive texts. It may be a landline.';
const BAD_PICTURE = 'The carrier could not take the picture.';

/** By Twilio's error code. */
const REASONS: Record<number, string> = {
  11200: BAD_PICTURE,
  12300: BAD_PICTURE,
  20003: ACCOUNT_REFUSED,
  20005: ACCOUNT_REFUSED,
  21210: NUMBER_LOST,
  21211: NOT_A_NUMBER,
  21215: REGION_OFF,
  21216: 'The carrier does not allow calls to this number.',
  21217: NOT_A_NUMBER,
  21219: TRIAL,
  21408: REGION_OFF,
  21606: NUMBER_LOST,
  21608: TRIAL,
  21612: NO_TEXTS,
  21614: NO_TEXTS,
  21617: 'This text is too long for the carrier. Send it in two parts.',
  30001: BUSY,
  30002: ACCOUNT_REFUSED,
  30003: 'Their phone is off or out of reach. Try again later.',
  30004: 'Their phone or carrier blocks texts from this number.',
  30005: NOT_A_NUMBER,
  30006: NO_TEXTS,
  30007: 'Their carrier filtered this text as spam. Reword it, and leave out shortened links.',
  30008: 'Their carrier could not deliver it, and gave no reason. Try again later.',
  30019: 'This message is too large for their carrier.',
  30036: 'It could not be sent in time.',
};

const OPTED_OUT = 21610;
const QUEUE_FULL = 21611;
/** An unverified toll-free number, an unregistered local one, and one still being registered. */
const NOT_REGISTERED = [30032, 30034, 30035];
/** No connection was made, so Twilio has heard nothing. */
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];

const answeredError = z.object({ status: z.number(), code: z.number().optional() });
const networkError = z.object({ code: z.string() });

export function failureOf(code: number): Failure & { reason: string } {
  if (code === OPTED_OUT) {
    return { reason: 'They opted out. They can text START to opt back in.', cause: 'opted-out' };
  }
  if (NOT_REGISTERED.includes(code)) return UNREGISTERED;
  return { reason: REASONS[code] ?? `The carrier refused it (Twilio error ${code}).` };
}

/** For a `catch` that expects these of Twilio's error codes. */
export function unlessCode(...codes: number[]): (error: unknown) => undefined {
  return (error) => {
    if (!codes.includes(answeredError.safeParse(error).data?.code ?? 0)) throw error;
  };
}

export const unlessMissing = unlessCode(20404);

/** A refusal only where Twilio surely did nothing. */
export function sortError(error: unknown): Error {
  if (error instanceof CarrierRefusal) return error;
  const answer = answeredError.safeParse(error).data;
  if (!answer) {
    const code = networkError.safeParse(error).data?.code ?? 'unreadable answer';
    return NEVER_CONNECTED.includes(code)
      ? new CarrierRefusal('The carrier could not be reached.', 'passing')
      : new Error(`The request to Twilio failed (${code})`);
  }

  const { status, code = status } = answer;
  if (status === 429 || code === QUEUE_FULL) return new CarrierRefusal(BUSY, 'passing');
  if (status < 400 || status >= 500) return new Error(`Twilio answered with status ${status}`);
  const { reason, cause } = failureOf(code);
  return new CarrierRefusal(reason, cause === 'opted-out' ? cause : 'permanent');
}
