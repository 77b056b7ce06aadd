import { firstTextingTime, HOUR, toWallClock, type WallClock } from '@sbm/contract';
import type { ReactNode } from 'react';
import { timeZoneLabel } from '@/business';
import { useBusiness, useTimeView } from '@/sync';
import { Chip, Column, DateTimeField, Field, Inline } from '@/ui';

interface WhenFieldProps {
  value: WallClock | null;
  onChange: (later: WallClock | null) => void;
  error?: string;
}

export function WhenField({ value, onChange, error }: WhenFieldProps): ReactNode {
  const business = useBusiness();
  const { timeZone, now } = useTimeView();

  function suggest(): WallClock {
    const roundHour = new Date(Math.ceil(now / HOUR + 0.5) * HOUR).toISOString();
    return toWallClock(firstTextingTime(business, roundHour), timeZone);
  }

  return (
    <Column gap="sm">
      <Field label="When">
        <Inline wrap gap="xs" role="group" aria-label="When">
          <Chip label="Now" chosen={!value} onPress={() => onChange(null)} />
          <Chip label="Later" chosen={!!value} onPress={() => onChange(value ?? suggest())} />
        </Inline>
      </Field>
      {value && (
        <DateTimeField
          label="Start"
          hint={timeZoneLabel(timeZone)}
          error={error}
          earliest={toWallClock(now, timeZone).date}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
