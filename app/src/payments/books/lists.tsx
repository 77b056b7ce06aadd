import { formatDay, formatMoney, type Job } from '@sbm/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { openJob } from '@/schedule/job-row';
import { customerOf } from '@/schedule/names';
import { useList, useTimeView } from '@/sync';
import { Column, EmptyState, List, Row, Text, type Paged } from '@/ui';
import { withPayments } from '../balance';
import { BillSheet } from '../bill/bill-sheet';
import { useOpenEntry } from '../detail/use-open-entry';
import { EntryRow, type Entry } from '../entry';
import { useIsUnbilled, useKnownMoney } from '../use-money';
import { RequestSeveral } from './request-several';

function formatUnbilled({ priceCents, paidCents, refundedCents, requestedCents }: Job): string {
  if (priceCents === null) return 'No price';
  return formatMoney(priceCents - paidCents - refundedCents - requestedCents);
}

export function UnbilledJobs(): ReactNode {
  const timeView = useTimeView();
  const jobs = useList('listUnbilledJobs', {});
  const { payments } = useKnownMoney();
  const isUnbilled = useIsUnbilled();
  const [billed, bill] = useState<Job>();
  const unbilled = jobs.items.filter(isUnbilled).map((job) => withPayments(job, payments));
  return (
    <>
      <RequestSeveral unbilled={unbilled} />
      <List
        label="Jobs not billed"
        list={{ ...jobs, items: unbilled }}
        onOpen={bill}
        renderItem={(job) => (
          <Row
            title={customerOf(job)}
            subtitle={`${job.service}\n${formatDay(job.start, timeView)}`}
            trailing={
              <Column align="flex-end" gap="xxs">
                <Text variant="strong">{formatUnbilled(job)}</Text>
                <Text variant="label" color="accent">
                  Request
                </Text>
              </Column>
            }
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Nothing to bill"
            message="A completed job waits here until you request or record its payment."
          />
        }
      />
      {billed && (
        <BillSheet
          mode="request"
          contactId={billed.contactId}
          jobId={billed.id}
          onClose={() => bill(undefined)}
          onOpenJob={() => {
            bill(undefined);
            openJob(billed);
          }}
        />
      )}
    </>
  );
}

interface EntriesProps {
  label: string;
  list: Paged<Entry>;
  empty: { title: string; message: string };
}

export function Entries({ label, list, empty }: EntriesProps): ReactNode {
  const { open, sheet } = useOpenEntry();
  return (
    <>
      <List
        label={label}
        list={list}
        onOpen={open}
        renderItem={(entry) => <EntryRow named entry={entry} />}
        empty={<EmptyState icon={Wallet} {...empty} />}
      />
      {sheet}
    </>
  );
}

export function Outstanding(): ReactNode {
  return (
    <Entries
      label="Outstanding requests"
      list={useList('listPaymentRequests', { outstanding: true })}
      empty={{
        title: 'Nothing is outstanding',
        message: 'Request a payment from a job or a conversation. It stays here until it is paid.',
      }}
    />
  );
}

export function Received({ range }: { range: { from: string; to: string } }): ReactNode {
  return (
    <Entries
      label="Payments received"
      list={useList('listPayments', range)}
      empty={{ title: 'Nothing came in', message: 'Choose another period to see its payments.' }}
    />
  );
}
