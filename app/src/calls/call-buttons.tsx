import { isTextable, type Conversation } from '@sbm/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/inbox/action-bar';
import { useConnection, useMe, useSync } from '@/sync';
import { Button, Row, useAction, useAttempt, useToast } from '@/ui';
import { PhoneSheet } from './phone-sheet';

type Customer = Pick<Conversation, 'contactId' | 'contactPhone'>;

interface CallerProps {
  customer: Customer;
  children: (press: { onPress: () => unknown; busy: boolean }) => ReactNode;
}

/** Gives a control the bridged call. A member's first call asks for their number on the way. */
function Caller({ customer: { contactId, contactPhone }, children }: CallerProps): ReactNode {
  const sync = useSync();
  const { hasPhone } = useMe();
  const connection = useConnection();
  const attempt = useAttempt();
  const toast = useToast();
  const { run, running } = useAction();
  const [asksForNumber, setAsksForNumber] = useState(false);

  async function ringMyPhone(): Promise<void> {
    if (connection === 'offline') throw new Error('You need a connection to start a call.');
    const { id } = await sync.call('openConversation', { contactId });
    await sync.call('startCall', { conversationId: id });
    toast('Your phone will ring. Pick up and press 1.');
  }

  const call = (): unknown => run('call', () => attempt(ringMyPhone()));
  if (!isTextable(contactPhone)) return null;
  return (
    <>
      {children({ onPress: hasPhone ? call : () => setAsksForNumber(true), busy: !!running })}
      {asksForNumber && (
        <PhoneSheet
          confirmLabel="Confirm and call"
          onProven={call}
          onClose={() => setAsksForNumber(false)}
        />
      )}
    </>
  );
}

export function CallAction({ customer }: { customer: Customer }): ReactNode {
  return (
    <Caller customer={customer}>
      {({ onPress, busy }) => (
        <ActionButton label={busy ? 'Calling…' : 'Call'} icon={Phone} onPress={onPress} />
      )}
    </Caller>
  );
}

export function CallButton({
  customer,
  label = 'Call',
}: {
  customer: Customer;
  label?: string;
}): ReactNode {
  return (
    <Caller customer={customer}>
      {(press) => <Button compact variant="secondary" label={label} icon={Phone} {...press} />}
    </Caller>
  );
}

export function CallRow({ customer }: { customer: Customer }): ReactNode {
  return (
    <Caller customer={customer}>
      {({ onPress, busy }) => (
        <Row
          icon={Phone}
          title={busy ? 'Calling…' : 'Call'}
          subtitle="From the business number"
          onPress={onPress}
        />
      )}
    </Caller>
  );
}
