import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';
import { radius, space, tones, useColors, type Tone } from './theme';

const icons: Record<Tone, Glyph> = {
  neutral: Info,
  accent: Info,
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Runs from edge to edge, with square corners. */
  banner?: boolean;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = icons[tone],
  banner,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <Inline
      wrap
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[banner ? styles.banner : styles.box, { backgroundColor: colors[ground] }]}
    >
      <Inline gap="sm" align="flex-start" style={styles.words}>
        <Icon icon={icon} color={ink} />
        <Column grow>
          {!!title && (
            <Text variant="label" color={ink}>
              {title}
            </Text>
          )}
          <Text variant="small" color={ink}>
            {message}
          </Text>
        </Column>
      </Inline>
      <Inline>{children}</Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg },
  box: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.control },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: space.sm },
});
