import { createStore, del, get, set } from 'idb-keyval';
import type { PictureShelf } from './file-types';

const store = createStore('pictures', 'pictures');

export const pictureShelf: PictureShelf = {
  // As bytes, because Safari's private windows refuse to store a Blob.
  put: async (id, uri) => set(id, await (await fetch(uri)).arrayBuffer(), store),
  async find(id) {
    const bytes = await get<ArrayBuffer>(id, store);
    return bytes && URL.createObjectURL(new Blob([bytes]));
  },
  remove: (id) => del(id, store),
  // The browser's cache gives a picture only to the session that fetched it.
  forgetShown: () => Promise.resolve(),
};
