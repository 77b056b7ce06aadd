import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BulkMessageScreen } from '@/campaigns';

export default function BulkMessageRoute(): ReactNode {
  return <BulkMessageScreen tag={useLocalSearchParams<{ tag?: string }>().tag} />;
}
