import { formatPhone, routes } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { useSync } from '@/sync';
import {
  Button,
  FormError,
  FormText,
  Inline,
  keyboards,
  Sheet,
  Text,
  useAttempt,
  useForm,
  useSubmit,
  useToast,
} from '@/ui';

interface PhoneSheetProps {
  /** Says what happens once the code is right. */
  confirmLabel?: string;
  onProven: () => unknown;
  onClose: () => void;
}

/** Takes a member's own number, and then the code that is texted to it. */
export function PhoneSheet({
  confirmLabel = 'Confirm',
  onProven,
  onClose,
}: PhoneSheetProps): ReactNode {
  const { call } = useSync();
  const attempt = useAttempt();
  const toast = useToast();
  const [textedTo, setTextedTo] = useState<string>();
  const numberForm = useForm(routes.requestPhoneCode.input, { phone: '' });
  const codeForm = useForm(routes.proveMyPhone.input, { code: '' });

  async function textCode(phone: string): Promise<void> {
    await call('requestPhoneCode', { phone });
    codeForm.reset();
    setTextedTo(phone);
  }

  const asking = useSubmit(numberForm, ({ phone }) => textCode(phone));
  const proving = useSubmit(codeForm, async ({ code }) => {
    await call('proveMyPhone', { code });
    onClose();
    onProven();
  });
  const { submit, busy } = textedTo ? proving : asking;
  const field = { autoFocus: true, enterKeyHint: 'go', onSubmitEditing: submit } as const;

  return (
    <Sheet
      title="Your own phone"
      changed={numberForm.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={textedTo ? confirmLabel : 'Text me a code'} busy={busy} onPress={submit} />
      }
    >
      {textedTo ? (
        <>
          <Text color="muted">We texted a 6-digit code to {formatPhone(textedTo)}.</Text>
          <FormText
            key="code"
            form={codeForm}
            name="code"
            label="Code"
            autoComplete="one-time-code"
            {...field}
            {...keyboards.digits}
          />
          <FormError form={codeForm} />
          <Inline wrap justify="space-between">
            <Button
              compact
              variant="quiet"
              label="Change number"
              onPress={() => setTextedTo(undefined)}
            />
            <Button
              compact
              variant="link"
              label="Send a new code"
              onPress={() => attempt(textCode(textedTo).then(() => toast('New code sent')))}
            />
          </Inline>
        </>
      ) : (
        <>
          <Text color="muted">
            Business calls ring your own phone, both ways. Customers only ever see the business
            number.
          </Text>
          <FormText
            key="phone"
            form={numberForm}
            name="phone"
            label="Your mobile number"
            autoComplete="tel"
            {...field}
            {...keyboards.phone}
          />
          <FormError form={numberForm} />
        </>
      )}
      <NeedsConnection to="add your number" />
    </Sheet>
  );
}
