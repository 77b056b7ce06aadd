import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BulkMessageScreen } from '@/campaigns';
import { DocScreen } from '@/live-docs/doc-screen';
import { PaymentScreen } from '@/payments/detail/payment-screen';
import { PromoteScreen } from '@/slot-offers/promote-screen';
import { TemplateScreen } from '@/templates';

export function BulkMessageRoute(): ReactNode {
  return <BulkMessageScreen tag={useLocalSearchParams<{ tag?: string }>().tag} />;
}

export function PaymentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaymentScreen id={id} />;
}

export function DocRoute(): ReactNode {
  return <DocScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}

export function PromoteRoute(): ReactNode {
  return <PromoteScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}

export function TemplateRoute(): ReactNode {
  return <TemplateScreen name={useLocalSearchParams<{ name: string }>().name} />;
}
