import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TemplateScreen } from '@/templates';

export default function TemplateRoute(): ReactNode {
  return <TemplateScreen name={useLocalSearchParams<{ name: string }>().name} />;
}
