import * as z from 'zod';
import { isTextable, WITHHELD } from '../core/phone.ts';
import type { TextPurpose } from './text.ts';

export const consent = z.enum([
  'allowed',
  'opted_out_by_staff',
  'stopped',
  'stopped_then_wrote',
  'blocked',
]);

export type Consent = z.output<typeof consent>;

/** What the team is told about a number that is not free to text. */
export const consentWording: Record<
  Exclude<Consent, 'allowed'>,
  { label: string; meaning: string }
> = {
  opted_out_by_staff: {
    label: 'Opted out',
    meaning: 'Your team opted them out of bulk and automatic texts. Your own replies still go.',
  },
  stopped: {
    label: 'Opted out',
    meaning:
      'They asked not to be texted. You can reply once they write to you, and only their START lifts the opt-out.',
  },
  stopped_then_wrote: {
    label: 'Opted out',
    meaning:
      'They opted out, then wrote again. Your own replies go, but nothing bulk or automatic until they text START.',
  },
  blocked: { label: 'Blocked', meaning: 'This number is blocked.' },
};

/** Staff set and lift their own opt-out, and no other. */
export function staffCanChange(state: Consent): state is 'allowed' | 'opted_out_by_staff' {
  return state === 'allowed' || state === 'opted_out_by_staff';
}

export function afterStaffChoice(state: Consent, optedOut: boolean | undefined): Consent {
  if (optedOut === undefined || !staffCanChange(state)) return state;
  return optedOut ? 'opted_out_by_staff' : 'allowed';
}

/** Why a text of this purpose may not go to this number, or null if it may. */
export function whyNotTextable(phone: string, state: Consent, purpose: TextPurpose): string | null {
  if (phone === WITHHELD) return 'These callers hid their number, so you can’t text or call back.';
  if (!isTextable(phone)) return 'This sender cannot receive texts.';
  if (state === 'allowed') return null;
  if (state === 'blocked') return consentWording.blocked.meaning;
  if (purpose !== 'personal') return 'They opted out of texts.';
  return state === 'stopped'
    ? 'They opted out. You can text them again once they write to you.'
    : null;
}
