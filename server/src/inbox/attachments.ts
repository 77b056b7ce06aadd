import { isDeepStrictEqual } from 'node:util';
import type { Attachment } from '@sbm/contract';
import { z } from 'zod';
import type { InBusiness, Tx } from '../database/tx.ts';
import { admitFiles, fetchFile, type AnnouncedFile } from '../media/inbound.ts';
import { Task, type TaskHandler } from '../tasks/task.ts';
import type { MessagingGateway } from '../texting/gateway.ts';
import { messages } from './tables.ts';

const fetchLater = new Task('fetch-media', z.object({ messageId: z.guid(), mediaId: z.guid() }));

async function changeAttachment(
  tx: Tx,
  messageId: string,
  changes: Partial<Attachment> & { id: string },
): Promise<void> {
  const { attachments } = await messages.lock(tx, messageId);
  const changed = attachments.map((file) =>
    file.id === changes.id ? { ...file, ...changes } : file,
  );
  if (isDeepStrictEqual(changed, attachments)) return;
  await messages.update(tx, messageId, { attachments: changed });
}

/** For files that the message already lists. The message never waits for them. */
export async function fetchAttachments(
  tx: Tx,
  { messageId, contactId }: { messageId: string; contactId: string },
  files: AnnouncedFile[],
): Promise<void> {
  if (files.length === 0) return;
  const admitted = await admitFiles(tx, contactId, files);
  for (const {
    attachment: { id },
  } of files) {
    if (admitted.includes(id)) fetchLater.enqueue(tx, { messageId, mediaId: id });
    else await changeAttachment(tx, messageId, { id, state: 'over_quota' });
  }
}

export async function fetchAttachment(
  messaging: Pick<MessagingGateway, 'fetchMedia'>,
  inBusiness: InBusiness,
  { messageId, mediaId: id }: { messageId: string; mediaId: string },
): Promise<void> {
  const fetched = await fetchFile(messaging, inBusiness, id).catch(async (error: unknown) => {
    await inBusiness((tx) => changeAttachment(tx, messageId, { id, state: 'failed' }));
    throw error;
  });
  await inBusiness((tx) => changeAttachment(tx, messageId, fetched));
}

export function fetchInboundMedia(messaging: MessagingGateway): TaskHandler {
  return fetchLater.handledBy((input, inBusiness) => fetchAttachment(messaging, inBusiness, input));
}
