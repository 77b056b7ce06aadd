import { formatTime, weeklyHours, type WeeklyHours } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Chip,
  ClockField,
  Column,
  Field,
  Inline,
  Notice,
  Row,
  Section,
  Sheet,
  Text,
  useAction,
} from '@/ui';
import { NeedsConnection } from './needs-connection';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** A picker's midnight is 00:00. As the end of a day it is kept as 24:00. */
const MIDNIGHT = { picked: '00:00', kept: '24:00' };

function formatTimeOfDay(time: string): string {
  return time === MIDNIGHT.kept ? 'midnight' : formatTime(`2000-01-01T${time}:00Z`, 'UTC');
}

interface WeeklyHoursEditorProps {
  value: WeeklyHours;
  /** Saves the whole week. Without it the hours can only be read. */
  onSave?: (hours: WeeklyHours) => Promise<unknown>;
  /** What a day without hours is called. */
  closedLabel?: string;
  title?: string;
  footer?: string;
}

type DaySheetProps = Required<Pick<WeeklyHoursEditorProps, 'value' | 'onSave' | 'closedLabel'>> & {
  day: number;
  onClose: () => void;
};

function DaySheet({ value, day, closedLabel, onSave, onClose }: DaySheetProps): ReactNode {
  const usual = value[day] ?? value.find(Boolean);
  const [days, setDays] = useState([day]);
  const [isClosed, setIsClosed] = useState(!value[day]);
  const [opens, setOpens] = useState(usual?.opens ?? '');
  const [closes, setCloses] = useState(usual?.closes ?? '');
  const { run, running, failure } = useAction();
  const hours = isClosed ? null : { opens, closes };
  const week = value.map((before, index) => (days.includes(index) ? hours : before));
  const changed = days.some(
    (index) => value[index]?.opens !== hours?.opens || value[index]?.closes !== hours?.closes,
  );

  async function save(): Promise<void> {
    if (days.length === 0) throw new Error('Choose at least one day.');
    const fault = weeklyHours.safeParse(week).error?.issues[0];
    if (fault) throw new Error(fault.message);
    await onSave(week);
    onClose();
  }

  function toggle(index: number): void {
    setDays(days.includes(index) ? days.filter((other) => other !== index) : [...days, index]);
  }

  return (
    <Sheet
      title="Change hours"
      changed={changed}
      onClose={onClose}
      footer={<Button label="Save" busy={!!running} onPress={() => run('save', save)} />}
    >
      <Field label="Days">
        <Inline wrap gap="xxs" role="group" aria-label="Days">
          {DAYS.map((name, index) => (
            <Chip
              key={name}
              label={name.slice(0, 3)}
              chosen={days.includes(index)}
              onPress={() => toggle(index)}
            />
          ))}
        </Inline>
      </Field>
      <Field label="Hours">
        <Inline wrap gap="xs" role="group" aria-label="Hours">
          <Chip label="Set hours" chosen={!isClosed} onPress={() => setIsClosed(false)} />
          <Chip label={closedLabel} chosen={isClosed} onPress={() => setIsClosed(true)} />
        </Inline>
      </Field>
      {!isClosed && (
        <Inline gap="sm">
          <Column grow>
            <ClockField mode="time" label="From" value={opens} onChange={setOpens} />
          </Column>
          <Column grow>
            <ClockField
              mode="time"
              label="Until"
              value={closes === MIDNIGHT.kept ? MIDNIGHT.picked : closes}
              onChange={(time) => setCloses(time === MIDNIGHT.picked ? MIDNIGHT.kept : time)}
            />
          </Column>
        </Inline>
      )}
      {failure ? <Notice tone="danger" message={failure} /> : <NeedsConnection to="save changes" />}
    </Sheet>
  );
}

/** The week, a row a day. A row opens a sheet that changes that day, and any others with it. */
export function WeeklyHoursEditor({
  value,
  onSave,
  closedLabel = 'Closed',
  ...section
}: WeeklyHoursEditorProps): ReactNode {
  const [openDay, setOpenDay] = useState<number>();
  return (
    <>
      <Section {...section}>
        {DAYS.map((name, day) => {
          const hours = value[day];
          return (
            <Row
              key={name}
              title={name}
              trailing={
                <Text variant="small" color={hours ? 'text' : 'muted'}>
                  {hours
                    ? `${formatTimeOfDay(hours.opens)} – ${formatTimeOfDay(hours.closes)}`
                    : closedLabel}
                </Text>
              }
              chevron={!!onSave}
              onPress={onSave && (() => setOpenDay(day))}
            />
          );
        })}
      </Section>
      {onSave && openDay !== undefined && (
        <DaySheet
          day={openDay}
          value={value}
          closedLabel={closedLabel}
          onSave={onSave}
          onClose={() => setOpenDay(undefined)}
        />
      )}
    </>
  );
}
