import {
  fromWallClock,
  textBody,
  whyNotFillable,
  type Placeholder,
  type TimeView,
} from '@sbm/contract';
import type { Draft } from './use-campaign-draft';
import type { CampaignInput } from './use-preview';

/** By the names that the server's refusals give these fields. */
export type Faults = Record<'tags' | 'template' | 'sendAt', string | null>;

function whyNotThen(sendAt: string | null, now: number): string | null {
  if (!sendAt) return 'Choose a date and a time.';
  return Date.parse(sendAt) <= now ? 'This time has passed.' : null;
}

export function checkDraft(
  { id, later, ...draft }: Draft,
  placeholders: Placeholder[],
  { timeZone, now }: TimeView,
): { input: CampaignInput; faults: Faults } {
  const { template, tags, pastCustomers, everyone } = draft;
  const sendAt = later && fromWallClock(later, timeZone);
  return {
    input: { ...draft, sendAt },
    faults: {
      tags: everyone || pastCustomers || tags.length > 0 ? null : 'Choose who should get it.',
      template:
        textBody.safeParse(template).error?.issues[0]?.message ??
        whyNotFillable(template, placeholders),
      sendAt: later && whyNotThen(sendAt, now),
    },
  };
}
