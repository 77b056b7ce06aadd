// How a request or a payment looks, wherever it is listed.
import {
  formatRecent,
  paymentMethodLabels,
  type Payment,
  type PaymentRequest,
} from '@sbm/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactNode } from 'react';
import { useTimeView } from '@/sync';
import { Badge, Column, Inline, Row, Text } from '@/ui';
import { isUnsent } from './balance';
import { formatSums } from './books/totals';
import { useCurrency, usePayerName, useRefusal } from './use-money';

export type Entry = Payment | PaymentRequest;

type Mark = ComponentProps<typeof Badge>;

const requestMarks: Record<PaymentRequest['status'], Mark> = {
  sent: { label: 'Unpaid', tone: 'warning', icon: Clock },
  paid: { label: 'Paid', tone: 'success', icon: Check },
  failed: { label: 'Failed', tone: 'danger', icon: CircleAlert },
  expired: { label: 'Expired', tone: 'warning', icon: TriangleAlert },
  cancelled: { label: 'Cancelled', icon: Ban },
};

export function isPayment(entry: Entry): entry is Payment {
  return 'method' in entry;
}

export function timeOf(entry: Entry): string {
  return isPayment(entry) ? entry.paidAt : entry.createdAt;
}

function markOf(entry: Entry): Mark {
  if (isUnsent(entry)) return { ...requestMarks.sent, label: 'Queued' };
  if (!isPayment(entry)) return requestMarks[entry.status];
  const { isVoid, dispute, refundingCents, refundedCents, amountCents } = entry;
  if (isVoid) return { label: 'Void', icon: Ban };
  if (dispute === 'open') return { ...requestMarks.failed, label: 'Disputed' };
  if (dispute === 'lost') return { label: 'Dispute lost', icon: Undo2 };
  if (refundingCents > 0) return { label: 'Refunding', tone: 'warning', icon: Undo2 };
  if (refundedCents === 0) return requestMarks.paid;
  return { label: refundedCents < amountCents ? 'Part refunded' : 'Refunded', icon: Undo2 };
}

export function EntryBadge({ entry }: { entry: Entry }): ReactNode {
  if (!useRefusal(entry.id)) return <Badge {...markOf(entry)} />;
  return <Badge {...requestMarks.failed} label={isPayment(entry) ? 'Not recorded' : 'Not sent'} />;
}

export function useAmount(entry: Entry): string {
  const usual = useCurrency();
  const currency = isUnsent(entry) ? usual : entry.currency;
  return formatSums([{ currency, cents: entry.amountCents }], usual);
}

/** The top of an entry's own sheet or screen. */
export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  return (
    <Column gap="xs">
      <Inline wrap gap="md">
        <Text variant="display">{useAmount(entry)}</Text>
        <EntryBadge entry={entry} />
      </Inline>
      {!!entry.description && <Text>{entry.description}</Text>}
    </Column>
  );
}

interface EntryRowProps {
  entry: Entry;
  /** For a list of several customers. */
  named?: boolean;
  onPress?: () => void;
}

export function EntryRow({ entry, named, onPress }: EntryRowProps): ReactNode {
  const name = usePayerName(entry);
  const when = formatRecent(timeOf(entry), useTimeView());
  const asked = !isPayment(entry) && entry.isDeposit ? 'Deposit' : 'Request';
  const sort = isPayment(entry) ? paymentMethodLabels[entry.method] : asked;
  return (
    <Row
      title={named ? name : entry.description || 'Payment'}
      subtitle={[named && entry.description, `${sort} · ${when}`].filter(Boolean).join('\n')}
      onPress={onPress}
      trailing={
        <Column align="flex-end" gap="xxs">
          <Text variant="strong">{useAmount(entry)}</Text>
          <EntryBadge entry={entry} />
          {isPayment(entry) && !!entry.warning && (
            <Badge label="Check this" tone="accent" icon={TriangleAlert} />
          )}
        </Column>
      }
    />
  );
}
