import {
  useAllStored,
  useBusiness,
  useEntity,
  useList,
  useOutbox,
  type EntityView,
  type ListView,
} from '@/sync';
import {
  addDays,
  addTime,
  jobKind,
  mondayOf,
  sharesTime,
  unmadeVisit,
  unmadeVisits,
  type Job,
  type Period,
  type Series,
} from '@sbm/contract';
import { useEffect, useMemo } from 'react';
import { changesIn } from './changes';
import { dateOf, periodOfDays } from './days';

export type JobsView = Pick<ListView<Job>, 'items' | 'status' | 'error' | 'retry'>;

function useEveryPage<Item>(list: ListView<Item>): ListView<Item> {
  const { hasMore, status, loadMore, items } = list;
  useEffect(() => {
    if (hasMore && status === 'ready') loadMore();
  }, [hasMore, status, loadMore, items.length]);
  return hasMore && status === 'ready' ? { ...list, status: 'loading' } : list;
}

export function useAllSeries(): ListView<Series> {
  return useEveryPage(useList('listSeries', {}));
}

function findVisits(allSeries: Series[], ids: string[]): Job[] {
  return ids.flatMap((id) => allSeries.flatMap((series) => unmadeVisit(series, id) ?? []));
}

function wholeWeeks({ start, end }: Period, timeZone: string): Period {
  const lastMonday = mondayOf(dateOf(addTime(end, -1), timeZone));
  return periodOfDays(mondayOf(dateOf(start, timeZone)), addDays(lastMonday, 6), timeZone);
}

export function byStart(a: Job, b: Job): number {
  if (a.start !== b.start) return a.start < b.start ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/**
 * The jobs that share time with a period, earliest first, repeating ones included. It loads whole
 * weeks, so the days around it need no connection. A period of null has no jobs.
 */
export function useJobs(period: Period | null): JobsView {
  const { timeZone } = useBusiness();
  const { start, end } = period ?? {};
  const weeks = useMemo(
    () => (start && end ? wholeWeeks({ start, end }, timeZone) : null),
    [start, end, timeZone],
  );
  const stored = useEveryPage(
    useList('listJobs', weeks && { from: weeks.start, to: weeks.end, stored: true }),
  );
  const series = useAllSeries();
  const writes = useOutbox();
  const visits = useMemo(
    () => (weeks ? unmadeVisits(series.items, weeks) : []),
    [series.items, weeks],
  );
  // A waiting write may bring a visit here from another week.
  const derived = useMemo(() => {
    const changedIds = writes.flatMap(changesIn).map(({ jobId }) => jobId);
    return [...findVisits(series.items, changedIds), ...visits];
  }, [series.items, visits, writes]);
  const known = useAllStored(jobKind, derived);
  const items = useMemo(
    () => known.filter((job) => start && end && sharesTime(job, { start, end })).sort(byStart),
    [known, start, end],
  );
  const { status, error, retry } = stored.status === 'ready' ? series : stored;
  return { items, status, error, retry };
}

/** A job, or a visit of a series that has no row yet. An id of null loads nothing. */
export function useJob(id: string | null | undefined): EntityView<Job> {
  const series = useAllSeries();
  const visits = useMemo(() => findVisits(series.items, id ? [id] : []), [series.items, id]);
  const stored = useEntity('getJob', id && visits.length === 0 ? { jobId: id } : null);
  const entity = useAllStored(jobKind, visits).find((job) => job.id === id);
  if (entity) return { ...stored, entity, status: 'ready', error: undefined };
  const { status, error, retry } = series;
  return stored.status === 'loading' && error ? { entity, status, error, retry } : stored;
}
