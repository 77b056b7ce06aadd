import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button } from '../button';
import { Sheet } from '../overlay/sheet';
import { Text } from '../text';
import { useColors } from '../theme';
import { Touchable } from '../touchable';
import type { ClockInputProps } from './clock-input-props';
import { useControlStyles } from './field';

// The pickers deal in instants. In UTC every wall-clock value is exactly one, on any device.
const ZONE = 'UTC';
const READING = { zone: ZONE, locale: 'en-US' };

const formats = {
  date: { kept: 'yyyy-MM-dd', shown: 'ccc, LLL d, yyyy' },
  time: { kept: 'HH:mm', shown: 'h:mm a' },
};

/** A date or a time without a label above it, as in a table's row. */
export function ClockInput({
  mode,
  label,
  value,
  onChange,
  earliest,
  invalid,
  disabled,
}: ClockInputProps): ReactNode {
  const control = useControlStyles();
  const colors = useColors();
  const [picking, setPicking] = useState<Date>();
  const chosen = value ? DateTime.fromISO(value, READING) : undefined;
  const shown = chosen?.toFormat(formats[mode].shown);
  const minimumDate = earliest ? DateTime.fromISO(earliest, READING).toJSDate() : undefined;
  const picker = { mode, minimumDate, timeZoneName: ZONE };

  function choose(picked: Date): void {
    setPicking(undefined);
    onChange(DateTime.fromMillis(picked.getTime(), READING).toFormat(formats[mode].kept));
  }

  function open(): void {
    Keyboard.dismiss();
    const thisHour = DateTime.local().setZone(ZONE, { keepLocalTime: true }).startOf('hour');
    const start = (chosen ?? thisHour).toJSDate();
    if (Platform.OS !== 'android') return setPicking(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      onValueChange: (_event, picked) => choose(picked),
    });
  }

  return (
    <>
      <Touchable
        aria-label={shown ? `${label}: ${shown}` : label}
        disabled={disabled}
        onPress={open}
        style={[
          control.box,
          { justifyContent: 'center' },
          invalid && control.invalid,
          disabled && control.locked,
        ]}
      >
        <Text color={shown ? 'text' : 'muted'}>{shown ?? 'Choose…'}</Text>
      </Touchable>
      {picking && (
        <Sheet
          title={label}
          onClose={() => setPicking(undefined)}
          footer={<Button label="Done" onPress={() => choose(picking)} />}
        >
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.accent}
            value={picking}
            onValueChange={(_event, picked) => setPicking(picked)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
