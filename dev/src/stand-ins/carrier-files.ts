import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES, MAX_PICTURES, toStorable } from '@sbm/contract';
import { CarrierRefusal, notFound } from '@sbm/server';
import { sendFile } from '@sbm/server/http/files.ts';
import { nameOfFile } from '@sbm/server/media/inbound.ts';
import type { CarrierFile } from '@sbm/server/texting/gateway.ts';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { z } from 'zod';
import { checked } from './dev-routes.ts';

/** Room for the files of a text, in base64. */
export const TEXT_BODY_LIMIT = 64 * 2 ** 20;

export const attachedFiles = z
  .array(z.object({ contentType: z.string().regex(/^[\w.+-]+\/[\w.+-]+$/), base64: z.base64() }))
  .max(MAX_PICTURES, `A text can carry at most ${MAX_PICTURES} files.`)
  .transform((files) =>
    files.map(({ contentType, base64 }) => ({ contentType, bytes: Buffer.from(base64, 'base64') })),
  );

export interface HeldFile {
  contentType: string;
  bytes: Buffer;
}

export async function holdFiles(
  pool: pg.Pool,
  textId: string,
  files: HeldFile[],
): Promise<CarrierFile[]> {
  const held: CarrierFile[] = [];
  for (const { contentType, bytes } of files) {
    const url = `/dev/files/${randomUUID()}`;
    await pool.query(
      'insert into dev.text_files (url, text_id, content_type, bytes) values ($1, $2, $3, $4)',
      [url, toStorable(textId), contentType, bytes],
    );
    held.push({ url, contentType });
  }
  return held;
}

/** SQL for the `CarrierFile`s of the text whose id is in that column. */
export function filesOfText(column: string): string {
  return `array(select json_build_object('url', url, 'contentType', content_type)
    from dev.text_files as file where text_id = ${column} order by file.position)`;
}

async function findFile(pool: pg.Pool, url: string): Promise<HeldFile | undefined> {
  const { rows } = await pool.query<HeldFile>(
    'select content_type as "contentType", bytes from dev.text_files where url = $1',
    [url],
  );
  return rows[0];
}

export async function fetchHeldFile(pool: pg.Pool, url: string): Promise<Buffer> {
  const file = await findFile(pool, url);
  if (!file) throw new Error('The carrier has no such file');
  if (file.bytes.length > MAX_FILE_BYTES) throw new Error('The file is too large');
  return file.bytes;
}

/** Follows the links of an outgoing text, with no more rights than a stranger. */
export function fetchLinkedFiles(http: FastifyInstance, urls: string[]): Promise<HeldFile[]> {
  return Promise.all(
    urls.map(async (url) => {
      const { statusCode, headers, rawPayload } = await http.inject(new URL(url).pathname);
      if (statusCode !== 200)
        throw new CarrierRefusal('The carrier could not fetch a picture.', 'passing');
      return { contentType: String(headers['content-type']), bytes: rawPayload };
    }),
  );
}

export function addFileRoutes(dev: FastifyInstance, pool: pg.Pool): void {
  dev.get('/files/:id', async (request, reply) => {
    const { id } = checked(z.object({ id: z.guid() }), request.params);
    const file = await findFile(pool, `/dev/files/${id}`);
    if (!file) throw notFound('file');
    const { contentType, bytes } = file;
    return sendFile(reply, { contentType, body: bytes, fileName: nameOfFile(contentType) });
  });
}
