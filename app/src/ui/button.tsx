import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon';
import { leavesFocusAlone, tooltip } from './screen/page';
import { Text } from './text';
import { floatingShadow, radius, sizes, space, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

interface Look {
  ink: ColorName;
  ground?: ColorName;
  edge?: ColorName;
}

const variants = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'text', edge: 'outline' },
  quiet: { ink: 'text' },
  link: { ink: 'accent' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  onGraphite: { ink: 'onGraphite' },
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  /** A promise that it returns is not awaited, so it handles its own failure. */
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  disabled?: boolean;
  /** Smaller lettering and padding, for rows and notices. */
  compact?: boolean;
  /** For screen readers, where the label needs its context: "Remove Dana". */
  spokenLabel?: string;
  /** A press leaves the cursor in the field that the button serves. */
  keepsCursor?: boolean;
  style?: StyleProp<ViewStyle>;
}

function BaseButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  spokenLabel,
  keepsCursor,
  style,
  iconOnly,
}: ButtonProps & { iconOnly?: boolean }): ReactNode {
  const colors = useColors();
  const look: Look = variants[variant];
  const ink = disabled ? 'outline' : look.ink;
  const button = (
    <Touchable
      ref={iconOnly ? tooltip(label) : undefined}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        styles.button,
        !iconOnly && (compact ? styles.compact : styles.roomy),
        look.ground && { backgroundColor: colors[disabled ? 'selected' : look.ground] },
        look.edge && { borderWidth: 1, borderColor: colors[disabled ? 'line' : look.edge] },
        keepsCursor && disabled && styles.untouchable,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} color={ink} size={iconOnly && !compact ? 24 : 20} />}
      {!iconOnly && (
        <Text
          variant={compact ? 'label' : 'strong'}
          color={ink}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
  // A disabled button hears no press, so the second of a double click must reach what is around it.
  return keepsCursor ? <View {...leavesFocusAlone}>{button}</View> : button;
}

export function Button(props: ButtonProps): ReactNode {
  return <BaseButton {...props} />;
}

export function IconButton(props: ButtonProps & { icon: Glyph }): ReactNode {
  return <BaseButton variant="quiet" iconOnly {...props} />;
}

/** A screen's main action, under the thumb. */
export function FloatingButton(props: ButtonProps): ReactNode {
  return <BaseButton {...props} style={styles.floating} />;
}

/** The room that a list leaves at its end for a `FloatingButton`. */
export const FLOATING_BUTTON_ROOM = 84;

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  roomy: { minHeight: 48, paddingHorizontal: space.lg, paddingVertical: space.sm },
  compact: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minHeight: 52,
    borderRadius: radius.bubble,
    boxShadow: floatingShadow,
  },
});
