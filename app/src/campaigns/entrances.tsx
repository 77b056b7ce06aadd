import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { Button, IconButton, useIsDesk } from '@/ui';
import { BULK_MESSAGE_PATH, CAMPAIGNS_PATH } from './paths';

export const bulkMessageLink = {
  title: 'Bulk Message',
  subtitle: 'Text many customers at once, each by name',
  icon: Megaphone,
  path: BULK_MESSAGE_PATH,
};

/** For the Contacts header, which at a desk has no room for the word. */
export function CampaignsButton(): ReactNode {
  const Shown = useIsDesk() ? IconButton : Button;
  return (
    <Shown
      compact
      variant="quiet"
      label="Campaigns"
      icon={Megaphone}
      onPress={() => router.navigate(CAMPAIGNS_PATH)}
    />
  );
}
