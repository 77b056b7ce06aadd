import { DateTime } from 'luxon';
import { localTime } from './time.ts';

/** What the calendar and the clock on the business's wall show: `2027-03-14` and `09:00`. */
export interface WallClock {
  date: string;
  time: string;
}

export function toWallClock(instant: string | number, timeZone: string): WallClock {
  const local = localTime(instant, timeZone);
  return { date: local.toFormat('yyyy-MM-dd'), time: local.toFormat('HH:mm') };
}

/** Null while a part is missing. A time that a clock change skips moves on by as much. */
export function fromWallClock({ date, time }: WallClock, timeZone: string): string | null {
  const local = DateTime.fromISO(`${date}T${time}`, { zone: timeZone });
  return date && time && local.isValid ? local.toJSDate().toISOString() : null;
}
