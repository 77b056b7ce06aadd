import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button, FormError, Sheet, useAttempt, useConfirm, useSubmit, type Form } from '@/ui';
import { NeedsConnection } from './needs-connection';

interface Deletion {
  title: string;
  message: string;
  run: () => Promise<unknown>;
}

interface EntrySheetProps<Typed extends FieldValues, Checked> {
  /** What the list holds: "saved reply". */
  noun: string;
  form: Form<Typed, Checked>;
  onSave: (values: Checked) => Promise<unknown>;
  /** Left out for a new entry. */
  deletion?: Deletion;
  onClose: () => void;
  children: ReactNode;
}

/** Adds, changes or deletes one entry of a list in Settings. */
export function EntrySheet<Typed extends FieldValues, Checked>({
  noun,
  form,
  onSave,
  deletion,
  onClose,
  children,
}: EntrySheetProps<Typed, Checked>): ReactNode {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { isDirty } = useFormState({ control: form.control });
  const { submit, busy } = useSubmit(form, (values) => onSave(values).then(() => onClose()));

  async function remove({ run, ...question }: Deletion): Promise<void> {
    const agreed = await confirm({ ...question, confirmLabel: 'Delete', danger: true });
    if (agreed && (await attempt(run()))) onClose();
  }

  return (
    <Sheet
      title={`${deletion ? 'Edit' : 'New'} ${noun}`}
      changed={isDirty}
      onClose={onClose}
      footer={
        <>
          {deletion && (
            <Button label="Delete" variant="danger" icon={Trash} onPress={() => remove(deletion)} />
          )}
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      {children}
      <FormError form={form} />
      <NeedsConnection to="save changes" />
    </Sheet>
  );
}
