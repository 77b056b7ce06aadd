import { randomUUID } from 'node:crypto';
import {
  applyEdit,
  docLinkText,
  liveDocKind,
  MAX_BLOCKS,
  serviceKey,
  startingBlocks,
  TOO_MANY_BLOCKS,
  unwrittenDoc,
  writeText,
  type CheckedInput,
  type Job,
  type LiveDoc,
} from '@sbm/contract';
import { invalid } from '../core/refusal.ts';
import { entityTable, idsOf, isOneOf } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { refuseUnlessTextable, textPersonally } from '../inbox/outgoing.ts';
import { conversations } from '../inbox/tables.ts';
import { claimPictures } from '../media/media.ts';
import { createLink, endLinks } from '../pages/links.ts';
import type { JobChange } from '../schedule/rows.ts';
import { getJob, lockJob } from '../schedule/visits.ts';
import { isAbout, withdrawTexts } from '../texting/waiting-texts.ts';
import { checklistsFor } from './checklists.ts';

declare module '../database/tables.ts' {
  interface Tables {
    liveDocs: EntityColumns<LiveDoc>;
  }
}

export const liveDocs = entityTable('liveDocs', liveDocKind);

export const DOC_PAGE = 'doc';
const DOC_TOPIC = 'live-doc';

/** A job's doc has this version, and no row, until there is something in it. */
const EMPTY = 1;

async function lockDoc(tx: Tx, jobId: string): Promise<{ job: Job; doc: LiveDoc }> {
  const job = await lockJob(tx, jobId);
  const doc = await liveDocs.find(tx, jobId);
  return { job, doc: doc ?? (await liveDocs.insert(tx, unwrittenDoc(jobId, EMPTY))) };
}

/** Gives a job its service's checklist when it is new, or changes service with its doc unedited. */
export async function copyChecklists(tx: Tx, changes: JobChange[]): Promise<void> {
  const due = changes.flatMap(({ before, job }) =>
    before && serviceKey(before.service) === serviceKey(job.service) ? [] : job,
  );
  if (due.length === 0) return;
  const templates = await checklistsFor(tx, due);
  const stored = await liveDocs
    .select(tx)
    .where(isOneOf('id', idsOf(due)))
    .execute();
  const fresh: LiveDoc[] = [];
  for (const { id, service } of due) {
    const blocks = startingBlocks(templates, service);
    const doc = stored.find((candidate) => candidate.id === id);
    if (doc && !doc.updatedAt) await liveDocs.update(tx, id, { content: { blocks } });
    if (!doc && blocks.length > 0) fresh.push(unwrittenDoc(id, EMPTY + 1, blocks));
  }
  await liveDocs.insertAll(tx, fresh);
}

export async function getLiveDoc(tx: Tx, jobId: string): Promise<LiveDoc> {
  const job = await getJob(tx, jobId);
  if (job.version > 0) return (await liveDocs.find(tx, jobId)) ?? unwrittenDoc(jobId, EMPTY);
  // A visit with no row yet shows the checklist that it will get.
  return unwrittenDoc(jobId, 0, startingBlocks(await checklistsFor(tx, [job]), job.service));
}

export async function editLiveDoc(
  tx: Tx,
  actor: Actor,
  { jobId, id = randomUUID(), ops }: CheckedInput<'editLiveDoc'>,
): Promise<LiveDoc> {
  const { job, doc } = await lockDoc(tx, jobId);
  const changes = applyEdit(doc, { id, ops, member: actor, doneAt: actor.doneAt });
  const blocks = changes.content?.blocks ?? [];
  if (blocks.length > MAX_BLOCKS) throw invalid(TOO_MANY_BLOCKS);

  const known = doc.content.blocks.map(({ mediaId }) => mediaId);
  const pictureIds = blocks.flatMap(({ mediaId }) =>
    mediaId && !known.includes(mediaId) ? mediaId : [],
  );
  await claimPictures(tx, pictureIds, job.contactId);
  return liveDocs.update(tx, jobId, changes);
}

type AJob = CheckedInput<'shareLiveDoc'>;

export async function shareLiveDoc(tx: Tx, actor: Actor, { jobId }: AJob): Promise<LiveDoc> {
  const { job, doc } = await lockDoc(tx, jobId);
  refuseUnlessTextable(await conversations.lock(tx, job.conversationId));
  const linkUrl =
    doc.linkUrl ??
    (await createLink(tx, { page: DOC_PAGE, subjectId: jobId, contactId: job.contactId }));
  await textPersonally(tx, actor, job.conversationId, {
    body: writeText(tx.business, docLinkText, job.contactName, { link: linkUrl }),
    about: { topic: DOC_TOPIC, subjectId: jobId },
  });
  return liveDocs.update(tx, jobId, { linkUrl });
}

/** Ends the links to these jobs' docs, and takes back the texts that still wait to bring them. */
export async function withdrawDocLinks(tx: Tx, jobs: Job[]): Promise<void> {
  const contactIds = jobs.map(({ contactId }) => contactId);
  await endLinks(tx, DOC_PAGE, contactIds, idsOf(jobs));
  await withdrawTexts(tx, isAbout(idsOf(jobs), DOC_TOPIC), 'The link was withdrawn.');
}

export async function unshareDocsOf(tx: Tx, contactId: string): Promise<void> {
  const jobIds = await endLinks(tx, DOC_PAGE, [contactId]);
  await liveDocs.updateAll(tx, jobIds, { linkUrl: null });
}

export async function unshareLiveDoc(tx: Tx, _actor: Actor, { jobId }: AJob): Promise<LiveDoc> {
  const { job } = await lockDoc(tx, jobId);
  await withdrawDocLinks(tx, [job]);
  return liveDocs.update(tx, jobId, { linkUrl: null });
}
