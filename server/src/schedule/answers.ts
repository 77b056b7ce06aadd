// What a customer's text means for their jobs.
import {
  addTime,
  DAY,
  isAhead,
  REMINDER_TOPIC,
  toWallClock,
  type Conversation,
  type Job,
} from '@sbm/contract';
import { raiseAlert } from '../alerts/raise.ts';
import { prepared } from '../database/prepared.ts';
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

const findNearbyJobs = prepared<
  { phone: string; from: string; to: string },
  Pick<Job, 'assigneeId' | 'start' | 'end'>
>('find nearby jobs', (db, param) =>
  db
    .selectFrom('jobs')
    .select(['assigneeId', 'start', 'end'])
    .where('contactPhone', '=', param('phone'))
    .where('end', '>', param('from'))
    .where('start', '<', param('to'))
    .where('status', '<>', 'cancelled'),
);

/** The members who have a job with this number's owner today. */
export async function visitingToday(tx: Tx, phone: string): Promise<string[]> {
  const [from, to] = [addTime(tx.now, -DAY), addTime(tx.now, DAY)];
  const dateOf = (instant: string): string => toWallClock(instant, tx.business.timeZone).date;
  return (await findNearbyJobs(tx, { phone, from, to }))
    .filter(({ start, end }) => dateOf(start) <= dateOf(tx.now) && dateOf(tx.now) <= dateOf(end))
    .flatMap(({ assigneeId }) => assigneeId ?? []);
}
