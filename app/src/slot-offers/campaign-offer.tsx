import { offerStatus, type Campaign } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useEntity } from '@/sync';
import { Button, Column, LoadingState, messageOf, Notice, Section, Text } from '@/ui';
import { BookedRow, OfferBadge, offerStates, StopOfferRow, useNow } from './offer-parts';
import { SlotHeading } from './slot-heading';

/** What became of the slot that a campaign offered. Draws nothing for a bulk message. */
export function CampaignOffer({ campaign }: { campaign: Campaign }): ReactNode {
  const isOffer = campaign.kind === 'slot_promo';
  const {
    entity: offer,
    error,
    retry,
  } = useEntity('getSlotOffer', isOffer ? { offerId: campaign.id } : null);
  const now = useNow();
  if (!isOffer) return null;
  if (error) {
    return (
      <Notice title="The slot didn’t load" message={messageOf(error)}>
        <Button compact variant="quiet" label="Try again" onPress={retry} />
      </Notice>
    );
  }
  if (!offer) return <LoadingState label="Loading the slot" />;

  const status = offerStatus(offer, now);
  return (
    <Section>
      <Column padding="lg" gap="sm">
        <SlotHeading slot={offer} badge={<OfferBadge offer={offer} />} />
        <Text variant="small">{offerStates[status].meaning}</Text>
      </Column>
      {!!offer.bookedJobId && <BookedRow jobId={offer.bookedJobId} />}
      {/* While texts are going, the campaign's own Stop does the same. */}
      {status === 'open' && campaign.status === 'done' && <StopOfferRow offerId={offer.id} />}
    </Section>
  );
}
