import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  jobKind,
  jobStatus,
  jobStatusLabels,
  namedFields,
  untouchedJob,
  whyNotAPeriod,
  type CheckedInput,
  type Job,
  type JobChangeInput,
  type JobDetails,
  type Period,
  type RouteOutput,
} from '@sbm/contract';
import { contacts } from '../contacts/table.ts';
import { current, invalid, Refusal } from '../core/refusal.ts';
import { refuseIfStale } from '../core/stale.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { conversationWith } from '../inbox/conversations.ts';
import { conversations } from '../inbox/tables.ts';
import { members } from '../team/members.ts';
import { spreadNews } from './news.ts';
import { findOverlaps } from './range.ts';
import { insertJobs, lockSchedule, removeJobs, saveJob, type JobChange } from './rows.ts';
import { changeFollowing, endSeriesAt, isVisit, startSeries } from './series.ts';
import { allSeries } from './tables.ts';
import { lockJob, makeException } from './visits.ts';

async function check(tx: Tx, job: Period & { assigneeId?: string | null }): Promise<void> {
  if (job.assigneeId) await members.get(tx, job.assigneeId);
  const fault = whyNotAPeriod(job);
  if (fault) throw invalid(fault, 'end');
}

type Booking = Partial<JobDetails> & Period & { id?: string; contactId: string; service: string };

export async function bookJob(tx: Tx, { id = randomUUID(), ...booking }: Booking): Promise<Job> {
  await lockSchedule(tx);
  const conversation = await conversationWith(tx, booking.contactId);
  await check(tx, booking);
  const contact = await contacts.get(tx, booking.contactId);
  if (conversation.isLead) await conversations.update(tx, conversation.id, { isLead: false });
  const [job] = await insertJobs(tx, [
    {
      id,
      businessId: contact.businessId,
      contactName: contact.name,
      contactPhone: contact.phone,
      conversationId: conversation.id,
      assigneeId: null,
      address: contact.address ?? '',
      priceCents: null,
      notes: '',
      remind: true,
      createdAt: tx.now,
      ...untouchedJob,
      ...namedFields(booking),
    },
  ]);
  return job as Job;
}

export async function createJob(
  tx: Tx,
  actor: Actor,
  { status, repeat, textCustomer, ...booking }: CheckedInput<'createJob'>,
): Promise<RouteOutput<'createJob'>> {
  const booked = await bookJob(tx, booking);
  const first = repeat ? await startSeries(tx, booked, repeat) : booked;
  const job =
    status === first.status
      ? first
      : await saveJob(tx, first, { status }, { doneAt: actor.doneAt });
  await spreadNews(tx, actor, [{ job }], { textCustomer });
  return { ...job, overlappingJobIds: await findOverlaps(tx, job, true) };
}

/** A status goes back, as from cancelled to en route, only for someone who saw where it stood. */
function refuseIfOvertaken(job: Job, { status, seen }: JobChangeInput): void {
  if (!status || status === job.status || seen?.status === job.status) return;
  const goesBack = jobStatus.options.indexOf(status) < jobStatus.options.indexOf(job.status);
  const endsStartedWork = status === 'cancelled' && job.status !== 'scheduled';
  if (seen?.status ? !goesBack && !endsStartedWork : !goesBack || status === 'scheduled') return;
  const message = `This job is already ${jobStatusLabels[job.status].toLowerCase()}, so your change was not made.`;
  throw new Refusal(409, 'stale', message, current(jobKind, job));
}

async function changeOne(
  tx: Tx,
  actor: Actor,
  input: JobChangeInput,
): Promise<Required<JobChange>> {
  const { jobId, seen: { status, ...seen } = {}, ...wanted } = input;
  const changes = namedFields(wanted);
  const before = await lockJob(tx, jobId);
  await check(tx, { ...before, ...changes });
  refuseIfOvertaken(before, input);
  refuseIfStale(jobKind, before, { seen: changes.status ? seen : input.seen, changes });
  const cause = { doneAt: actor.doneAt, memberId: actor.id };
  return { before, job: await saveJob(tx, before, changes, cause) };
}

/** Carries a job's change on to the visits after it, where that is asked for. */
async function changeSeries(
  tx: Tx,
  { before, job }: Required<JobChange>,
  { following, repeat, ...changes }: CheckedInput<'updateJob'>,
): Promise<{ job: Job; later?: JobChange[] }> {
  if (!isVisit(before)) return { job: repeat ? await startSeries(tx, job, repeat) : job };
  if (!following) {
    const { rule } = await allSeries.get(tx, before.seriesId);
    if (repeat === undefined || isDeepStrictEqual(repeat, rule)) return { job };
  }
  if (changes.status === 'cancelled') {
    const later: JobChange[] = [];
    for (const visit of await endSeriesAt(tx, before)) {
      later.push({ before: visit, job: await saveJob(tx, visit, { status: 'cancelled' }) });
    }
    return { job, later };
  }
  if (repeat !== null) return changeFollowing(tx, before, job, { ...changes, repeat });
  const leaving = await endSeriesAt(tx, before);
  await removeJobs(tx, leaving);
  return { job, later: asCancelled(leaving) };
}

/** To those who expect a job, its deletion is a cancellation. Nobody expects one that is done. */
function asCancelled(deleted: Job[]): JobChange[] {
  return deleted.flatMap((before) =>
    before.status === 'completed' ? [] : { before, job: { ...before, status: 'cancelled' } },
  );
}

export async function updateJob(
  tx: Tx,
  actor: Actor,
  input: CheckedInput<'updateJob'>,
): Promise<RouteOutput<'updateJob'>> {
  const { following, repeat, textCustomer, ...wanted } = input;
  const change = await changeOne(tx, actor, wanted);
  const { job, later } = await changeSeries(tx, change, input);
  await spreadNews(tx, actor, [{ ...change, job }], { textCustomer, later });
  return { ...job, overlappingJobIds: await findOverlaps(tx, job, following || !!repeat) };
}

export async function updateJobs(
  tx: Tx,
  actor: Actor,
  { changes: wanted, textCustomer }: CheckedInput<'updateJobs'>,
): Promise<RouteOutput<'updateJobs'>> {
  const changes: JobChange[] = [];
  for (const input of wanted) changes.push(await changeOne(tx, actor, input));
  await spreadNews(tx, actor, changes, { textCustomer });
  const overlaps = await Promise.all(changes.map(({ job }) => findOverlaps(tx, job)));
  return { overlappingJobIds: [...new Set(overlaps.flat())] };
}

export async function deleteJob(
  tx: Tx,
  actor: Actor,
  { jobId, following, textCustomer }: CheckedInput<'deleteJob'>,
): Promise<void> {
  const before = await lockJob(tx, jobId);
  const later = following && isVisit(before) ? await endSeriesAt(tx, before) : undefined;
  await makeException(tx, before);
  await removeJobs(tx, [before, ...(later ?? [])]);
  await spreadNews(tx, actor, asCancelled([before]), {
    textCustomer,
    later: later && asCancelled(later),
  });
}
