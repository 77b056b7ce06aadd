import { formatMoney, nameOrNumber, whyNotTextable, type Conversation } from '@sbm/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { useConnection, useEntity, useTimeView } from '@/sync';
import { Button, Chip, Column, FormError, Inline, Notice, Sheet, Text } from '@/ui';
import { describeRequest, useRequestActions } from '../detail/use-request-actions';
import { BillFields, JobChoice } from './bill-fields';
import { useBillForm, type BillMode } from './use-bill-form';
import { useDebt, type Billed } from './use-debt';

const wording = {
  request: {
    title: 'Request payment',
    choice: 'Text a link',
    action: 'Send request',
    offline: 'You’re offline. The request will wait, and go when you reconnect.',
  },
  record: {
    title: 'Record payment',
    choice: 'Cash, cheque or other',
    action: 'Record payment',
    offline: 'You’re offline. This is kept on your device until you reconnect.',
  },
};

interface BillSheetProps extends Billed {
  mode: BillMode;
  /** Names the customer while their contact has not loaded. */
  conversation?: Conversation;
  onOpenJob?: () => void;
  onClose: () => void;
}

/** Asks for money by text, or records money in hand. */
export function BillSheet({
  mode: firstMode,
  conversation,
  onOpenJob,
  onClose,
  ...billed
}: BillSheetProps): ReactNode {
  const [mode, setMode] = useState(firstMode);
  const timeView = useTimeView();
  const isOffline = useConnection() === 'offline';
  const debt = useDebt(billed);
  const { openRequest, requestedCents } = debt;
  const { form, changed, submit, busy } = useBillForm(mode, debt, onClose);
  const { resend, cancel, failure } = useRequestActions(openRequest, onClose);

  const contact = useEntity('getContact', { contactId: billed.contactId }).entity;
  const copy = conversation ?? debt.job;
  const name = contact?.name ?? copy?.contactName ?? '';
  const words = wording[mode];
  const isSecondLink = mode === 'request' && requestedCents > 0 && !busy;
  const untextable =
    mode === 'request' && contact && whyNotTextable(contact.phone, contact.consent, 'personal');

  const top = (
    <Column>
      <Inline wrap justify="space-between">
        <Text variant="strong">
          {nameOrNumber(name, contact?.phone ?? copy?.contactPhone ?? '')}
        </Text>
        {onOpenJob && <Button compact variant="link" label="Open job" onPress={onOpenJob} />}
      </Inline>
      <Inline wrap role="group" aria-label="How they pay" gap="sm">
        {(['request', 'record'] as const).map((one) => (
          <Chip
            key={one}
            label={wording[one].choice}
            chosen={one === mode}
            onPress={() => setMode(busy ? mode : one)}
          />
        ))}
      </Inline>
    </Column>
  );

  if (isSecondLink) {
    return (
      <Sheet
        title={words.title}
        onClose={onClose}
        footer={
          openRequest && (
            <>
              <Button variant="secondary" {...cancel} />
              <Button {...resend} />
            </>
          )
        }
      >
        {top}
        <JobChoice debt={debt} />
        <Notice
          tone="warning"
          title={`A request for ${formatMoney(requestedCents)} is still open on this job`}
          message={`${openRequest ? describeRequest(openRequest, timeView) : ''} To ask for another amount, cancel it first.`.trim()}
        />
        {!!failure && <Notice tone="danger" message={failure} />}
        {cancel.disabled && <NeedsConnection to="resend or cancel it" />}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={words.title}
      changed={changed}
      onClose={onClose}
      notice={
        <>
          <FormError form={form} />
          {isOffline && <Notice tone="warning" icon={WifiOff} message={words.offline} />}
          {!!untextable && <Notice tone="warning" message={untextable} />}
        </>
      }
      footer={<Button label={words.action} busy={busy} disabled={!!untextable} onPress={submit} />}
    >
      {top}
      <JobChoice debt={debt} />
      {debt.looseRequests.map(({ id, amountCents, description }) => (
        <Notice
          key={id}
          message={`They already have an unpaid request: ${formatMoney(amountCents)} for ${description}.`}
        />
      ))}
      <BillFields mode={mode} form={form} debt={debt} contactName={name} onSubmit={submit} />
      {mode === 'record' && openRequest && (
        <Notice
          message={`This closes the open link for ${formatMoney(requestedCents)}, so they can’t pay twice.`}
        />
      )}
    </Sheet>
  );
}
