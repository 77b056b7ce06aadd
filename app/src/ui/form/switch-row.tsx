import type { ReactNode } from 'react';
import { Platform, Pressable, Switch } from 'react-native';
import { Column, Inline } from '../layout';
import { Row } from '../row';
import { space, useColors } from '../theme';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Inline style={{ paddingRight: space.lg }}>
      <Column grow>
        {/* The words widen the target. Keyboards and screen readers use the switch itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={() => void onChange(!value)}
        >
          <Row title={label} subtitle={hint} />
        </Pressable>
      </Column>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={(next) => void onChange(next)}
        trackColor={{ false: colors.outline, true: disabled ? colors.muted : colors.accent }}
        thumbColor={colors.onGraphite}
        {...Platform.select({
          web: { activeThumbColor: colors.onGraphite, style: { height: 24 } },
        })}
      />
    </Inline>
  );
}
