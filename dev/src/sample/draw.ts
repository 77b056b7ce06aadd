import { readFile } from 'node:fs/promises';

export type Drawing = 'house' | 'gate' | 'van' | 'form' | 'map';

export async function drawJpeg(name: Drawing): Promise<Buffer<ArrayBuffer>> {
  const { default: sharp } = await import('sharp');
  const drawing = await readFile(new URL(`drawings/${name}.svg`, import.meta.url));
  return Buffer.from(await sharp(drawing).jpeg().toBuffer());
}
