import {
  addDays,
  addTime,
  instantAt,
  isAhead,
  JOB_TOPIC,
  MAX_REMINDER_DAYS,
  MINUTE,
  openPeriod,
  readSetting,
  REMINDER_TOPIC,
  reminderDays,
  reminderText,
  textingHours,
  toWallClock,
  weekdayOf,
  writeJobText,
  type Business,
  type Job,
} from '@sbm/contract';
import { z } from 'zod';
import { idsOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import { textAutomatically } from '../inbox/outgoing.ts';
import { Task } from '../tasks/task.ts';
import { isAbout, textingHoursChanged, withdrawTexts } from '../texting/waiting-texts.ts';
import { lockSchedule, type JobChange } from './rows.ts';
import { jobs } from './tables.ts';

const remind = new Task('remind-of-job', z.object({ jobId: z.guid() }));

/** The day that the owner chose or, if no texts go then, the nearest day before the job on which they do. */
function reminderDate(business: Business, jobDate: string, days: number): string | undefined {
  const hours = readSetting(business, textingHours);
  const daysBefore = Array.from({ length: MAX_REMINDER_DAYS }, (_, index) => index + 1);
  return daysBefore
    .sort((a, b) => Math.abs(a - days) - Math.abs(b - days))
    .map((before) => addDays(jobDate, -before))
    .find((date) => hours[weekdayOf(date) - 1]);
}

/** At the job's hour, days before. An evening job's goes before texting hours end, not a day late. */
function reminderTime(business: Business, job: Job): string | null {
  const days = readSetting(business, reminderDays);
  if (days === 0 || !job.remind || job.status !== 'scheduled') return null;
  const { timeZone } = business;
  const { date: jobDate, time } = toWallClock(job.start, timeZone);
  const date = reminderDate(business, jobDate, days);
  if (!date) return null;
  const morning = instantAt({ date, time: '00:00' }, timeZone);
  const { closes } = openPeriod(readSetting(business, textingHours), timeZone, morning);
  const [usual, latest] = [instantAt({ date, time }, timeZone), addTime(closes, -30 * MINUTE)];
  return usual < latest ? usual : latest;
}

/** A job that was booked or moved after its reminder's time gets none: they have only just heard. */
export function planReminders(tx: Tx, coming: Job[], { evenIfLate = false } = {}): void {
  const runs = coming.flatMap((job) => {
    const at = reminderTime(tx.business, job);
    return at && (evenIfLate ? job.start : at) > tx.now ? { input: { jobId: job.id }, at } : [];
  });
  remind.enqueueAll(tx, runs);
}

async function markReminded(tx: Tx, jobId: string, remindedFor: string | null): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('jobs')
    .set({ remindedFor })
    .where('id', '=', jobId)
    .where('remindedFor', 'is distinct from', remindedFor)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function keepJobTextsTrue(tx: Tx, changes: JobChange[]): Promise<void> {
  for (const { before, job } of changes) {
    if (!before) continue;
    const isOff = job.status === 'cancelled';
    if (job.start !== before.start || isOff !== (before.status === 'cancelled')) {
      const reason = isOff ? 'The job was cancelled.' : 'The job was changed.';
      await withdrawTexts(tx, isAbout([job.id], JOB_TOPIC, REMINDER_TOPIC), reason);
      await markReminded(tx, job.id, null);
    } else if (!job.remind || !isAhead(job)) {
      await withdrawTexts(tx, isAbout([job.id], REMINDER_TOPIC), 'No reminder is needed.');
    }
  }
  planReminders(
    tx,
    changes.map(({ job }) => job),
  );
}

export function withdrawJobTexts(tx: Tx, leaving: Job[]): Promise<void> {
  const theirs = isAbout(idsOf(leaving), JOB_TOPIC, REMINDER_TOPIC);
  return withdrawTexts(tx, theirs, 'The job was deleted.');
}

export async function replanReminders(tx: Tx, before: Business): Promise<void> {
  const days = readSetting(tx.business, reminderDays);
  if (days === readSetting(before, reminderDays) && !textingHoursChanged(tx, before)) return;
  if (days > 0) {
    return planReminders(tx, await jobs.select(tx).where('start', '>', tx.now).execute());
  }
  const waiting = { topic: REMINDER_TOPIC, status: 'queued' } as const;
  await withdrawTexts(tx, (eb) => eb.and(waiting), 'Reminders were turned off.');
}

export const sendReminder = remind.runs(async (tx, { jobId }) => {
  await lockSchedule(tx);
  const job = await jobs.find(tx, jobId);
  const at = job && reminderTime(tx.business, job);
  if (!at || at > tx.now || job.start <= tx.now) return;
  if (!(await markReminded(tx, jobId, job.start))) return;
  await textAutomatically(tx, job.conversationId, {
    body: writeJobText(tx.business, reminderText, job),
    purpose: 'notice',
    about: { topic: REMINDER_TOPIC, subjectId: jobId },
    asks: true,
    expiresAt: job.start,
  });
});
