import { formatPhone, routes } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useBusiness, useSync } from '@/sync';
import { Button, FormError, FormText, Sheet, Text, useForm, useSubmit, useToast } from '@/ui';
import { NeedsConnection } from './needs-connection';

export function DeleteBusinessSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { name, phoneNumber } = useBusiness();
  const { call } = useSync();
  const toast = useToast();
  const form = useForm(routes.deleteBusiness.input, { name: '' });
  const { submit, busy } = useSubmit(form, async (typed) => {
    await call('deleteBusiness', typed);
    toast(`${name} was deleted`);
  });

  return (
    <Sheet
      title="Delete this business?"
      onClose={onClose}
      footer={<Button variant="danger" label="Delete for good" busy={busy} onPress={submit} />}
    >
      <Text>
        All contacts, conversations, jobs and payment records are erased, with the accounts of
        everyone on the team. This cannot be undone, so download your data first.
      </Text>
      {!!phoneNumber && (
        <Text>
          You lose {formatPhone(phoneNumber)}. To keep it, move it to another carrier before you
          delete.
        </Text>
      )}
      <FormText
        form={form}
        name="name"
        label={`Type “${name}” to confirm`}
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <NeedsConnection to="delete the business" />
    </Sheet>
  );
}
