import {
  addTime,
  DAY,
  NOT_A_PICTURE,
  type Attachment,
  type FileAnswer,
  type mediaRoutes,
} from '@sbm/contract';
import { sql, type Generated } from 'kysely';
import type { Clock } from '../core/clock.ts';
import { invalid, notFound } from '../core/refusal.ts';
import { isOneOf } from '../database/entity-table.ts';
import type { Db, Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Handlers } from '../http/handler.ts';
import type { CustomerPage } from '../pages/serve.ts';
import { hourly, type TaskHandler } from '../tasks/task.ts';
import { CARRIER_MEDIA_PAGE } from '../texting/next-text.ts';
import { shrinkForCarriers, type StoredFile } from './pictures.ts';

declare module '../database/tables.ts' {
  interface Tables {
    media: Owned &
      Omit<StoredFile, 'bytes'> & {
        id: Generated<string>;
        contactId: string | null;
        isInbound: boolean;
        sourceUrl: string | null;
        bytes: Buffer | null;
        createdAt: string;
      };
  }
}

const UNUSED_UPLOADS_KEPT_FOR = 7 * DAY;

export const AS_ATTACHMENT = [
  ...(['id', 'kind', 'name', 'width', 'height'] as const),
  sql<Attachment['state']>`case when bytes is null then 'fetching' else 'ready' end`.as('state'),
];

/** Ties uploaded pictures to the one contact who may see them, and with whom they are deleted. */
export async function claimPictures(
  tx: Tx,
  ids: string[],
  contactId: string,
): Promise<Attachment[]> {
  if (ids.length === 0) return [];
  const claimed = await tx.db
    .updateTable('media')
    .set({ contactId })
    .where(isOneOf('id', ids))
    .where('isInbound', '=', false)
    .where((eb) => eb('contactId', 'is', null).or('contactId', '=', contactId))
    .returning(AS_ATTACHMENT)
    .execute();
  return [...new Set(ids)].map((id) => {
    const picture = claimed.find((found) => found.id === id);
    if (!picture) throw notFound('picture');
    return picture;
  });
}

/** Always a download, so that no browser takes it for a page. Pictures and players ignore that. */
export async function readMedia(tx: Tx, id: string, thumbnail = false): Promise<FileAnswer> {
  const file = await tx.db
    .selectFrom('media')
    .select(['kind', 'name', 'contentType', thumbnail ? 'thumbnail as body' : 'bytes as body'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!file?.body) throw notFound('file');
  const { kind, name: fileName, contentType, body } = file;
  if (thumbnail) return { body, fileName: 'thumbnail.jpg', contentType: 'image/jpeg' };
  return {
    body,
    fileName,
    contentType: kind === 'file' ? 'application/octet-stream' : contentType,
  };
}

/** Does the slow part, and gives the action that stores it. Under a known id the first one stays. */
export async function prepareUpload(
  bytes: Buffer,
  id?: string,
): Promise<(tx: Tx) => Promise<Attachment>> {
  const picture = await shrinkForCarriers(bytes);
  if (!picture) throw invalid(NOT_A_PICTURE, 'file');
  return (tx) =>
    tx.db
      .insertInto('media')
      .values({ id, ...picture, isInbound: false, createdAt: tx.now })
      .onConflict((known) => known.columns(['businessId', 'id']).doUpdateSet({ createdAt: tx.now }))
      .returning(AS_ATTACHMENT)
      .executeTakeFirstOrThrow();
}

export const mediaHandlers: Handlers<typeof mediaRoutes> = {
  uploadPicture: { prepare: (_session, { id, file }) => prepareUpload(file.bytes, id) },
  getMedia: (tx, _actor, { mediaId, thumbnail }) => readMedia(tx, mediaId, thumbnail),
};

export const carrierMediaPage: CustomerPage = {
  name: CARRIER_MEDIA_PAGE,
  file: (tx, { subjectId }, id) =>
    id === subjectId ? readMedia(tx, id) : Promise.reject(notFound('file')),
};

export function pruneUploads(ownerDb: Db, clock: Clock): TaskHandler {
  return hourly('prune-uploads', async () => {
    const now = clock.now().toISOString();
    const oldest = addTime(now, -UNUSED_UPLOADS_KEPT_FOR);
    await ownerDb
      .deleteFrom('links')
      .where('page', '=', CARRIER_MEDIA_PAGE)
      .where('expiresAt', '<', now)
      .execute();
    await ownerDb
      .deleteFrom('media')
      .where('contactId', 'is', null)
      .where('createdAt', '<', oldest)
      .execute();
  });
}
