import { commonPlaceholders, savedReplyDetails, type SavedReply } from '@sbm/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { NeedsConnection } from '@/business';
import { useSync } from '@/sync';
import {
  Button,
  FormError,
  FormText,
  Sheet,
  useAttempt,
  useConfirm,
  useForm,
  useSubmit,
} from '@/ui';
import { TemplateField } from './template-field';

interface SavedReplySheetProps {
  /** Left out for a new one. */
  reply?: SavedReply;
  onClose: () => void;
}

export function SavedReplySheet({ reply, onClose }: SavedReplySheetProps): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const form = useForm(savedReplyDetails, { title: reply?.title ?? '', body: reply?.body ?? '' });
  const body = useController({ control: form.control, name: 'body' });
  const { submit, busy } = useSubmit(form, async (details) => {
    if (reply) await call('updateSavedReply', { savedReplyId: reply.id, ...details });
    else await call('createSavedReply', details);
    onClose();
  });

  async function remove({ id, title }: SavedReply): Promise<void> {
    const agreed = await confirm({
      title: `Delete “${title}”?`,
      message: 'It goes for the whole team. Texts that were sent with it stay.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && (await attempt(call('deleteSavedReply', { savedReplyId: id })))) onClose();
  }

  return (
    <Sheet
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      changed={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {reply && (
            <Button label="Delete" variant="danger" icon={Trash} onPress={() => remove(reply)} />
          )}
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }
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
      <FormError form={form} />
      <NeedsConnection to="save changes" />
    </Sheet>
  );
}
