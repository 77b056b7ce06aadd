import type { LocalFile, LocalPicture } from './file-types';

export async function shrinkPicture(file: LocalFile, side: number): Promise<LocalPicture> {
  const whole = await createImageBitmap(await (await fetch(file.uri)).blob());
  const scale = Math.min(1, side / Math.max(whole.width, whole.height));
  const width = Math.ceil(whole.width * scale);
  const height = Math.ceil(whole.height * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('This browser cannot draw.');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(whole, 0, 0, width, height);
  whole.close();
  const shrunk = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { uri: URL.createObjectURL(shrunk), width, height };
}
