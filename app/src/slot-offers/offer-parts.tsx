import { jobPath, offerStatus, type SlotOffer } from '@sbm/contract';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { customerOf } from '@/schedule/names';
import { useEntity, useSync, useTimeView } from '@/sync';
import { Badge, Row, useAttempt, useConfirm, type Tone } from '@/ui';

export const offerStates: Record<
  SlotOffer['status'],
  { label: string; tone?: Tone; meaning: string }
> = {
  open: { label: 'On offer', tone: 'warning', meaning: 'The first person to say yes is booked.' },
  claimed: { label: 'Booked', tone: 'success', meaning: 'Anyone who asks now shows as a lead.' },
  filled: { label: 'Filled', meaning: 'The offer ended when a job took this time.' },
  passed: { label: 'Not taken', meaning: 'The time came before anyone booked it.' },
  stopped: { label: 'Stopped', meaning: 'Nobody can book through this offer any more.' },
};

export function useNow(): string {
  return new Date(useTimeView().now).toISOString();
}

export function OfferBadge({ offer }: { offer: SlotOffer }): ReactNode {
  const { label, tone } = offerStates[offerStatus(offer, useNow())];
  return <Badge label={label} tone={tone} />;
}

export function BookedRow({ jobId }: { jobId: string }): ReactNode {
  const { entity: job, status } = useEntity('getJob', { jobId });
  if (status === 'gone') return <Row icon={CalendarCheck} title="Booked, and deleted since" />;
  return (
    <Row
      chevron
      icon={CalendarCheck}
      title={job ? `Booked by ${customerOf(job)}` : 'Open the new job'}
      subtitle={job?.status === 'cancelled' ? 'Cancelled since' : undefined}
      onPress={() => router.push(jobPath(jobId))}
    />
  );
}

export function StopOfferRow({ offerId }: { offerId: string }): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function stop(): Promise<void> {
    const agreed = await confirm({
      title: 'Stop this offer?',
      message: 'Nobody can book the slot through it any more. Anyone who tries shows as a lead.',
      confirmLabel: 'Stop offer',
      cancelLabel: 'Keep it open',
      danger: true,
    });
    if (agreed) await attempt(call('stopCampaign', { campaignId: offerId }));
  }

  return <Row danger icon={CircleStop} title="Stop offer" onPress={stop} />;
}
