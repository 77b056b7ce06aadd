import { routes } from '@sbm/contract';
import { useEffect, type ReactNode } from 'react';
import { SettingsScreen } from '@/business';
import { useMe, useSync } from '@/sync';
import {
  Button,
  FormError,
  FormText,
  keyboards,
  Row,
  Section,
  useForm,
  useLeaveGuard,
  useSubmit,
  useToast,
} from '@/ui';
import { roles } from './roles';

const ownName = routes.updateMe.input.pick({ name: true });

export function ProfileScreen({ bottom }: { bottom: ReactNode }): ReactNode {
  const { name, email, role } = useMe();
  const { enqueue } = useSync();
  const toast = useToast();
  const form = useForm(ownName, { name });
  const { reset, formState } = form;
  useLeaveGuard(formState.isDirty);
  useEffect(() => reset({ name }), [name, reset]);
  const { submit, busy } = useSubmit(form, async (changes) => {
    await enqueue('updateMe', changes);
    reset(changes);
    toast('Name saved');
  });

  return (
    <SettingsScreen
      title="Your profile"
      action={<Button label="Save" busy={busy} disabled={!formState.isDirty} onPress={submit} />}
    >
      <FormText
        form={form}
        name="name"
        label="Your name"
        hint="Your team sees it beside the texts you send."
        autoComplete="name"
        onSubmitEditing={submit}
        {...keyboards.name}
      />
      <FormError form={form} />
      <Section>
        <Row title="Sign-in e-mail" subtitle={email} />
        <Row title={roles[role].label} subtitle={roles[role].detail} />
      </Section>
      {bottom}
    </SettingsScreen>
  );
}
