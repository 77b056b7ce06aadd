import { DateTime } from 'luxon';
import { zoneNamed } from './zone.ts';

/** Every time is shown in the business's zone, as seen from `now` (in milliseconds). */
export interface TimeView {
  timeZone: string;
  now: number;
}

export function localTime(instant: string | number, timeZone: string): DateTime {
  return DateTime.fromMillis(new Date(instant).getTime(), {
    zone: zoneNamed(timeZone),
    locale: 'en-US',
  });
}

function dayNumber(time: DateTime): number {
  return Date.UTC(time.year, time.month - 1, time.day) / DAY;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function addTime(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/** `9:00 AM` */
export function formatTime(instant: string, timeZone: string): string {
  return localTime(instant, timeZone).toFormat('h:mm a');
}

/** `Today`, `Tuesday, Jan 5`, or `Dec 3, 2026` in another year. */
export function formatDay(instant: string, { timeZone, now }: TimeView): string {
  const time = localTime(instant, timeZone);
  const today = localTime(now, timeZone);
  return (
    NEAR_DAYS[dayNumber(time) - dayNumber(today)] ??
    time.toFormat(time.year === today.year ? 'cccc, LLL d' : 'LLL d, yyyy')
  );
}

/** `Tomorrow 9:00 AM` */
export function formatDayAndTime(instant: string, view: TimeView): string {
  return `${formatDay(instant, view)} ${formatTime(instant, view.timeZone)}`;
}

/** The shortest form that places a past time, for a list row: `9:00 AM`, `Mon`, `Jan 2`. */
export function formatRecent(instant: string, { timeZone, now }: TimeView): string {
  const time = localTime(instant, timeZone);
  const daysAgo = dayNumber(localTime(now, timeZone)) - dayNumber(time);
  if (daysAgo <= 0) return time.toFormat('h:mm a');
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < 7) return time.toFormat('ccc');
  return time.toFormat(daysAgo < 300 ? 'LLL d' : 'LLL d, yyyy');
}

/** `Fri, Mar 12 at 9:00 AM`: for a text, which must stay true whenever it is sent or read. */
export function formatAppointment(instant: string, timeZone: string): string {
  return localTime(instant, timeZone).toFormat("ccc, LLL d 'at' h:mm a");
}

/** `Friday, March 12` */
export function formatFullDay(instant: string, timeZone: string): string {
  return localTime(instant, timeZone).toFormat('cccc, LLLL d');
}

/** `12 min`, `75 min`, `14 h`, `3 days` */
export function formatSpan(milliseconds: number): string {
  const minutes = Math.floor(milliseconds / MINUTE);
  const hours = Math.floor(minutes / 60);
  if (hours < 2) return `${minutes < 1 ? '<1' : minutes} min`;
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}
