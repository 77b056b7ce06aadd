import { Readable } from 'node:stream';
import { fileTooLarge, toStorable, type FileAnswer } from '@sbm/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../core/refusal.ts';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

/** Room for the form's own headers and boundaries. */
const FORM_BYTES = 64 * 1024;

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<UploadedFile> {
  const tooLarge = new Refusal(413, 'too_large', fileTooLarge(maxBytes), { field: 'file' });
  if (Number(request.headers['content-length']) > maxBytes + FORM_BYTES) throw tooLarge;

  const noFile = invalid('Send the file as the part "file" of a multipart form.', 'file');
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    if (!part) throw noFile;
    const bytes = await part.toBuffer();
    // `toBuffer` can miss a cut in the file's last chunk.
    if (!part.file.truncated) return { name: toStorable(part.filename ?? ''), bytes };
  } catch (error) {
    if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) throw noFile;
  }
  throw tooLarge;
}

function toStream(reply: FastifyReply, chunks: AsyncIterable<Uint8Array | string>): Readable {
  return Readable.from(chunks, { objectMode: false }).on('error', (err) => {
    // Before that the error handler hears of it, and a client that hangs up is no fault.
    if (!reply.raw.headersSent || reply.raw.destroyed) return;
    reply.log.error({ err, route: reply.request.routeOptions.url }, 'A download broke off');
  });
}

export function sendFile(reply: FastifyReply, file: FileAnswer): FastifyReply {
  const { contentType, fileName, body } = file;
  const safeName = fileName?.replace(/[^\w. -]/g, '_');
  return reply
    .type(contentType)
    .header('content-disposition', safeName ? `attachment; filename="${safeName}"` : 'inline')
    .header('x-content-type-options', 'nosniff')
    .send(body instanceof Uint8Array ? body : toStream(reply, body));
}
