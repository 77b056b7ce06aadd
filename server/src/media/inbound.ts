import { randomUUID } from 'node:crypto';
import { addTime, DAY, SECOND, type Attachment } from '@sbm/contract';
import { sql } from 'kysely';
import { extension } from 'mime-types';
import { notFound } from '../core/refusal.ts';
import type { InBusiness, Tx } from '../database/tx.ts';
import type { CarrierFile, MessagingGateway } from '../texting/gateway.ts';
import { AS_ATTACHMENT } from './media.ts';
import { keepAsPicture, SHOWN_EVERYWHERE } from './pictures.ts';

const DAILY_QUOTA = { files: 200, bytes: 500 * 2 ** 20 };
const FETCH_TIMEOUT = 30 * SECOND;
const PLAYABLE = ['audio/mpeg', 'audio/wav', 'audio/x-wav', 'audio/mp4'];

export type AnnouncedFile = CarrierFile & { attachment: Attachment };

/** A text's files come without names. */
export function nameOfFile(contentType: string): string {
  if (contentType.endsWith('vcard')) return 'contact.vcf';
  const sort = /^(image|video|audio)\//.exec(contentType)?.[1] ?? 'file';
  return `${sort}.${extension(contentType) || 'bin'}`;
}

/** What a file is said to be, until its bytes tell. */
export function announceFile({ url, contentType: given }: CarrierFile): AnnouncedFile {
  const contentType =
    /^[\w.+-]+\/[\w.+-]+/.exec(given.toLowerCase())?.[0] ?? 'application/octet-stream';
  const other = PLAYABLE.includes(contentType) ? 'sound' : 'file';
  const attachment: Attachment = {
    id: randomUUID(),
    kind: SHOWN_EVERYWHERE.includes(contentType.replace('image/', '')) ? 'picture' : other,
    name: nameOfFile(contentType),
    width: null,
    height: null,
    state: 'fetching',
  };
  return { url, contentType, attachment };
}

/** Notes where to fetch the files. Answers with the ids of those within the sender's quota. */
export async function admitFiles(
  tx: Tx,
  contactId: string,
  files: AnnouncedFile[],
): Promise<string[]> {
  const today = await tx.db
    .selectFrom('media')
    .select(sql<number>`coalesce(length(bytes), 0)`.as('size'))
    .where((eb) => eb.and({ contactId, isInbound: true }))
    .where('createdAt', '>', addTime(tx.now, -DAY))
    .execute();
  const isFull = today.reduce((sum, { size }) => sum + size, 0) >= DAILY_QUOTA.bytes;
  const rows = files
    .slice(0, isFull ? 0 : Math.max(DAILY_QUOTA.files - today.length, 0))
    .map(({ url: sourceUrl, contentType, attachment: { id, kind, name } }) => ({
      id,
      kind,
      name,
      contentType,
      sourceUrl,
      contactId,
      isInbound: true,
      createdAt: tx.now,
    }));
  if (rows.length > 0) await tx.db.insertInto('media').values(rows).execute();
  return rows.map(({ id }) => id);
}

/** Takes our own copy of a file from the carrier. */
export async function fetchFile(
  messaging: Pick<MessagingGateway, 'fetchMedia'>,
  inBusiness: InBusiness,
  id: string,
): Promise<Attachment> {
  const { sourceUrl, ...known } = await inBusiness(({ db }) =>
    db
      .selectFrom('media')
      .select([...AS_ATTACHMENT, 'sourceUrl'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('file')),
  );
  if (sourceUrl === null) return known;

  const bytes = await messaging.fetchMedia(sourceUrl, AbortSignal.timeout(FETCH_TIMEOUT));
  const file = (await keepAsPicture(bytes)) ?? {
    bytes,
    kind: known.kind === 'sound' ? known.kind : ('file' as const),
  };
  return inBusiness(({ db }) =>
    db
      .updateTable('media')
      .set({ ...file, sourceUrl: null })
      .where('id', '=', id)
      .returning(AS_ATTACHMENT)
      .executeTakeFirstOrThrow(() => notFound('file')),
  );
}
