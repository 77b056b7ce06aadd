import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobPayments, useJobBilling } from '@/payments/job-payments';
import { JobScreen } from '@/schedule';

export default function JobRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const billing = useJobBilling();
  return (
    <>
      <JobScreen
        id={id}
        sections={(job) => <JobPayments job={job} />}
        lastStep={billing.button}
        onCompleted={billing.offer}
      />
      {billing.sheet}
    </>
  );
}
