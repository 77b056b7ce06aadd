import { routes } from '@sbm/contract';
import type { ReactNode } from 'react';
import { SyncError, useSync } from '@/sync';
import { Button, Column, FormText, keyboards, useForm, useIsDesk, useSubmit } from '@/ui';
import { EntryScreen } from './entry-screen';
import { SignInFailure } from './sign-in-failure';
import type { StepProps } from './sign-in-step';

export function EmailStep({ step, onStep }: StepProps): ReactNode {
  const { call } = useSync();
  const isDesk = useIsDesk();
  const form = useForm(routes.requestSignInCode.input, { email: step.email });
  const { errors, isSubmitted } = form.formState;
  const { submit, busy } = useSubmit(form, async ({ email }) => {
    try {
      await call('requestSignInCode', { email });
      onStep({ name: 'code', email });
    } catch (error) {
      if (!(error instanceof SyncError && error.code === 'too_many_codes')) throw error;
      // The codes already mailed still work, so there must be a place to type one.
      onStep({ name: 'code', email, failure: error.message });
    }
  });

  return (
    <EntryScreen
      tall
      title="Sign in"
      message="We’ll e-mail you a code. New here? The same code gets your business started."
    >
      <SignInFailure reason={isSubmitted ? errors.root?.message : step.failure} />
      <FormText
        form={form}
        name="email"
        label="E-mail"
        autoFocus={isDesk}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
        {...keyboards.email}
      />
      <Column gap="sm">
        <Button label="Send sign-in code" busy={busy} onPress={submit} />
        <Button
          label="I have an invite code"
          variant="quiet"
          onPress={() => onStep({ name: 'invite', email: form.getValues('email') })}
        />
      </Column>
    </EntryScreen>
  );
}
