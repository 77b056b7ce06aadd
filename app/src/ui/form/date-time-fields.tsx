import type { WallClock } from '@sbm/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Inline } from '../layout';
import { ClockInput } from './clock-input';
import type { ClockInputProps } from './clock-input-props';
import { Field, type FieldProps } from './field';

export type ClockFieldProps = FieldProps & Omit<ClockInputProps, 'invalid'>;

/** A date or a time on the wall clock. */
export function ClockField({ hint, error, ...input }: ClockFieldProps): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <ClockInput invalid={!!error} {...input} />
    </Field>
  );
}

interface DateTimeFieldProps extends Omit<ClockFieldProps, 'mode' | 'value' | 'onChange'> {
  value: WallClock;
  onChange: (value: WallClock) => void;
}

/** A date beside a time. `toWallClock` and `fromWallClock` join it to the business's zone. */
export function DateTimeField({
  value,
  onChange,
  earliest,
  disabled,
  ...field
}: DateTimeFieldProps): ReactNode {
  const state = { disabled, invalid: !!field.error };
  return (
    <Field {...field}>
      <Inline wrap gap="sm">
        <Column style={styles.date}>
          <ClockInput
            mode="date"
            label={`${field.label}, date`}
            value={value.date}
            onChange={(date) => onChange({ ...value, date })}
            earliest={earliest}
            {...state}
          />
        </Column>
        <Column style={styles.time}>
          <ClockInput
            mode="time"
            label={`${field.label}, time`}
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
            {...state}
          />
        </Column>
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 132 },
});
