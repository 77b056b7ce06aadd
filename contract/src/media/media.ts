import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineRoute, defineUpload, fileAnswer } from '../core/route.ts';
import { formatCount } from '../core/text.ts';

export const MAX_PICTURES = 10;
export const MAX_FILE_BYTES = 20 * 2 ** 20;
/** The longest side of a picture that we send, in pixels. */
export const PICTURE_SIDE = 1600;

export const TOO_MANY_PICTURES = `You can add at most ${MAX_PICTURES} pictures at a time.`;
export const NOT_A_PICTURE = 'That is not a picture we can use. Choose a JPEG, PNG, GIF or WebP.';

export const attachment = z.object({
  id: z.guid(),
  kind: z.enum(['picture', 'sound', 'file']).describe('A `file` can only be downloaded.'),
  name: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  state: z.enum(['ready', 'fetching', 'failed', 'over_quota']),
});

export type Attachment = z.output<typeof attachment>;

export function unsentPicture(id: string): Attachment {
  return { id, kind: 'picture', name: 'picture.jpg', width: null, height: null, state: 'ready' };
}

/** `3 pictures` */
export function describeAttachments(attachments: Attachment[]): string {
  const arePictures = attachments.every(({ kind }) => kind === 'picture');
  return attachments.length > 0
    ? formatCount(attachments.length, arePictures ? 'picture' : 'file')
    : '';
}

export const pictureIds = z.array(field.id).max(MAX_PICTURES, TOO_MANY_PICTURES);

export const mediaRoutes = {
  uploadPicture: defineUpload({
    summary: 'Store a picture for a text or a live doc: shrunk, and without its location data',
    path: '/api/media',
    access: 'member',
    keyless: true,
    upload: { maxBytes: MAX_FILE_BYTES },
    input: z.object({ id: field.id.optional() }),
    output: attachment,
  }),
  getMedia: defineRoute({
    summary: 'Download a picture, a voicemail or another file',
    method: 'GET',
    path: '/api/media/:mediaId',
    access: 'member',
    input: z.object({ mediaId: field.id, thumbnail: field.flag.default(false) }),
    output: fileAnswer,
    immutable: true,
  }),
};
