import { randomUUID } from 'node:crypto';
import {
  applyEdit,
  docLinkText,
  liveDocKind,
  MAX_BLOCKS,
  TOO_MANY_BLOCKS,
  writeText,
  type Block,
  type CheckedInput,
  type Job,
  type LiveDoc,
} from '@sbm/contract';
import { invalid } from '../core/refusal.ts';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { refuseUnlessTextable, textPersonally } from '../inbox/outgoing.ts';
import { conversations } from '../inbox/tables.ts';
import { claimPictures } from '../media/media.ts';
import { createLink } from '../pages/links.ts';
import type { JobChange } from '../schedule/rows.ts';
import { getJob, lockJob } from '../schedule/visits.ts';
import { isAbout, withdrawTexts } from '../texting/waiting-texts.ts';
import { startingBlocks } from './checklists.ts';

declare module '../database/tables.ts' {
  interface Tables {
    liveDocs: EntityColumns<LiveDoc>;
  }
}

export const liveDocs = entityTable('liveDocs', liveDocKind);

export const DOC_PAGE = 'doc';
const DOC_TOPIC = 'live-doc';

/** A job's doc is version 1, and has no row, until there is something in it. */
function unwrittenDoc(jobId: string, blocks: Block[] = []): LiveDoc {
  const untouched = { linkUrl: null, lastEditIds: [], updatedById: null, updatedAt: null };
  return { id: jobId, version: 1, jobId, content: { blocks }, ...untouched };
}

export async function copyChecklists(tx: Tx, changes: JobChange[]): Promise<void> {
  const added = changes.flatMap(({ before, job }) => (before ? [] : job));
  if (added.length === 0) return;
  const blocksFor = await startingBlocks(
    tx,
    added.map(({ service }) => service),
  );
  const docs = added.map(({ id, service }) => ({
    ...unwrittenDoc(id, blocksFor(service)),
    version: 2,
  }));
  await liveDocs.insertAll(
    tx,
    docs.filter(({ content }) => content.blocks.length > 0),
  );
}

export async function getLiveDoc(tx: Tx, jobId: string): Promise<LiveDoc> {
  const stored = await liveDocs.find(tx, jobId);
  if (stored) return stored;
  const { version, service } = await getJob(tx, jobId);
  // A visit with no row yet shows the checklist that it will get.
  return unwrittenDoc(jobId, version === 0 ? (await startingBlocks(tx, [service]))(service) : []);
}

async function lockDoc(tx: Tx, jobId: string): Promise<{ job: Job; doc: LiveDoc }> {
  const job = await lockJob(tx, jobId);
  const doc = await liveDocs.find(tx, jobId);
  return { job, doc: doc ?? (await liveDocs.insert(tx, unwrittenDoc(jobId))) };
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

export async function unshareLiveDoc(tx: Tx, _actor: Actor, { jobId }: AJob): Promise<LiveDoc> {
  const { job } = await lockDoc(tx, jobId);
  const link = { page: DOC_PAGE, subjectId: jobId, contactId: job.contactId };
  await tx.db
    .deleteFrom('links')
    .where((eb) => eb.and(link))
    .execute();
  await withdrawTexts(tx, isAbout([jobId], DOC_TOPIC), 'The link was withdrawn.');
  return liveDocs.update(tx, jobId, { linkUrl: null });
}
