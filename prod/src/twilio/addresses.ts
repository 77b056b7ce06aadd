import type { TwilioSettings } from './client.ts';

export const CALLBACK_PATH = '/callbacks/twilio';

export type Callback =
  | 'text'
  | 'status'
  | 'incoming'
  | 'hung-up'
  | 'picked-up'
  | 'key-pressed'
  | 'dial-ended'
  | 'bridge-ended'
  | 'record-ended'
  | 'recorded';

/** By itself Twilio retries only a failed connection. It neither sends nor signs the fragment. */
const ASK_FOR_RETRIES = '#rc=3&rp=ct,rt,5xx';
const WORTH_RETRYING: Callback[] = ['text', 'status', 'recorded'];

export function callbackUrl(
  { publicUrl }: TwilioSettings,
  callback: Callback,
  reference?: string,
): string {
  const query = reference ? `?${new URLSearchParams({ reference }).toString()}` : '';
  const retries = WORTH_RETRYING.includes(callback) ? ASK_FOR_RETRIES : '';
  return `${publicUrl}${CALLBACK_PATH}/${callback}${query}${retries}`;
}
