import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui';

/** The way to Payments on a phone, which has no tab for it. */
export function PaymentsButton(): ReactNode {
  return <IconButton label="Payments" icon={Wallet} onPress={() => router.navigate('/payments')} />;
}
