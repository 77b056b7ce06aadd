import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { storage } from '@/device';
import { Button, IconButton, Inline, Text } from '@/ui';
import { useBannerStyles } from './alert-banner';
import { notifier } from './notifier';
import { askPermission, usePermission } from './use-permission';

const ANSWERED_KEY = 'notification-prompt-answered';

/** Stands beside a banner, when its use is plain to see, until it has been answered once. */
export function PermissionPrompt(): ReactNode {
  const styles = useBannerStyles();
  const permission = usePermission();
  const [isAnswered, setIsAnswered] = useState(true);

  useEffect(() => {
    void storage.get(ANSWERED_KEY).then((answered) => setIsAnswered(answered !== null));
  }, []);

  function answer(wantsThem: boolean): void {
    setIsAnswered(true);
    void Promise.allSettled([wantsThem && askPermission(), storage.set([[ANSWERED_KEY, 'yes']])]);
  }

  if (isAnswered || notifier.asksAtStart || permission !== 'undecided') return null;
  return (
    <Inline role="status" gap="xs" style={styles.banner}>
      <View style={styles.content}>
        <Text variant="small" color="onGraphite">
          Get alerts while you’re in another window?
        </Text>
      </View>
      <Button compact label="Turn on" onPress={() => answer(true)} />
      <IconButton
        compact
        variant="onGraphite"
        label="No thanks"
        icon={X}
        onPress={() => answer(false)}
      />
    </Inline>
  );
}
