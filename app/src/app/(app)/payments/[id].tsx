import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PaymentScreen } from '@/payments/detail/payment-screen';

export default function PaymentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaymentScreen id={id} />;
}
