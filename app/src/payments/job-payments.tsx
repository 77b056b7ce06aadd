// The money on a job's screen.
import { formatMoney, owedCents, type Job } from '@sbm/contract';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useState, type ReactNode } from 'react';
import { Button, Column, Text } from '@/ui';
import { awaitsMoney, isUnsent, overpaidCents, sumOf, withPayments } from './balance';
import { BillSheet } from './bill/bill-sheet';
import { PaymentsSection } from './payments-section';
import { useIsUnbilled, useKnownMoney } from './use-money';

function headline(job: Job): string {
  const owed = owedCents(job);
  if (owed === 0) return job.paidCents > 0 ? 'Paid in full' : 'No charge';
  if (owed && awaitsMoney(job)) return `${formatMoney(owed)} owed`;
  return `${formatMoney(job.paidCents)} paid`;
}

function Balance({ job, queuedCents }: { job: Job; queuedCents: number }): ReactNode {
  const { priceCents, paidCents, refundedCents } = job;
  const parts = {
    price: priceCents,
    paid: awaitsMoney(job) && paidCents,
    overpaid: overpaidCents(job),
    refunded: refundedCents,
  };
  const facts = Object.entries(parts).flatMap(([word, cents]) =>
    cents ? `${formatMoney(cents)} ${word}` : [],
  );
  return (
    <Column padding="lg" gap="xxs">
      <Text variant="title" color={paidCents > 0 && !owedCents(job) ? 'success' : 'text'}>
        {headline(job)}
      </Text>
      {paidCents + refundedCents > 0 && facts.length > 0 && (
        <Text variant="small" color="muted">
          {facts.join(' · ')}
        </Text>
      )}
      {queuedCents > 0 && (
        <Text variant="small" color="warning">
          Counts {formatMoney(queuedCents)} that is still queued on this device.
        </Text>
      )}
    </Column>
  );
}

export function JobPayments({ job: stored }: { job: Job }): ReactNode {
  const { payments } = useKnownMoney();
  const isUnbilled = useIsUnbilled();
  const job = withPayments(stored, payments);
  const queued = payments.filter((payment) => payment.jobId === job.id && isUnsent(payment));
  const hasPrice = job.priceCents !== null && job.status !== 'cancelled';
  return (
    <PaymentsSection
      contactId={job.contactId}
      jobId={job.id}
      offersRequest={!isUnbilled(stored)}
      summary={
        (hasPrice || job.paidCents + job.refundedCents > 0) && (
          <Balance job={job} queuedCents={sumOf(queued, ({ amountCents }) => amountCents)} />
        )
      }
    />
  );
}

interface JobBilling {
  /** Opens the request, unless all of the job is paid or asked for. */
  offer: (job: Job) => void;
  button: (job: Job) => ReactNode;
  sheet: ReactNode;
}

export function useJobBilling(): JobBilling {
  const isUnbilled = useIsUnbilled();
  const [billed, bill] = useState<Job>();
  return {
    offer: (job) => bill(isUnbilled(job) ? job : undefined),
    button: (job) =>
      isUnbilled(job) ? (
        <Button
          label="Request payment"
          icon={DollarSign}
          style={{ minHeight: 60 }}
          onPress={() => bill(job)}
        />
      ) : null,
    sheet: billed && (
      <BillSheet
        mode="request"
        contactId={billed.contactId}
        jobId={billed.id}
        onClose={() => bill(undefined)}
      />
    ),
  };
}
