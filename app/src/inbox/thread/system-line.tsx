import { formatTime, type Message } from '@sbm/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '@/sync';
import { Icon, radius, sizes, space, Text, Touchable } from '@/ui';
import { subjectPath } from './text-origin';

/** Something that happened, between the texts. It leads to what it is about. */
export function SystemLine({ message }: { message: Message }): ReactNode {
  const { timeZone } = useBusiness();
  const path = subjectPath(message);
  const words = (
    <Text variant="caption" color="muted" align="center" style={styles.words}>
      {message.body} · {formatTime(message.createdAt, timeZone)}
    </Text>
  );
  if (!path) return <View style={styles.plain}>{words}</View>;
  return (
    <Touchable role="link" onPress={() => router.navigate(path)} style={styles.link}>
      {words}
      <Icon icon={ChevronRight} color="accent" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  plain: { paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.md },
  link: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
});
