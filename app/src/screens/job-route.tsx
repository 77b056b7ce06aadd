import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobDoc } from '@/live-docs/job-doc';
import { JobPayments, useJobBilling } from '@/payments/job-payments';
import { JobScreen } from '@/schedule';
import { JobOffers, promote, PromoteButton, useOfferToPromote } from '@/slot-offers';
import { JobTrip } from '@/tracking/job-trip';
import { OnMyWayButton } from '@/tracking/on-my-way-button';

export function JobRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const billing = useJobBilling();
  return (
    <>
      <JobScreen
        id={id}
        sections={(job) => (
          <>
            <JobTrip job={job} />
            <JobOffers job={job} />
            <JobDoc job={job} />
            <JobPayments job={job} />
          </>
        )}
        onMyWay={(job) => <OnMyWayButton job={job} />}
        lastStep={(job) =>
          job.status === 'cancelled' ? <PromoteButton job={job} /> : billing.button(job)
        }
        onCompleted={billing.offer}
        onPromote={promote}
        onDeleted={useOfferToPromote()}
      />
      {billing.sheet}
    </>
  );
}
