import { INVITE_DAYS, routes } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { NeedsConnection } from '@/business';
import { useSync } from '@/sync';
import {
  Button,
  Chip,
  Field,
  FormError,
  FormText,
  Inline,
  keyboards,
  Sheet,
  useForm,
  useSubmit,
  useToast,
} from '@/ui';
import { roles } from './roles';

export function NewInviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { call } = useSync();
  const toast = useToast();
  const form = useForm(routes.createInvite.input, { email: '', name: '', role: 'member' });
  const { isDirty, errors } = form.formState;
  const { value: chosen = 'member', onChange } = useController({
    control: form.control,
    name: 'role',
  }).field;
  const { submit, busy } = useSubmit(form, async (invite) => {
    await call('createInvite', invite);
    onClose();
    toast(`Invite sent to ${invite.email}`);
  });

  return (
    <Sheet
      title="Invite someone"
      changed={isDirty}
      onClose={onClose}
      footer={<Button label="Send invite" busy={busy} onPress={submit} />}
    >
      {errors.root ? <FormError form={form} /> : <NeedsConnection to="send an invite" />}
      <FormText
        form={form}
        name="email"
        label="E-mail"
        hint={`They get a code that works for ${INVITE_DAYS} days.`}
        autoFocus
        autoComplete="off"
        onSubmitEditing={submit}
        blurOnSubmit={false}
        {...keyboards.email}
      />
      <FormText
        form={form}
        name="name"
        label="Name (optional)"
        autoComplete="off"
        onSubmitEditing={submit}
        blurOnSubmit={false}
        {...keyboards.name}
      />
      <Field label="Role" hint={roles[chosen].detail}>
        <Inline role="group" aria-label="Role" gap="sm">
          {(['member', 'owner'] as const).map((role) => (
            <Chip
              key={role}
              label={roles[role].label}
              chosen={role === chosen}
              onPress={() => onChange(role)}
            />
          ))}
        </Inline>
      </Field>
    </Sheet>
  );
}
