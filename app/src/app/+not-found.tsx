import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/ui';

export default function NotFound(): ReactNode {
  return (
    <Screen headless title="Page not found">
      <EmptyState icon={Signpost} title="Page not found" message="The link may be old or mistyped.">
        <Button label="Go to the Inbox" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
