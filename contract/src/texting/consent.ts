import { z } from 'zod';
import { isTextable } from '../core/phone.ts';
import type { TextPurpose } from './text.ts';

export const consent = z.enum([
  'allowed',
  'opted_out_by_staff',
  'stopped',
  'stopped_then_wrote',
  'blocked',
]);

export type Consent = z.output<typeof consent>;

/** Why a text of this purpose may not go to this number, or null if it may. */
export function whyNotTextable(phone: string, state: Consent, purpose: TextPurpose): string | null {
  if (!isTextable(phone)) return 'This sender cannot receive texts.';
  if (state === 'allowed') return null;
  if (state === 'blocked') return 'This number is blocked.';
  if (purpose !== 'personal') return 'They opted out of texts.';
  return state === 'stopped'
    ? 'They opted out. You can text them again once they write to you.'
    : null;
}
