import type { Business } from '../business/business.ts';
import { firstOpenTime, openPeriod, weeklyHours } from '../business/hours.ts';
import { defineSetting, readSetting } from '../business/settings.ts';

const weekday = { opens: '09:00', closes: '20:00' };
const sunday = { opens: '12:00', closes: '20:00' };

/** When notices and promotions may go. */
export const textingHours = defineSetting({
  name: 'textingHours',
  shape: weeklyHours,
  initial: [weekday, weekday, weekday, weekday, weekday, weekday, sunday],
});

export function firstTextingTime(business: Business, instant: string): string {
  return firstOpenTime(readSetting(business, textingHours), business.timeZone, instant);
}

/** Milliseconds until texting hours next end. */
export function textingTimeLeft(business: Business, instant: string): number {
  const { closes } = openPeriod(readSetting(business, textingHours), business.timeZone, instant);
  return Date.parse(closes) - Date.parse(instant);
}
