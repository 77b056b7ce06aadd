// A date is a day on the business's wall calendar, written `2027-03-14`.
import { DAY } from './time.ts';

/** Days since 1970. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY;
}

export function fromDayNumber(day: number): string {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return fromDayNumber(toDayNumber(date) + days);
}

export function daysBetween(from: string, to: string): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** From 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Weeks run from Monday, as repeat rules count them. */
export function mondayOf(date: string): string {
  return addDays(date, 1 - weekdayOf(date));
}
