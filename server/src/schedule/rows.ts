// Every write of a job's row goes through here, so that what hangs on a job hears of it.
import { changedJob, type Job, type Member } from '@sbm/contract';
import { markAsCustomers } from '../contacts/contacts.ts';
import { copyFromContacts, NAME_AND_NUMBER } from '../contacts/copies.ts';
import { idsOf, isOneOf } from '../database/entity-table.ts';
import { takeTurn } from '../database/turns.ts';
import { Signal, type Tx } from '../database/tx.ts';
import { allSeries, jobs } from './tables.ts';

export interface JobChange {
  /** Missing for a new job. */
  before?: Job;
  job: Job;
}

interface Cause {
  /** Earlier than now for a change that waited offline. */
  doneAt: string;
  memberId?: string;
  /** Who said "On my way", which need not be the assignee. */
  travellerId?: string;
}

export type SavedJobChange = JobChange & Cause;

export const jobsChanged = new Signal<SavedJobChange[]>();
/** Announced while their rows still exist. */
export const jobsLeaving = new Signal<Job[]>();
/** Announced once an action has made all its changes to jobs and series. */
export const scheduleChanged = new Signal<void>();

/** A business's changes to its schedule take turns, so each sees the overlaps and claims before it. */
export function lockSchedule(tx: Tx): Promise<void> {
  return takeTurn(tx, 'schedule');
}

export function became(status: Job['status'], changes: JobChange[]): Job[] {
  return changes.flatMap(({ before, job }) =>
    job.status === status && before?.status !== status ? job : [],
  );
}

export async function insertJobs(tx: Tx, unsaved: Omit<Job, 'version'>[]): Promise<Job[]> {
  const added = await jobs.insertAll(
    tx,
    unsaved.map((job) => ({ ...job, version: 1 })),
  );
  const changes = added.map((job) => ({ job, doneAt: tx.now }));
  if (changes.length > 0) await tx.announce(jobsChanged, changes);
  return added;
}

export async function saveJob(
  tx: Tx,
  before: Job,
  changes: Partial<Job>,
  cause: Cause = { doneAt: tx.now },
): Promise<Job> {
  const { answer, startedAt, completedAt } = changedJob(before, changes, cause.doneAt);
  const job = await jobs.update(tx, before.id, { ...changes, answer, startedAt, completedAt });
  if (job.status === 'completed') await markAsCustomers(tx, [job.contactId]);
  await tx.announce(jobsChanged, [{ before, job, ...cause }]);
  return job;
}

export async function removeJobs(tx: Tx, leaving: Job[]): Promise<void> {
  if (leaving.length === 0) return;
  await tx.announce(jobsLeaving, leaving);
  await jobs.deleteWhere(tx, isOneOf('id', idsOf(leaving)));
}

export async function deleteJobsOf(tx: Tx, contactIds: string[]): Promise<void> {
  const theirs = isOneOf('contactId', contactIds);
  await removeJobs(tx, await jobs.select(tx).where(theirs).execute());
  await allSeries.deleteWhere(tx, theirs);
}

export async function unassignJobs(tx: Tx, member: Member): Promise<void> {
  const theirs = isOneOf('assigneeId', [member.id]);
  await allSeries.updateWhere(tx, theirs, { assigneeId: null });
  await jobs.updateWhere(tx, theirs, { assigneeId: null });
}

export const showContactsOnJobs = copyFromContacts(jobs, NAME_AND_NUMBER);
export const showContactsOnSeries = copyFromContacts(allSeries, NAME_AND_NUMBER);
