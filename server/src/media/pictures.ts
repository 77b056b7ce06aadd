import { PICTURE_SIDE, type Attachment } from '@sbm/contract';
import type { Sharp } from 'sharp';

/** Ten of these fit in the 5 MB that carriers allow a text. */
const CARRIER_BYTES = 450_000;
const SIDES = [PICTURE_SIDE, 1200, 900, 640];
const THUMBNAIL_SIDE = 480;
const MAX_PIXELS = 120_000_000;

/** Not SVG, which can hold a script. */
const FORMATS = ['jpeg', 'png', 'gif', 'webp', 'heif', 'tiff'];
export const SHOWN_EVERYWHERE = ['jpeg', 'png', 'gif', 'webp'];

export interface StoredFile extends Pick<Attachment, 'kind' | 'name' | 'width' | 'height'> {
  contentType: string;
  bytes: Buffer;
  thumbnail: Buffer | null;
}

/** Undefined if the bytes are not a picture, whatever their sender calls them. */
async function withPicture(
  bytes: Buffer,
  work: (picture: Sharp, format: string) => Promise<StoredFile | undefined>,
): Promise<StoredFile | undefined> {
  // Loaded late: it is large, and many a day has no picture.
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(bytes, {
      limitInputPixels: MAX_PIXELS,
      autoOrient: true,
      failOn: 'error',
    });
    const { format } = await picture.metadata();
    return FORMATS.includes(format) ? await work(picture, format) : undefined;
  } catch {
    return undefined;
  }
}

/** Writing it anew drops its metadata, location included. */
function asJpeg(picture: Sharp, side: number): Sharp {
  return picture
    .clone()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 78 });
}

export function shrinkForCarriers(given: Buffer): Promise<StoredFile | undefined> {
  return withPicture(given, async (picture) => {
    for (const side of SIDES) {
      const { data: bytes, info } = await asJpeg(picture, side).toBuffer({
        resolveWithObject: true,
      });
      if (bytes.length > CARRIER_BYTES) continue;
      const thumbnail = await asJpeg(picture, THUMBNAIL_SIDE).toBuffer();
      const file = { name: 'picture.jpg', contentType: 'image/jpeg', bytes, thumbnail };
      return { kind: 'picture', width: info.width, height: info.height, ...file };
    }
    return undefined;
  });
}

/** A customer's picture is kept as it came, beside its thumbnail. */
export function keepAsPicture(bytes: Buffer): Promise<StoredFile | undefined> {
  return withPicture(bytes, async (picture, format) => {
    if (!SHOWN_EVERYWHERE.includes(format)) return undefined;
    const { autoOrient: size } = await picture.metadata();
    const thumbnail = await asJpeg(picture, THUMBNAIL_SIDE).toBuffer();
    const file = { name: `picture.${format}`, contentType: `image/${format}`, bytes, thumbnail };
    return { kind: 'picture', ...size, ...file };
  });
}
