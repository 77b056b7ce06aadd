import Banknote from 'lucide-react-native/icons/banknote';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useList } from '@/sync';
import { Button, messageOf, Row, Section } from '@/ui';
import { BillSheet } from './bill/bill-sheet';
import type { BillMode } from './bill/use-bill-form';
import { useOpenEntry } from './detail/use-open-entry';
import { EntryRow, timeOf } from './entry';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

interface PaymentsSectionProps {
  contactId: string;
  jobId?: string;
  /** The first row. */
  summary?: ReactNode;
  /** False where the screen has its own button for it. */
  offersRequest?: boolean;
}

/** The requests and payments of a contact, or of one of their jobs, newest first. */
export function PaymentsSection({
  contactId,
  jobId,
  summary,
  offersRequest = true,
}: PaymentsSectionProps): ReactNode {
  const whose = jobId ? { jobId } : { contactId };
  const requests = useList('listPaymentRequests', whose);
  const payments = useList('listPayments', whose);
  const { open, sheet } = useOpenEntry();
  const [mode, setMode] = useState<BillMode>();
  const [count, setCount] = useState(FIRST_SHOWN);

  const lists = [requests, payments];
  const failed = lists.filter(({ error }) => error);
  const unfinished = lists.filter(({ hasMore }) => hasMore);
  // A paid request shows as its payment.
  const entries = [...requests.items.filter(({ status }) => status !== 'paid'), ...payments.items];
  entries.sort((a, b) => timeOf(b).localeCompare(timeOf(a)));

  function showMore(): void {
    setCount(count + MORE_SHOWN);
    for (const list of unfinished) list.loadMore();
  }

  return (
    <View role="group" aria-label="Payments">
      <Section title="Payments">
        {summary}
        {entries.slice(0, count).map((entry) => (
          <EntryRow key={entry.id} entry={entry} onPress={() => open(entry)} />
        ))}
        {lists.some(({ status }) => status === 'loading') && <Row title="Loading…" />}
        {failed[0] && (
          <Row
            title="Try loading payments again"
            subtitle={messageOf(failed[0].error)}
            onPress={() => failed.forEach((list) => list.retry())}
          />
        )}
        {(entries.length > count || unfinished.length > 0) && (
          <Button compact variant="link" label="Show more payments" onPress={showMore} />
        )}
        {offersRequest && (
          <Row icon={DollarSign} title="Request payment" onPress={() => setMode('request')} />
        )}
        <Row icon={Banknote} title="Record cash or cheque" onPress={() => setMode('record')} />
      </Section>
      {sheet}
      {mode && <BillSheet {...{ mode, contactId, jobId }} onClose={() => setMode(undefined)} />}
    </View>
  );
}
