// The pictures that a member chose stay on the device for as long as a draft or a write names them.
import { HOUR } from '@sbm/contract';
import type { LocalPicture } from '../device/file-types';
import { notSaved } from './api';
import { openFolder } from './folder';
import type { MemberContext } from './membership';
import { ignore } from './pacing';
import { pictureChanged } from './store';

/** Long enough that one tab never takes away what another is about to use. */
const UNUSED_KEPT_FOR = HOUR;

interface Kept extends Omit<LocalPicture, 'uri'> {
  keptAt: number;
}

export interface KeptPictures {
  load: () => Promise<void>;
  /** Answers with its id. A write whose input holds that id uploads the picture first. */
  keep: (picture: LocalPicture) => Promise<string>;
}

export function createKeptPictures(context: MemberContext): KeptPictures {
  const { parts, store, signal, memberId } = context;
  const folder = openFolder<Kept>(parts.storage, memberId, 'pictures');

  async function show(id: string): Promise<void> {
    const kept = await folder.get(id);
    const uri = kept && (await parts.pictureShelf.find(id));
    const picture = uri ? { uri, width: kept.width, height: kept.height } : undefined;
    if (!signal.aborted) store.dispatch(pictureChanged({ id, picture }));
  }

  async function remove(id: string): Promise<void> {
    await parts.pictureShelf.remove(id);
    await folder.remove(id);
  }

  const unsubscribe = folder.onChange((id) => void show(id).catch(ignore));
  signal.addEventListener('abort', unsubscribe);

  return {
    async load() {
      const pictures = await folder.entries();
      if (pictures.length === 0) return;
      const unsent = JSON.stringify([
        await openFolder(parts.storage, memberId, 'drafts').entries(),
        await openFolder(parts.storage, memberId, 'outbox').entries(),
      ]);
      for (const [id, { keptAt }] of pictures) {
        const isNeeded = unsent.includes(id) || keptAt > Date.now() - UNUSED_KEPT_FOR;
        await (isNeeded ? show(id) : remove(id));
      }
    },
    async keep({ uri, width, height }) {
      const id = parts.newId();
      try {
        await parts.pictureShelf.put(id, uri);
        await folder.set([[id, { width, height, keptAt: Date.now() }]]);
        await show(id);
        return id;
      } catch {
        await remove(id).catch(ignore);
        return notSaved();
      }
    },
  };
}
