import { DateTime } from 'luxon';
import * as z from 'zod';
import type { Business } from './business.ts';
import { defineSetting, readSetting } from './settings.ts';

const timeOfDay = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Give a time like 09:00.');

const dayHours = z
  .object({ opens: timeOfDay, closes: timeOfDay })
  .refine(({ opens, closes }) => opens < closes, 'The end must be after the start.');

/** Seven days from Monday, on the business's wall clock. A closed day is null. */
export const weeklyHours = z
  .array(dayHours.nullable())
  .length(7, 'Give the hours of all seven days, from Monday.')
  .refine((days) => days.some(Boolean), 'Keep at least one day open.');

export type WeeklyHours = z.output<typeof weeklyHours>;

export interface OpenPeriod {
  opens: string;
  closes: string;
}

function atTime(day: DateTime, time: string): string {
  const local = DateTime.fromISO(`${day.toISODate()}T${time}`, { zone: day.zone });
  return local.toJSDate().toISOString();
}

function findOpenPeriod(hours: WeeklyHours, timeZone: string, instant: string): OpenPeriod {
  for (
    let day = DateTime.fromISO(instant, { zone: timeZone });
    day.isValid;
    day = day.plus({ days: 1 })
  ) {
    const open = hours[day.weekday - 1];
    if (!open) continue;
    const period = { opens: atTime(day, open.opens), closes: atTime(day, open.closes) };
    // A clock change can swallow a short period whole.
    if (instant < period.closes && period.opens < period.closes) return period;
  }
  throw new Error(`No hours can be worked out for ${instant} in ${timeZone}`);
}

const lastFound = new Map<string, { askedAt: string; period: OpenPeriod }>();
const MOST_REMEMBERED = 5000;

/** The open period that holds `instant`, or else the next one. Every text asks, and zones are slow. */
export function openPeriod(hours: WeeklyHours, timeZone: string, instant: string): OpenPeriod {
  const key = timeZone + JSON.stringify(hours);
  const last = lastFound.get(key);
  if (last && last.askedAt <= instant && instant < last.period.closes) return last.period;

  const period = findOpenPeriod(hours, timeZone, instant);
  if (lastFound.size >= MOST_REMEMBERED) lastFound.clear();
  lastFound.set(key, { askedAt: instant, period });
  return period;
}

/** `instant` itself while the hours are open, or else when they next open. */
export function firstOpenTime(hours: WeeklyHours, timeZone: string, instant: string): string {
  const { opens } = openPeriod(hours, timeZone, instant);
  return opens > instant ? opens : instant;
}

/** The time at which the hours have been open for this long since `instant`. */
export function addOpenTime(
  hours: WeeklyHours,
  timeZone: string,
  instant: string,
  milliseconds: number,
): string {
  const { opens, closes } = openPeriod(hours, timeZone, instant);
  const reached = Date.parse(opens > instant ? opens : instant) + milliseconds;
  const beyond = reached - Date.parse(closes);
  return beyond > 0
    ? addOpenTime(hours, timeZone, closes, beyond)
    : new Date(reached).toISOString();
}

/** Until they are set, the business is always open. */
export const businessHours = defineSetting<'businessHours', WeeklyHours | null>({
  name: 'businessHours',
  shape: weeklyHours.nullable(),
  initial: null,
});

/** Null while the business is open. */
export function nextOpening(business: Business, instant: string): string | null {
  const hours = readSetting(business, businessHours);
  const opensAt = hours ? firstOpenTime(hours, business.timeZone, instant) : instant;
  return opensAt > instant ? opensAt : null;
}
