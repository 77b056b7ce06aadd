import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Icon } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { radius, sizes, space } from '../theme';
import { Touchable } from '../touchable';
import type { SwitchRowProps } from './switch-row';

interface TickBoxProps extends SwitchRowProps {
  /** The box alone, where its words stand beside it. Screen readers still get the label. */
  bare?: boolean;
}

export function TickBox({ label, hint, value, onChange, disabled, bare }: TickBoxProps): ReactNode {
  // In browsers, Space presses only what has the role of a button.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onChange(!value);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={bare ? label : undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onChange(!value)}
      style={styles.box}
      {...Platform.select({ web: { onKeyDown } })}
    >
      <Icon icon={value ? SquareCheck : Square} color={value ? 'accent' : 'outline'} size={24} />
      {!bare && (
        <Column grow>
          <Text color={disabled ? 'muted' : 'text'}>{label}</Text>
          {!!hint && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
});
