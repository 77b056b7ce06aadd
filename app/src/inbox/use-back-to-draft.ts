import type { Message } from '@sbm/contract';
import { useDraft } from '@/sync';
import { useDraftPictureIds } from './use-draft-picture-ids';

/** Gives the function that puts a text which never went back in the composer. */
export function useBackToDraft({ conversationId, body, attachments }: Message): () => void {
  const [draft, setDraft] = useDraft(conversationId);
  const pictures = useDraftPictureIds(conversationId);
  return () => {
    setDraft([body, draft].filter(Boolean).join('\n'));
    pictures.add(attachments.map(({ id }) => id));
  };
}
