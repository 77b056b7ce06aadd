import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { downloadsFolder } from './downloads-folder';
import type { PictureShelf } from './file-types';

// Not in the cache folder, which the system empties when it likes.
const folder = (): Directory => new Directory(Paths.document, 'pictures');
const fileOf = (id: string): File => new File(folder(), id);

export const pictureShelf: PictureShelf = {
  async put(id, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(id));
  },
  find(id) {
    const { exists, uri } = fileOf(id);
    return Promise.resolve(exists ? uri : undefined);
  },
  remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
    return Promise.resolve();
  },
  async forgetShown() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    if (downloadsFolder().exists) downloadsFolder().delete();
  },
};
