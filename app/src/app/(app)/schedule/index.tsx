import type { ReactNode } from 'react';
import { PaymentsButton } from '@/payments/payments-button';
import { ScheduleScreen } from '@/schedule/calendar/schedule-screen';

export default function ScheduleRoute(): ReactNode {
  return <ScheduleScreen phoneActions={<PaymentsButton />} />;
}
