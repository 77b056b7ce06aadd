import {
  formatAppointment,
  formatCount,
  groupBy,
  JOB_TOPIC,
  jobPath,
  nameOrNumber,
  newsOf,
  textAboutChange,
  type Alert,
  type Job,
  type JobNews,
} from '@sbm/contract';
import { raiseAlert } from '../alerts/raise.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { noteInThread } from '../inbox/notes.ts';
import { textPersonally } from '../inbox/outgoing.ts';
import { scheduleChanged, type JobChange } from './rows.ts';

const TITLES = {
  booked: 'New job',
  moved: 'Job moved',
  cancelled: 'Job cancelled',
  reassigned: 'Job reassigned',
};

interface NewsFor {
  memberId: string | null;
  news: keyof typeof TITLES;
  job: Job;
}

export function aboutJob(tx: Tx, job: Job): Pick<Alert, 'body' | 'path' | 'conversationId'> {
  const when = formatAppointment(job.start, tx.business.timeZone);
  return {
    body: `${nameOrNumber(job.contactName, job.contactPhone)} · ${job.service} · ${when}`,
    path: jobPath(job.id),
    conversationId: job.conversationId,
  };
}

function newsForAssignees({ before, job }: JobChange): NewsFor[] {
  const isHandedOver = before && before.assigneeId !== job.assigneeId;
  const news = newsOf(isHandedOver ? undefined : before, job);
  const all: NewsFor[] = news ? [{ memberId: job.assigneeId, news, job }] : [];
  if (isHandedOver) all.push({ memberId: before.assigneeId, news: 'reassigned', job: before });
  return all;
}

/** One alert each, however many of their jobs changed. */
async function alertAssignees(
  tx: Tx,
  actor: Actor,
  changes: JobChange[],
  later: JobChange[],
): Promise<void> {
  const everyones = groupBy(changes.flatMap(newsForAssignees), ({ memberId }) => memberId);
  for (const news of later.flatMap(newsForAssignees)) {
    if (!everyones.has(news.memberId)) everyones.set(news.memberId, [news]);
  }
  for (const [memberId, [first, ...more]] of everyones) {
    if (!memberId || memberId === actor.id || !first) continue;
    const title = more.length > 0 ? 'Your schedule changed' : TITLES[first.news];
    const body = `${actor.name} changed ${formatCount(more.length + 1, 'job')} of yours.`;
    const content =
      more.length > 0
        ? { body, path: '/schedule', conversationId: null }
        : { ...aboutJob(tx, first.job), ...(first.news === 'cancelled' && { path: '/schedule' }) };
    await raiseAlert(tx, { memberIds: [memberId] }, { title, discreetTitle: title, ...content });
  }
}

export async function noteAboutJob(tx: Tx, job: Job, words: string): Promise<void> {
  const body = `${words} ${formatAppointment(job.start, tx.business.timeZone)}`;
  await noteInThread(tx, job.conversationId, body, { topic: JOB_TOPIC, subjectId: job.id });
}

interface Reach {
  textCustomer: boolean;
  /**
   * Given when the change carried on through a series: the stored visits that followed it. They are
   * news only to a member who has heard nothing else.
   */
  later?: JobChange[];
}

/** How every change by a member ends: the thread, the customer if wanted, and the assignees hear of it. */
export async function spreadNews(
  tx: Tx,
  actor: Actor,
  changes: JobChange[],
  { textCustomer, later }: Reach,
): Promise<void> {
  const joints: Record<JobNews, string> = { booked: 'for', moved: 'to', cancelled: 'on' };
  for (const { before, job } of changes) {
    const news = newsOf(before, job);
    if (news) await noteAboutJob(tx, job, `${actor.name} ${news} ${job.service} ${joints[news]}`);
    const body = textCustomer && textAboutChange(tx.business, before, job, !!later);
    const about = { topic: JOB_TOPIC, subjectId: job.id };
    if (body) await textPersonally(tx, actor, job.conversationId, { body, about });
  }
  await alertAssignees(tx, actor, changes, later ?? []);
  await tx.announce(scheduleChanged, undefined);
}
