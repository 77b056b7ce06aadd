import { formatMoney, type Conversation, type Message, type PaymentRequest } from '@sbm/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/inbox';
import { useConnection, useEntity } from '@/sync';
import { Button, Icon, makeStyles, Notice, radius, sizes, space, Text, Touchable } from '@/ui';
import { isUnsent } from './balance';
import { BillSheet } from './bill/bill-sheet';
import { useOpenEntry } from './detail/use-open-entry';
import { EntryBadge, isPayment, useAmount } from './entry';
import { useKnownMoney } from './use-money';

export function RequestPaymentAction({ conversation }: { conversation: Conversation }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        label="Request payment"
        caption="Payment"
        icon={DollarSign}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BillSheet
          mode="request"
          contactId={conversation.contactId}
          conversation={conversation}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** What waits in the outbox has no place in the thread yet. */
export function QueuedPayments({ contactId }: { contactId: string }): ReactNode {
  const { requests, payments } = useKnownMoney();
  const { open, sheet } = useOpenEntry();
  const isOffline = useConnection() === 'offline';
  const queued = [...requests, ...(isOffline ? payments : [])].filter(
    (entry) => entry.contactId === contactId && isUnsent(entry),
  );
  return (
    <>
      {queued.map((entry) => (
        <Notice
          key={entry.id}
          banner
          tone="warning"
          icon={Clock}
          message={`${isPayment(entry) ? 'Your entry of' : 'The request for'} ${formatMoney(entry.amountCents)} will go when you reconnect.`}
        >
          <Button compact variant="quiet" label="Show" onPress={() => open(entry)} />
        </Notice>
      ))}
      {sheet}
    </>
  );
}

function StatusTag({ request }: { request: PaymentRequest }): ReactNode {
  const { open, sheet } = useOpenEntry();
  return (
    <>
      <Touchable aria-haspopup="dialog" onPress={() => open(request)} style={useStyles().tag}>
        <Text variant="heading">{useAmount(request)}</Text>
        <EntryBadge entry={request} />
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
      {sheet}
    </>
  );
}

/** The live status under a text that carries a link to pay. */
export function RequestStatus({ message: { subjectId } }: { message: Message }): ReactNode {
  const { entity } = useEntity('getPaymentRequest', subjectId ? { requestId: subjectId } : null);
  return entity && <StatusTag request={entity} />;
}

const useStyles = makeStyles((colors) => ({
  tag: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
