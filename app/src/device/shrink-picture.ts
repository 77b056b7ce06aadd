import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile, LocalPicture } from './file-types';

/** Makes an upright copy that fits in a square. Rejects if the file is not a picture. */
export async function shrinkPicture(file: LocalFile, side: number): Promise<LocalPicture> {
  const context = ImageManipulator.manipulate(file.uri);
  const whole = await context.renderAsync();
  const longest = whole.width > whole.height ? 'width' : 'height';
  const shrunk = await context.resize({ [longest]: Math.min(side, whole[longest]) }).renderAsync();
  // As a JPEG, what is transparent would turn black.
  const format = file.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await shrunk.saveAsync({ format, compress: 0.8 });
  for (const held of [whole, shrunk, context]) held.release();
  return { uri, width, height };
}
