import {
  addTime,
  isAhead,
  jobKind,
  jobStatusLabels,
  MINUTE,
  ON_MY_WAY_MINUTES,
  travellerName,
  writeText,
  type Job,
  type Template,
} from '@sbm/contract';
import { raiseAlert } from '../alerts/raise.ts';
import { current, Refusal } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { textPersonally } from '../inbox/outgoing.ts';
import { messages } from '../inbox/tables.ts';
import { aboutJob } from '../schedule/news.ts';
import { saveJob } from '../schedule/rows.ts';
import { jobs } from '../schedule/tables.ts';
import { lockJob } from '../schedule/visits.ts';
import type { TextsChange } from '../texting/texts.ts';

export const ON_MY_WAY_TOPIC = 'on-my-way';
export const TRACKING_TOPIC = 'tracking';

export async function lockJobAhead(tx: Tx, jobId: string): Promise<Job> {
  const job = await lockJob(tx, jobId);
  if (isAhead(job)) return job;
  const message = `This job is already ${jobStatusLabels[job.status].toLowerCase()}, so the customer was not texted.`;
  throw new Refusal(409, 'stale', message, current(jobKind, job));
}

export async function setEnRoute(tx: Tx, actor: Actor, job: Job): Promise<Job> {
  if (job.status === 'en_route') return job;
  return saveJob(tx, job, { status: 'en_route' }, { doneAt: actor.doneAt, travellerId: actor.id });
}

export async function textOnMyWay(
  tx: Tx,
  actor: Actor,
  job: Job,
  { template, topic, link = '' }: { template: Template; topic: string; link?: string },
): Promise<void> {
  await textPersonally(tx, actor, job.conversationId, {
    body: writeText(tx.business, template, job.contactName, {
      member_name: travellerName(actor),
      link,
    }),
    about: { topic, subjectId: job.id },
    expiresAt: addTime(actor.doneAt, ON_MY_WAY_MINUTES * MINUTE),
  });
}

/** Who last told the customer that they were on the way without a map. */
export async function whoSetOff(tx: Tx, job: Job): Promise<string | null | undefined> {
  const told = await messages
    .select(tx)
    .where((eb) =>
      eb.and({ conversationId: job.conversationId, subjectId: job.id, topic: ON_MY_WAY_TOPIC }),
    )
    .orderBy('position', 'desc')
    .executeTakeFirst();
  return told?.sentById;
}

/** Whoever is driving does not watch the thread, so they hear of a text that did not go. */
export async function tellOfDroppedTexts(tx: Tx, { texts, changes }: TextsChange): Promise<void> {
  if (changes.status !== 'skipped' && changes.status !== 'failed') return;
  for (const { id, topic, subjectId, withdrawn, expiresAt } of texts) {
    if (!subjectId || (topic !== ON_MY_WAY_TOPIC && topic !== TRACKING_TOPIC)) continue;
    if (withdrawn && expiresAt && expiresAt > tx.now) continue;
    const [message, job] = [await messages.find(tx, id), await jobs.find(tx, subjectId)];
    if (!message?.sentById || !job) continue;
    const title = 'Your “On my way” text was not sent';
    await raiseAlert(
      tx,
      { memberIds: [message.sentById] },
      { title, discreetTitle: title, ...aboutJob(tx, job) },
    );
  }
}
