import { DateTime } from 'luxon';
import { Client, type Site } from '../../support/anywhere.ts';

/** The zone of the business that `createTeam` makes, and of the browser. */
export const TIME_ZONE = 'America/Chicago';

/** The product's time, which runs days ahead of the real one. */
export async function readClock({ url }: Site, zone = TIME_ZONE): Promise<DateTime> {
  const { now } = await new Client(url).dev<{ now: string }>('/clock');
  return DateTime.fromISO(now, { zone });
}

export async function moveClock({ url }: Site, now: DateTime): Promise<void> {
  await new Client(url).dev('/clock', { now: now.toJSDate() });
}

/** Moves to the next weekday at 10:00, when the business is open and every kind of text may go. */
export async function moveToWeekdayMorning(site: Site, zone = TIME_ZONE): Promise<DateTime> {
  const now = await readClock(site, zone);
  const days = now.weekday >= 5 ? 8 - now.weekday : 1;
  const morning = now.plus({ days }).set({ hour: 10 }).startOf('hour');
  await moveClock(site, morning);
  return morning;
}
