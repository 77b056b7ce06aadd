import {
  addDays,
  DAY,
  formatDayAndTime,
  fromWallClock,
  HOUR,
  instantAt,
  toWallClock,
  weekdayOf,
  type TimeView,
} from '@sbm/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { timeZoneLabel } from '@/business';
import { useTimeView } from '@/sync';
import { Button, DateTimeField, Row, Section, Sheet } from '@/ui';

type OnChoose = (sendAt: string) => unknown;

/** A round hour later today, tomorrow morning, and Monday morning. */
function suggestTimes({ now, timeZone }: TimeView): string[] {
  const today = toWallClock(now, timeZone).date;
  const soon = toWallClock(Math.ceil(now / HOUR + 0.5) * HOUR, timeZone);
  const mornings = [1, 8 - weekdayOf(today)].map((days) => ({
    date: addDays(today, days),
    time: '09:00',
  }));
  const later = { ...soon, time: soon.time < '09:00' ? '09:00' : soon.time };
  const times = later.time < '20:00' ? [later, ...mornings] : mornings;
  return [...new Set(times.map((time) => instantAt(time, timeZone)))];
}

function SendLaterSheet({
  onChoose,
  onClose,
}: {
  onChoose: OnChoose;
  onClose: () => void;
}): ReactNode {
  const timeView = useTimeView();
  const { now, timeZone } = timeView;
  const suggested = suggestTimes(timeView);
  const [chosen, setChosen] = useState(toWallClock(suggested[0] ?? now, timeZone));
  const [error, setError] = useState<string>();

  function schedule(sendAt: string | null): void {
    if (!sendAt) return setError('Choose a date and a time.');
    if (Date.parse(sendAt) <= now) return setError('This time has passed.');
    if (Date.parse(sendAt) > now + 366 * DAY) return setError('Choose a time within a year.');
    onClose();
    onChoose(sendAt);
  }

  return (
    <Sheet
      title="Send later"
      onClose={onClose}
      footer={<Button label="Schedule" onPress={() => schedule(fromWallClock(chosen, timeZone))} />}
    >
      <Section>
        {suggested.map((time) => (
          <Row
            key={time}
            icon={Clock}
            title={formatDayAndTime(time, timeView)}
            onPress={() => schedule(time)}
          />
        ))}
      </Section>
      <DateTimeField
        label="Another time"
        hint={timeZoneLabel(timeZone)}
        error={error}
        earliest={toWallClock(now, timeZone).date}
        value={chosen}
        onChange={(time) => {
          setChosen(time);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}

export function SendLaterButton({ onChoose }: { onChoose: OnChoose }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon={Clock}
        label="Send later"
        onPress={() => setChoosing(true)}
      />
      {choosing && <SendLaterSheet onChoose={onChoose} onClose={() => setChoosing(false)} />}
    </>
  );
}
