import {
  addTime,
  DAY,
  LONGEST_JOB_DAYS,
  namedFields,
  overlapsOf,
  scheduleRoutes,
  unmadeVisits,
  type CheckedInput,
  type Job,
  type Page,
  type Period,
  type RouteOutput,
} from '@sbm/contract';
import { sql } from 'kysely';
import { invalid } from '../core/refusal.ts';
import { idsOf } from '../database/entity-table.ts';
import { readPage } from '../database/paging.ts';
import type { Tx } from '../database/tx.ts';
import { allSeries, jobs } from './tables.ts';

export const YEAR = 366 * DAY;

type Whose = Partial<Record<'assigneeId' | 'contactId', string>>;

export function unfinishedSeries(tx: Tx): ReturnType<typeof allSeries.select> {
  return allSeries.select(tx).where(sql<boolean>`coalesce(rule ->> 'until' > made_through, true)`);
}

/** The jobs in a range, stored or not: for the calendar, overlaps and offers alike. */
export async function listJobs(
  tx: Tx,
  input: CheckedInput<'listJobs'> & Whose,
): Promise<Page<Job>> {
  const { from, to, assigneeId, contactId, stored } = input;
  if (to <= from) throw invalid('The end must be after the start.', 'to');
  // A day more, for a year that begins and ends in different offsets.
  if (to > addTime(from, YEAR + DAY)) throw invalid('Ask for at most a year at a time.', 'to');

  const whose = namedFields({ assigneeId, contactId });
  const repeating = unfinishedSeries(tx)
    .where((eb) => eb.and(whose))
    .where('madeThrough', '<=', to);
  const visits = stored ? [] : unmadeVisits(await repeating.execute(), { start: from, end: to });
  const rows = jobs
    .select(tx)
    .where((eb) => eb.and(whose))
    .where('start', '>=', addTime(from, -LONGEST_JOB_DAYS * DAY))
    .where('start', '<', to)
    .where('end', '>', from);
  return readPage(rows, scheduleRoutes.listJobs, input, visits);
}

/** All the jobs that take up time in a period. */
export async function jobsDuring(tx: Tx, { start, end }: Period, whose?: Whose): Promise<Job[]> {
  const { items } = await listJobs(tx, { from: start, to: end, limit: 1_000_000, ...whose });
  return items.filter(({ status }) => status !== 'cancelled');
}

/** With `following`, also what the next year of its series overlaps. */
export async function findOverlaps(tx: Tx, job: Job, following = false): Promise<string[]> {
  const { assigneeId, seriesId, start } = job;
  if (!assigneeId) return [];
  const period = following && seriesId ? { start, end: addTime(start, YEAR) } : job;
  const theirs = await jobsDuring(tx, period, { assigneeId });
  const visits = following && seriesId ? theirs.filter((other) => other.seriesId === seriesId) : [];
  return [...new Set([job, ...visits].flatMap((visit) => idsOf(overlapsOf(visit, theirs))))];
}

export async function listServices(tx: Tx): Promise<RouteOutput<'listServices'>> {
  const { rows } = await sql<RouteOutput<'listServices'>['items'][number]>`
    select mode() within group (order by service) as service,
      mode() within group (order by extract(epoch from "end" - start)::int / 60) as minutes,
      mode() within group (order by price_cents) as price_cents
    from (select * from jobs order by start desc limit 1000) latest
    group by lower(service) order by count(*) desc, 1 limit 50
  `.execute(tx.db);
  return { items: rows, nextCursor: null };
}
