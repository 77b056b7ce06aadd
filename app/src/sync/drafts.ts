import { openFolder } from './folder';
import type { MemberContext } from './membership';
import { ignore } from './pacing';
import { clientChanged, draftChanged } from './store';

export interface Drafts {
  load: () => Promise<void>;
  set: (key: string, text: string) => void;
}

export function createDrafts({ parts, store, signal, memberId }: MemberContext): Drafts {
  const folder = openFolder<string>(parts.storage, memberId, 'drafts');

  // A text that one tab has sent must not stay ready to send in another.
  const unsubscribe = folder.onChange((key) => {
    void folder.get(key).then((text = '') => {
      if (!signal.aborted) store.dispatch(draftChanged({ key, text }));
    });
  });
  signal.addEventListener('abort', unsubscribe);

  return {
    async load() {
      store.dispatch(clientChanged({ drafts: Object.fromEntries(await folder.entries()) }));
    },
    set(key, text) {
      store.dispatch(draftChanged({ key, text }));
      (text ? folder.set([[key, text]]) : folder.remove(key)).catch(ignore);
    },
  };
}
