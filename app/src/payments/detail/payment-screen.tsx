import {
  formatDayAndTime,
  formatMoney,
  NO_REFUND_IN_DISPUTE,
  paymentMethodLabels,
  refundableCents,
  type Payment,
} from '@sbm/contract';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { useConnection, useEntity, useMe, useSync, useTimeView } from '@/sync';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Inline,
  LoadingState,
  Notice,
  Row,
  Screen,
  ScrollScreen,
  Section,
  Text,
  useAttempt,
  useConfirm,
  useCopy,
} from '@/ui';
import { isUnsent } from '../balance';
import { BilledLinks } from '../billed-links';
import { EntryHeading } from '../entry';
import { RefundSheet } from './refund-sheet';

const frame = { sunken: true, title: 'Payment', back: '/payments' };

function Facts({ payment }: { payment: Payment }): ReactNode {
  const { method, paidAt, recordedByName, refundedCents, refundingCents, requestId } = payment;
  const wentBack = payment.dispute === 'lost' ? 'went back to them' : 'refunded';
  const timeView = useTimeView();
  const copy = useCopy();
  const asked = requestId && payment.contactId ? { requestId } : null;
  const request = useEntity('getPaymentRequest', asked).entity;
  return (
    <Section>
      <Row
        icon={method === 'card' ? CreditCard : Banknote}
        title={`${paymentMethodLabels[method]} · ${formatDayAndTime(paidAt, timeView)}`}
        subtitle={recordedByName ? `Recorded by ${recordedByName}` : 'Paid through the link'}
      />
      {refundedCents > 0 && (
        <Row icon={Undo2} title={`${formatMoney(refundedCents)} ${wentBack}`} />
      )}
      {refundingCents > 0 && (
        <Row icon={Undo2} title={`${formatMoney(refundingCents)} is on its way back`} />
      )}
      {request?.status === 'paid' && (
        <Row icon={Copy} title="Copy receipt link" onPress={() => copy('Link', request.linkUrl)} />
      )}
    </Section>
  );
}

function OwnerActions({ payment }: { payment: Payment }): ReactNode {
  const { call } = useSync();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [refunding, setRefunding] = useState(false);
  const disabled = useConnection() === 'offline' || isUnsent(payment);
  const isVoidable = payment.method !== 'card' && payment.refundedCents === 0;
  const button = { variant: 'secondary', disabled, style: { flexGrow: 1 } } as const;

  async function voidEntry(): Promise<void> {
    const agreed = await confirm({
      title: `Void this entry of ${formatMoney(payment.amountCents)}?`,
      message: 'For an entry made by mistake. It stops counting as paid. This cannot be undone.',
      confirmLabel: 'Void entry',
      danger: true,
    });
    if (agreed) await attempt(call('voidPayment', { paymentId: payment.id }));
  }

  return (
    <Column gap="sm">
      <NeedsConnection to={isVoidable ? 'refund or void' : 'refund'} />
      <Inline wrap gap="sm">
        <Button {...button} label="Refund" icon={Undo2} onPress={() => setRefunding(true)} />
        {isVoidable && <Button {...button} label="Void" icon={Ban} onPress={voidEntry} />}
      </Inline>
      {refunding && <RefundSheet payment={payment} onClose={() => setRefunding(false)} />}
    </Column>
  );
}

function OpenPayment({ payment }: { payment: Payment }): ReactNode {
  const { call } = useSync();
  const attempt = useAttempt();
  const isOwner = useMe().role === 'owner';
  const isDisputed = payment.dispute === 'open';
  const isLeft = !isDisputed && refundableCents(payment) > 0;
  return (
    <ScrollScreen {...frame}>
      {!!payment.warning && (
        <Notice tone="warning" title="Check this payment" message={payment.warning}>
          {isOwner && (
            <Button
              compact
              variant="quiet"
              label="Mark as checked"
              onPress={() => attempt(call('dismissPaymentWarning', { paymentId: payment.id }))}
            />
          )}
        </Notice>
      )}
      <EntryHeading entry={payment} />
      <Facts payment={payment} />
      <BilledLinks billed={payment} />
      {isDisputed && (
        <Text variant="small" color="muted">
          {NO_REFUND_IN_DISPUTE}
        </Text>
      )}
      {isLeft && isOwner && <OwnerActions payment={payment} />}
      {isLeft && !isOwner && (
        <Text variant="small" color="muted">
          Only an owner can refund or void a payment.
        </Text>
      )}
    </ScrollScreen>
  );
}

export function PaymentScreen({ id }: { id: string }): ReactNode {
  const { entity, status, error, retry } = useEntity('getPayment', { paymentId: id });
  if (entity) return <OpenPayment key={id} payment={entity} />;
  return (
    <Screen {...frame}>
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <ErrorState error={error} onRetry={retry} />}
      {status === 'gone' && (
        <EmptyState
          icon={Banknote}
          title="There is no such payment"
          message="Look for it in Payments, under Received."
        />
      )}
    </Screen>
  );
}
