import { isOutstanding, paymentRequestKind } from '@sbm/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { useStored, useTimeView } from '@/sync';
import { Button, Notice, Row, Section, Sheet, Text, useCopy } from '@/ui';
import { isUnsent } from '../balance';
import { BillSheet } from '../bill/bill-sheet';
import { BilledLinks } from '../billed-links';
import { EntryHeading } from '../entry';
import { useRefusal } from '../use-money';
import { describeRequest, useRequestActions } from './use-request-actions';

export function RequestSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const request = useStored(paymentRequestKind, id);
  const refusal = useRefusal(id);
  const timeView = useTimeView();
  const copy = useCopy();
  const { resend, cancel, failure } = useRequestActions(request, onClose);
  const [recording, setRecording] = useState(false);
  if (!request?.contactId) return null;

  const { contactId, jobId, linkUrl } = request;
  if (recording) return <BillSheet mode="record" {...{ contactId, jobId, request, onClose }} />;
  const isOpen = isOutstanding(request);
  return (
    <Sheet
      title={request.isDeposit ? 'Deposit request' : 'Payment request'}
      onClose={onClose}
      notice={
        failure ? (
          <Notice tone="danger" message={failure} />
        ) : (
          isOpen && !isUnsent(request) && <NeedsConnection to="resend or cancel it" />
        )
      }
      footer={
        isOpen && (
          <>
            <Button variant="secondary" {...cancel} />
            <Button {...resend} />
          </>
        )
      }
    >
      <EntryHeading entry={request} />
      {!refusal && <Text color="muted">{describeRequest(request, timeView)}</Text>}
      {request.status !== 'cancelled' && (
        <Section>
          {!!linkUrl && <Row icon={Copy} title="Copy link" onPress={() => copy('Link', linkUrl)} />}
          {isOpen && (
            <Row icon={Banknote} title="Record cash or cheque" onPress={() => setRecording(true)} />
          )}
        </Section>
      )}
      <BilledLinks billed={request} onLeave={onClose} />
    </Sheet>
  );
}
