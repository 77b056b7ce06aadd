import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  addDays,
  addTime,
  formatDay,
  formatTime,
  instantAt,
  localTime,
  MINUTE,
  mondayOf,
  toWallClock,
  type Period,
  type TimeView,
  type WallClock,
} from '@sbm/contract';
import { DateTime } from 'luxon';

export const DAY_MINUTES = 24 * 60;

export function dateOf(instant: string | number, timeZone: string): string {
  return toWallClock(instant, timeZone).date;
}

export function weekOf(date: string): string[] {
  return Array.from({ length: 7 }, (_, day) => addDays(mondayOf(date), day));
}

/** From the start of the first date to the end of the last. */
export function periodOfDays(first: string, last: string, timeZone: string): Period {
  return {
    start: instantAt({ date: first, time: '00:00' }, timeZone),
    end: instantAt({ date: addDays(last, 1), time: '00:00' }, timeZone),
  };
}

/** Writes a date by one of Luxon's formats. Every job on a calendar asks for one of a few. */
export const formatDate = weakMapMemoize((date: string, format: string): string =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(format),
);

export function minutesOf({ start, end }: Period): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MINUTE);
}

/** `1 hr 30 min` */
export function formatLength(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} hr`, rest && `${rest} min`].filter(Boolean).join(' ');
}

/** `9 AM`, `1:30 PM` */
export function formatMinute(minute: number): string {
  const [hour, rest] = [Math.floor(minute / 60) % 24, Math.floor(minute % 60)];
  const minutes = rest ? `:${String(rest).padStart(2, '0')}` : '';
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** `Tomorrow, 9:00 AM – 10:30 AM` */
export function formatPeriod({ start, end }: Period, view: TimeView): string {
  const [startDay, endDay] = [formatDay(start, view), formatDay(end, view)];
  const until = `${startDay === endDay ? '' : `${endDay}, `}${formatTime(end, view.timeZone)}`;
  return `${startDay}, ${formatTime(start, view.timeZone)} – ${until}`;
}

/** The wall clock at so many minutes from a date's midnight, be it before or days after. */
export function clockAt(date: string, minutes: number): WallClock {
  const written = new Date(Date.parse(date) + minutes * MINUTE).toISOString();
  return { date: written.slice(0, 10), time: written.slice(11, 16) };
}

export function minutesBetween(from: WallClock, to: WallClock): number {
  return minutesOf({ start: `${from.date}T${from.time}Z`, end: `${to.date}T${to.time}Z` });
}

export function minuteOfDay(instant: string | number, timeZone: string): number {
  const { hour, minute } = localTime(instant, timeZone);
  return hour * 60 + minute;
}

/** Moves a period on the wall clock, so that 9:00 stays 9:00 across a clock change. It keeps its length. */
export function shiftPeriod({ start, end }: Period, minutes: number, timeZone: string): Period {
  if (minutes === 0) return { start, end };
  const clock = clockAt(dateOf(start, timeZone), minuteOfDay(start, timeZone) + minutes);
  const moved = instantAt(clock, timeZone);
  return { start: moved, end: addTime(moved, Date.parse(end) - Date.parse(start)) };
}
