import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, radius, sizes, space, Text, Touchable, type Glyph } from '@/ui';

interface ActionButtonProps {
  label: string;
  /** The one word of a longer label that stands under the icon. */
  caption?: string;
  icon: Glyph;
  onPress: () => unknown;
  /** Makes it a toggle. */
  on?: boolean;
}

export function ActionButton({ label, caption, icon, onPress, on }: ActionButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      onPress={() => void onPress()}
      style={[styles.button, on && styles.on]}
    >
      <Icon icon={icon} color={on ? 'accent' : 'text'} />
      <Text variant="caption" color={on ? 'accent' : 'muted'}>
        {caption ?? label}
      </Text>
    </Touchable>
  );
}

/** All of it is in view on the narrowest phone. With large text it wraps. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Actions" style={styles.bar}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  button: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: 88,
    minHeight: sizes.touch,
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  on: { backgroundColor: colors.accentSoft },
}));
