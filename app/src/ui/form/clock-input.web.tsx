import type { ReactNode } from 'react';
import { radius, space, typeScale, useColors } from '../theme';
import type { ClockInputProps } from './clock-input-props';

/** The face that react-native-web gives all other text. */
const SYSTEM_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export function ClockInput({
  mode,
  label,
  value,
  onChange,
  earliest,
  invalid,
  disabled,
}: ClockInputProps): ReactNode {
  const colors = useColors();
  const edge = disabled ? colors.line : colors.outline;
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={earliest}
      // Without a last date, the year takes six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      style={{
        appearance: 'none',
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        minHeight: 48,
        padding: `0 ${space.sm}px 0 ${space.md}px`,
        border: `1px solid ${invalid ? colors.danger : edge}`,
        borderRadius: radius.control,
        background: disabled ? colors.sunken : colors.background,
        color: colors.text,
        font: `${typeScale.body.fontSize}px ${SYSTEM_FONT}`,
      }}
    />
  );
}
