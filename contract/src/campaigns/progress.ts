import { formatCount } from '../core/text.ts';
import type { Campaign } from './campaign.ts';

/** `scheduled` waits for the time that was chosen, and `waiting` for texting hours. */
export type CampaignStage = 'scheduled' | 'waiting' | 'sending' | 'stopped' | 'done';

export function campaignStage(campaign: Campaign, now: number): CampaignStage {
  const { status, stoppedAt, waitsUntil, sendAt } = campaign;
  if (stoppedAt) return 'stopped';
  if (status === 'done') return 'done';
  if (!waitsUntil || Date.parse(waitsUntil) <= now) return 'sending';
  return waitsUntil === sendAt ? 'scheduled' : 'waiting';
}

/** A number sends one text a second, and an earlier campaign's go first. */
export function textsAhead(campaign: Campaign, others: Campaign[], now: number): number {
  return others
    .filter((other) => other.createdAt < campaign.createdAt)
    .filter((other) => campaignStage(other, now) === 'sending')
    .reduce((sum, other) => sum + other.queuedCount, 0);
}

/** How long so many texts take: `under a minute`, `about 8 minutes`. */
export function formatSendingTime(texts: number): string {
  return texts < 60 ? 'under a minute' : `about ${formatCount(Math.round(texts / 60), 'minute')}`;
}
