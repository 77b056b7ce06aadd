import type { Conversation } from '@sbm/contract';
import { memo, type ReactNode } from 'react';
import { AddPictureButton, type PictureInput } from '@/media';
import { SavedReplyButton } from '@/templates/saved-reply-button';
import { ComposerTools, type ComposerMode } from './composer-tools';
import { SendLaterButton } from './teamwork/send-later';
import { EndWaitButton } from './teamwork/waiting';

interface ReplyToolsProps {
  conversation: Conversation;
  isBlocked: boolean;
  canSend: boolean;
  isPreparingPictures: boolean;
  onMode: (mode: ComposerMode) => void;
  onPickPictures: PictureInput['pick'];
  onSavedReply: (words: string) => void;
  onSendLater: (sendAt: string) => unknown;
}

/** The line under a reply. It is not handed the words, so that typing does not draw it again. */
export const ReplyTools = memo(function ReplyTools({
  conversation,
  isBlocked,
  canSend,
  isPreparingPictures,
  onMode,
  onPickPictures,
  onSavedReply,
  onSendLater,
}: ReplyToolsProps): ReactNode {
  return (
    <ComposerTools
      mode="text"
      onMode={onMode}
      end={
        canSend ? (
          <SendLaterButton onChoose={onSendLater} />
        ) : (
          <EndWaitButton conversation={conversation} />
        )
      }
    >
      {!isBlocked && (
        <>
          <AddPictureButton input={{ pick: onPickPictures, isBusy: isPreparingPictures }} />
          <SavedReplyButton contactName={conversation.contactName} onChoose={onSavedReply} />
        </>
      )}
    </ComposerTools>
  );
});
