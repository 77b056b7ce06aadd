import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CampaignScreen } from '@/campaigns';
import { CampaignOffer } from '@/slot-offers';

export function CampaignDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CampaignScreen id={id} outcome={(campaign) => <CampaignOffer campaign={campaign} />} />;
}
