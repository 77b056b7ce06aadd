import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CampaignScreen } from '@/campaigns';

export default function CampaignRoute(): ReactNode {
  return <CampaignScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
