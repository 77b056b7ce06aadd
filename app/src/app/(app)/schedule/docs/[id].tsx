import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocScreen } from '@/live-docs/doc-screen';

export default function DocRoute(): ReactNode {
  return <DocScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}
