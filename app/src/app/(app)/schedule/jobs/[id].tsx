import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobScreen } from '@/schedule';

export default function JobRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobScreen id={id} />;
}
