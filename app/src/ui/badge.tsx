import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, tones, useColors, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon icon={icon} color={ink} size={14} />}
      <Text variant="caption" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.badge,
    paddingHorizontal: space.xs + space.xxs,
    paddingVertical: space.xxs,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
