import {
  formatMoney,
  paymentRoutes,
  refundableCents,
  shapeOf,
  typedMoney,
  type Payment,
} from '@sbm/contract';
import type { ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { useConnection, useSync } from '@/sync';
import { Button, FormError, FormText, Sheet, useConfirm, useForm, useSubmit, useToast } from '@/ui';
import { amountField } from '../bill/amount-field';
import { usePayerName } from '../use-money';

const refundAmount = paymentRoutes.refundPayment.input.shape.amountCents.unwrap();

export function RefundSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const toast = useToast();
  const name = usePayerName(payment);
  const isOffline = useConnection() === 'offline';
  const isOnCard = payment.method === 'card';
  const most = refundableCents(payment);
  const limited = refundAmount.max(most, `You can refund at most ${formatMoney(most)}.`);
  const form = useForm(shapeOf.object({ amountCents: typedMoney.pipe(limited) }), {
    amountCents: formatMoney(most),
  });

  const { submit, busy } = useSubmit(form, async ({ amountCents }) => {
    const agreed = await confirm({
      title: `Refund ${formatMoney(amountCents)} to ${name}?`,
      message: isOnCard
        ? 'It goes back the way they paid. This cannot be undone.'
        : 'This only records the refund, so hand the money back yourself. It cannot be undone.',
      confirmLabel: `Refund ${formatMoney(amountCents)}`,
      danger: true,
    });
    if (!agreed) return;
    await call('refundPayment', { paymentId: payment.id, amountCents });
    toast(isOnCard ? 'Refund started' : 'Refund recorded');
    onClose();
  });

  return (
    <Sheet
      title="Refund"
      onClose={onClose}
      footer={<Button label="Refund" busy={busy} disabled={isOffline} onPress={submit} />}
    >
      <FormText
        form={form}
        name="amountCents"
        hint={`All of ${formatMoney(most)}, or a part of it.`}
        onSubmitEditing={submit}
        {...amountField}
      />
      <FormError form={form} />
      <NeedsConnection to="refund" />
    </Sheet>
  );
}
