import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobDoc } from '@/live-docs/job-doc';
import { JobPayments, useJobBilling } from '@/payments/job-payments';
import { JobScreen } from '@/schedule';
import { JobOffers, PromoteButton, useOfferToPromote } from '@/slot-offers';

export default function JobRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const billing = useJobBilling();
  return (
    <>
      <JobScreen
        id={id}
        sections={(job) => (
          <>
            <JobOffers job={job} />
            <JobDoc job={job} />
            <JobPayments job={job} />
          </>
        )}
        lastStep={(job) =>
          job.status === 'cancelled' ? <PromoteButton job={job} /> : billing.button(job)
        }
        onCompleted={billing.offer}
        onDeleted={useOfferToPromote()}
      />
      {billing.sheet}
    </>
  );
}
