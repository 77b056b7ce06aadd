import { DateTime } from 'luxon';
import { MINUTE } from './time.ts';
import { zoneNamed } from './zone.ts';

/** What the calendar and the clock on the business's wall show: `2027-03-14` and `09:00`. */
export interface WallClock {
  date: string;
  time: string;
}

export function toWallClock(instant: string | number, timeZone: string): WallClock {
  // An export asks this for a million rows, and a `DateTime` takes far longer.
  const time = new Date(instant).getTime();
  const local = new Date(time + zoneNamed(timeZone).offset(time) * MINUTE).toISOString();
  return { date: local.slice(0, -14), time: local.slice(-13, -8) };
}

/** A time that a clock change skips moves on by as much. One that comes twice is the first. */
export function instantAt({ date, time }: WallClock, timeZone: string): string {
  const local = DateTime.fromISO(`${date}T${time}`, { zone: zoneNamed(timeZone) });
  return new Date(Math.min(...local.getPossibleOffsets().map(Number))).toISOString();
}

/** For a form: null while a part is missing. */
export function fromWallClock(clock: WallClock, timeZone: string): string | null {
  const { date, time } = clock;
  const isWhole = date && time && DateTime.fromISO(`${date}T${time}`).isValid;
  return isWhole ? instantAt(clock, timeZone) : null;
}
