import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PromoteScreen } from '@/slot-offers/promote-screen';

export default function PromoteRoute(): ReactNode {
  return <PromoteScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}
