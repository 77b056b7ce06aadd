import { routes, SIGN_IN_FAILED } from '@sbm/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useSync } from '@/sync';
import {
  Button,
  FormText,
  HEADING_FONT,
  Inline,
  keyboards,
  messageOf,
  space,
  typeScale,
  useForm,
  useSubmit,
  useToast,
} from '@/ui';
import { EntryScreen } from './entry-screen';
import { SignInFailure } from './sign-in-failure';
import type { StepProps } from './sign-in-step';

function useAndroidBack(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Takes a mailed code or an invite code. The server ignores spaces, dashes and letter case. */
export function CodeStep({ step, onStep }: StepProps): ReactNode {
  const { signIn, call } = useSync();
  const toast = useToast();
  const [failure, setFailure] = useState(step.failure);
  const [isMailing, setIsMailing] = useState(false);
  const form = useForm(routes.signIn.input, { email: step.email, code: '' });
  const isInvite = step.name === 'invite';

  function fail(error: unknown): void {
    setFailure(messageOf(error));
    form.setFocus('code');
  }

  const { submit, busy } = useSubmit(form, async (credentials) => {
    setFailure(undefined);
    await signIn(credentials).catch(fail);
  });

  async function mailAgain(): Promise<void> {
    setFailure(undefined);
    setIsMailing(true);
    await call('requestSignInCode', { email: step.email }).then(() => {
      form.resetField('code');
      form.setFocus('code');
      toast('New code sent');
    }, fail);
    setIsMailing(false);
  }

  function cancel(): void {
    if (!busy) onStep({ name: 'email', email: form.getValues('email'), failure: SIGN_IN_FAILED });
  }
  useAndroidBack(cancel);

  const codeField = {
    form,
    name: 'code',
    enterKeyHint: 'go',
    onSubmitEditing: submit,
    autoCorrect: false,
    style: styles.code,
  } as const;
  return (
    <EntryScreen
      title={isInvite ? 'Join your team' : 'Check your e-mail'}
      message={
        isInvite
          ? 'Enter the address that was invited, and the 12-character code from the invite.'
          : `We sent an 8-digit code to ${step.email}.`
      }
    >
      <SignInFailure reason={failure} />
      {isInvite ? (
        <>
          <FormText
            form={form}
            name="email"
            label="E-mail"
            autoFocus={!step.email}
            autoComplete="email"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('code')}
            {...keyboards.email}
          />
          <FormText
            {...codeField}
            label="Invite code"
            autoFocus={!!step.email}
            autoCapitalize="characters"
            autoComplete="off"
          />
        </>
      ) : (
        <FormText
          {...codeField}
          label="Sign-in code"
          autoFocus
          autoComplete="one-time-code"
          {...keyboards.digits}
        />
      )}
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Inline wrap justify={isInvite ? 'center' : 'space-between'}>
        <Button label="Cancel" variant="quiet" onPress={cancel} />
        {!isInvite && (
          <Button label="Send a new code" variant="link" busy={isMailing} onPress={mailAgain} />
        )}
      </Inline>
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: HEADING_FONT,
    fontSize: typeScale.title.fontSize,
    letterSpacing: space.xs,
    textAlign: 'center',
  },
});
