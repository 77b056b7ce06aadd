import type { ReactNode } from 'react';
import { PaymentsButton } from '@/payments/payments-button';
import { ScheduleScreen } from '@/schedule/calendar/schedule-screen';
import { EnRouteStrip } from '@/tracking/en-route-strip';

export function ScheduleRoute(): ReactNode {
  return <ScheduleScreen notices={<EnRouteStrip />} phoneActions={<PaymentsButton />} />;
}
