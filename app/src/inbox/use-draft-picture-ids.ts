import { useDraft, useSync } from '@/sync';

export interface DraftPictureIds {
  ids: string[];
  add: (ids: string[]) => void;
  remove: (ids: string[]) => void;
}

function idsIn(draft = ''): string[] {
  return draft.split(' ').filter(Boolean);
}

/** Kept like the draft's words, so they outlast leaving the screen or closing the app. */
export function useDraftPictureIds(conversationId: string): DraftPictureIds {
  const { store } = useSync();
  const key = `pictures ${conversationId}`;
  const [draft, setDraft] = useDraft(key);
  // Pictures take a while to prepare, and the draft may change meanwhile.
  const latest = (): string[] => idsIn(store.getState().client.drafts[key]);
  return {
    ids: idsIn(draft),
    add: (ids) => setDraft([...latest(), ...ids].join(' ')),
    remove(ids) {
      const others = latest().filter((id) => !ids.includes(id));
      setDraft(others.join(' '));
    },
  };
}
