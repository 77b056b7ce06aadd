import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Icon,
  makeStyles,
  radius,
  sizes,
  space,
  Text,
  Touchable,
  useIsDesk,
  type Glyph,
} from '@/ui';

interface ActionButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => unknown;
  /** Makes it a toggle. */
  on?: boolean;
}

export function ActionButton({ label, icon, onPress, on }: ActionButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      onPress={() => void onPress()}
      style={styles.button}
    >
      <View style={[styles.face, on && styles.on]}>
        <Icon icon={icon} color={on ? 'accent' : 'muted'} />
        <Text variant="label" color={on ? 'accent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Buttons that do not fit wrap at a desk, and scroll sideways under a thumb. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const buttons = (
    <View role="group" aria-label="Actions" style={[styles.bar, isDesk && styles.wrapped]}>
      {children}
    </View>
  );
  if (isDesk) return buttons;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {buttons}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: space.xxs },
  wrapped: { flexWrap: 'wrap' },
  button: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  face: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  on: { backgroundColor: colors.accentSoft },
}));
