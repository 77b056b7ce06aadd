import {
  formatDayAndTime,
  formatMoney,
  LINK_DAYS,
  type PaymentRequest,
  type TimeView,
} from '@sbm/contract';
import { useConnection, useSync } from '@/sync';
import { useAction, useConfirm, useToast } from '@/ui';
import { isUnsent } from '../balance';
import { useRefusal } from '../use-money';

export function describeRequest(request: PaymentRequest, timeView: TimeView): string {
  if (isUnsent(request)) return 'It will be texted when you reconnect.';
  const { status, expiresAt, paidAt } = request;
  const when = formatDayAndTime(paidAt ?? expiresAt, timeView);
  return {
    sent: `The link is good until ${when}.`,
    failed: `Their payment failed. They can try the same link again until ${when}.`,
    expired: `The link has expired. Resending opens it for another ${LINK_DAYS} days.`,
    paid: `Paid: ${when}. The link is now their receipt.`,
    cancelled: 'The link no longer takes payment.',
  }[status];
}

interface Press {
  label: string;
  busy: boolean;
  disabled: boolean;
  onPress: () => unknown;
}

/** The props of a request's Resend and Cancel buttons. */
export function useRequestActions(
  request: PaymentRequest | undefined,
  onResent: () => void,
): { resend: Press; cancel: Press; failure: string | undefined } {
  const sync = useSync();
  const confirm = useConfirm();
  const toast = useToast();
  const isOffline = useConnection() === 'offline';
  const refusal = useRefusal(request?.id ?? '');
  const { run, running, failure } = useAction<string>();
  const isQueued = !!request && isUnsent(request);

  async function resend({ id }: PaymentRequest): Promise<void> {
    if (isQueued) return sync.retryWrite(id);
    await sync.call('resendPaymentRequest', { requestId: id });
    toast('Link sent again');
    onResent();
  }

  async function cancel({ id, amountCents }: PaymentRequest): Promise<void> {
    const agreed = await confirm({
      title: `Cancel the request for ${formatMoney(amountCents)}?`,
      message: isQueued ? 'It will not be texted.' : 'Its link will stop taking payment.',
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (!agreed) return;
    // A queued one may have gone while the question was open, so nothing here says it is cancelled.
    await (isQueued ? sync.discardWrite(id) : sync.call('cancelPaymentRequest', { requestId: id }));
  }

  function press(label: string, work: typeof resend, disabled: boolean): Press {
    const onPress = (): unknown => request && run(label, () => work(request));
    return { label, disabled, busy: running === label, onPress };
  }

  return {
    resend: press('Resend link', resend, isOffline || (isQueued && !refusal)),
    cancel: press('Cancel request', cancel, isQueued ? !isOffline && !refusal : isOffline),
    failure: failure ?? refusal?.message,
  };
}
