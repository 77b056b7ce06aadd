import { router } from 'expo-router';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { storage } from '@/device';
import { useMe } from '@/sync';
import { Button, Icon, IconButton, Inline, space, Text, useColors } from '@/ui';
import { useRinging } from './use-ringing';

const dismissalKey = (memberId: string): string => `nobody-rings-dismissed ${memberId}`;

function Warning({ storageKey }: { storageKey: string }): ReactNode {
  const colors = useColors();
  const [isDismissed, setIsDismissed] = useState(true);
  useEffect(() => {
    void storage.get(storageKey).then((dismissed) => setIsDismissed(dismissed !== null));
  }, [storageKey]);

  function dismiss(): void {
    setIsDismissed(true);
    void Promise.allSettled([storage.set([[storageKey, 'yes']])]);
  }

  if (isDismissed) return null;
  return (
    <Inline style={[styles.banner, { backgroundColor: colors.warningSoft }]}>
      <Icon icon={PhoneOff} color="warning" />
      <Text variant="small" color="warning" style={styles.words}>
        Calls ring nobody.
      </Text>
      <Button
        compact
        variant="quiet"
        label="Set up"
        spokenLabel="Set up calls"
        onPress={() => router.navigate('/settings/calls', { withAnchor: true })}
      />
      <IconButton compact label="Hide this warning" icon={X} onPress={dismiss} />
    </Inline>
  );
}

/** Warns an owner. Once hidden, it comes back only after phones have rung and stopped again. */
export function NobodyRings(): ReactNode {
  const { id, role } = useMe();
  const ringing = useRinging()?.length;
  useEffect(() => {
    if (ringing) void Promise.allSettled([storage.remove([dismissalKey(id)])]);
  }, [ringing, id]);
  return role === 'owner' && ringing === 0 && <Warning storageKey={dismissalKey(id)} />;
}

const styles = StyleSheet.create({
  banner: { paddingLeft: space.lg, paddingRight: space.xs },
  words: { flex: 1, padding: space.sm },
});
