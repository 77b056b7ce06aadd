import { commonPlaceholders, savedReplyDetails, type SavedReply } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { EntrySheet } from '@/business';
import { useSync } from '@/sync';
import { FormText, useForm } from '@/ui';
import { TemplateField } from './template-field';

interface SavedReplySheetProps {
  /** Left out for a new one. */
  reply?: SavedReply;
  onClose: () => void;
}

export function SavedReplySheet({ reply, onClose }: SavedReplySheetProps): ReactNode {
  const { call } = useSync();
  const form = useForm(savedReplyDetails, { title: reply?.title ?? '', body: reply?.body ?? '' });
  const body = useController({ control: form.control, name: 'body' });

  return (
    <EntrySheet
      noun="saved reply"
      form={form}
      onSave={(details) =>
        reply
          ? call('updateSavedReply', { savedReplyId: reply.id, ...details })
          : call('createSavedReply', details)
      }
      deletion={
        reply && {
          title: `Delete “${reply.title}”?`,
          message: 'It goes for the whole team. Texts that were sent with it stay.',
          run: () => call('deleteSavedReply', { savedReplyId: reply.id }),
        }
      }
      onClose={onClose}
    >
      <FormText
        form={form}
        name="title"
        label="Title"
        placeholder="Running late"
        autoFocus={!reply}
      />
      <TemplateField
        label="Reply"
        value={body.field.value}
        onChange={body.field.onChange}
        placeholders={commonPlaceholders}
        error={body.fieldState.error?.message}
      />
    </EntrySheet>
  );
}
