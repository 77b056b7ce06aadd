// What a customer's text means for their jobs.
import {
  addTime,
  isAhead,
  REMINDER_TOPIC,
  toWallClock,
  type Conversation,
  type Job,
} from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { raiseAlert } from '../alerts/raise.ts';
import { allAsJson } from '../database/json.ts';
import type { Tx } from '../database/tx.ts';
import { audienceOf } from '../inbox/alerts.ts';
import { isAbout, withdrawTexts } from '../texting/waiting-texts.ts';
import { aboutJob, noteAboutJob } from './news.ts';
import { jobsDuring, YEAR } from './range.ts';
import { saveJob } from './rows.ts';
import { lockJob } from './visits.ts';

export async function confirmJob(tx: Tx, jobId: string): Promise<void> {
  const job = await saveJob(tx, await lockJob(tx, jobId), { answer: 'confirmed' });
  await withdrawTexts(tx, isAbout([jobId], REMINDER_TOPIC), 'They have confirmed.');
  await noteAboutJob(tx, job, 'They confirmed');
}

/** To a carrier CANCEL is an opt-out, but its sender may have meant their next job. */
export async function warnOfCancel(tx: Tx, conversation: Conversation): Promise<void> {
  const comingYear = { start: tx.now, end: addTime(tx.now, YEAR) };
  const coming = await jobsDuring(tx, comingYear, { contactId: conversation.contactId });
  const next = coming.find(isAhead);
  if (!next) return;
  const job = await saveJob(tx, await lockJob(tx, next.id), { answer: 'may_want_to_cancel' });
  await noteAboutJob(tx, job, 'Call them: by CANCEL they may mean their job on');
  const title = 'A customer may want to cancel';
  await raiseAlert(tx, audienceOf(conversation, job.assigneeId ? [job.assigneeId] : []), {
    title,
    discreetTitle: title,
    ...aboutJob(tx, job),
  });
}

export type NearbyJob = Pick<Job, 'assigneeId' | 'start' | 'end'>;

/** The jobs of this number's owner within a day of now, which takes in today in any zone. */
export function jobsNear(
  phone: RawBuilder<string>,
  now: RawBuilder<string>,
): RawBuilder<NearbyJob[]> {
  return sql`(
    select ${allAsJson<NearbyJob>(['assigneeId', 'start', 'end'])} from jobs
    where contact_phone = ${phone} and "end" > ${now} - interval '24 hours'
      and start < ${now} + interval '24 hours' and status <> 'cancelled')`;
}

/** The members who have one of these jobs today. */
export function visitingToday(tx: Tx, jobs: NearbyJob[]): string[] {
  const dateOf = (instant: string): string => toWallClock(instant, tx.business.timeZone).date;
  return jobs
    .filter(({ start, end }) => dateOf(start) <= dateOf(tx.now) && dateOf(tx.now) <= dateOf(end))
    .flatMap(({ assigneeId }) => assigneeId ?? []);
}
