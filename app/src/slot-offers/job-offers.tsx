import {
  formatDayAndTime,
  isPromotable,
  offerStatus,
  type Job,
  type SlotOffer,
} from '@sbm/contract';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useEntity, useList, useTimeView } from '@/sync';
import { Button, Row, Section, Text, useConfirm } from '@/ui';
import { BookedRow, OfferBadge, StopOfferRow, useNow } from './offer-parts';
import { offerPath, promotePath } from './paths';
import { useSlot } from './use-slot';

const PROMOTE = 'Promote this slot';

export function promote({ id }: Job): void {
  router.push(promotePath(id));
}

function useOffersOf({ id: jobId, status }: Job): SlotOffer[] {
  return useList('listSlotOffers', status === 'cancelled' ? { jobId } : null).items;
}

function OfferSummary({ offer }: { offer: SlotOffer }): ReactNode {
  const { entity: campaign } = useEntity('getCampaign', { campaignId: offer.id });
  const isOpen = offerStatus(offer, useNow()) === 'open';
  return (
    <Section title={`Slot offer · ${formatDayAndTime(offer.createdAt, useTimeView())}`}>
      <Row
        chevron
        icon={Megaphone}
        title={campaign?.audience ?? offer.service}
        subtitle={campaign && `${campaign.sentCount} of ${campaign.recipientCount} sent`}
        trailing={<OfferBadge offer={offer} />}
        onPress={() => router.push(offerPath(offer.id))}
      />
      {!!offer.bookedJobId && <BookedRow jobId={offer.bookedJobId} />}
      {isOpen && <StopOfferRow offerId={offer.id} />}
    </Section>
  );
}

export function JobOffers({ job }: { job: Job }): ReactNode {
  return useOffersOf(job).map((offer) => <OfferSummary key={offer.id} offer={offer} />);
}

/** The large button of a cancelled job, or why its slot cannot be offered. */
export function PromoteButton({ job }: { job: Job }): ReactNode {
  const isAhead = isPromotable(job, useNow());
  const { error } = useSlot(isAhead ? job.id : null);
  const isOnOffer = useOffersOf(job).some(({ status }) => status === 'open');
  if (!isAhead || error?.code === 'slot_filled') {
    return (
      <Text variant="small" color="muted" align="center">
        {error?.message ?? 'This slot has passed.'}
      </Text>
    );
  }
  return (
    <Button
      label={isOnOffer ? 'Offer it to more people' : PROMOTE}
      variant={isOnOffer ? 'secondary' : 'primary'}
      icon={Megaphone}
      onPress={() => promote(job)}
    />
  );
}

/** A deleted job has no screen left to offer its slot from, so this asks at once. */
export function useOfferToPromote(): (deleted: Job) => void {
  const confirm = useConfirm();
  const view = useTimeView();
  const now = useNow();
  return (deleted) => {
    if (!isPromotable(deleted, now)) return;
    void confirm({
      title: `${formatDayAndTime(deleted.start, view)} is free`,
      message: 'Text it to your customers, and the first to say yes is booked.',
      confirmLabel: PROMOTE,
      cancelLabel: 'Leave it free',
    }).then((agreed) => agreed && promote(deleted));
  };
}
