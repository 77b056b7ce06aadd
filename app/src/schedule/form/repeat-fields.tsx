import { addDays, weekdayOf } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ClockField, Field, FormText, Inline, keyboards, Picker, type Option } from '@/ui';
import { describeRepeat, monthlyDay, WEEKDAYS } from '../repeat-words';
import { readRule, type JobForm, type JobValues } from './job-values';
import { useField } from './use-field';

const SEASON_DAYS = 26 * 7;

export function RepeatFields({ form }: { form: JobForm }): ReactNode {
  const [start, every] = useWatch({ control: form.control, name: ['start', 'every'] });
  const repeat = useField(form, 'repeat');
  const weekdays = useField(form, 'weekdays');
  const until = useField(form, 'until');
  const { date } = start;
  if (!date) return null;

  const rule = readRule({
    repeat: repeat.value,
    every,
    weekdays: weekdays.value,
    until: until.value,
  }).data;
  const chosenDays = weekdays.value.length > 0 ? weekdays.value : [weekdayOf(date)];
  const options: Option<JobValues['repeat']>[] = [
    { value: 'never', label: 'Does not repeat' },
    { value: 'week', label: 'Weekly', detail: 'Or every few weeks, on the days you choose' },
    { value: 'date', label: `Monthly on ${monthlyDay('date', date)}` },
    { value: 'weekday', label: `Monthly on ${monthlyDay('weekday', date)}` },
  ];

  function toggle(day: number): void {
    const others = chosenDays.filter((other) => other !== day);
    weekdays.onChange(chosenDays.includes(day) ? others : [...others, day].sort());
  }

  return (
    <>
      <Picker
        label="Repeat"
        options={options}
        hint={rule ? describeRepeat(rule, date) : undefined}
        {...repeat}
      />
      {repeat.value === 'week' && (
        <Inline wrap gap="xxs" role="group" aria-label="Days">
          {WEEKDAYS.map((name, at) => (
            <Chip
              key={name}
              label={name.slice(0, 3)}
              chosen={chosenDays.includes(at + 1)}
              onPress={() => toggle(at + 1)}
            />
          ))}
        </Inline>
      )}
      {repeat.value !== 'never' && (
        <>
          <FormText
            form={form}
            name="every"
            label={`Every how many ${repeat.value === 'week' ? 'weeks' : 'months'}`}
            selectTextOnFocus
            style={{ width: 96 }}
            {...keyboards.digits}
          />
          <Field label="Stops">
            <Inline wrap gap="xs" role="group" aria-label="Stops">
              <Chip
                label="Never"
                chosen={until.value === null}
                onPress={() => until.onChange(null)}
              />
              <Chip
                label="On a date"
                chosen={until.value !== null}
                onPress={() => until.onChange(until.value ?? addDays(date, SEASON_DAYS))}
              />
            </Inline>
          </Field>
          {until.value !== null && (
            <ClockField
              mode="date"
              label="Last day"
              earliest={date}
              {...until}
              value={until.value}
            />
          )}
        </>
      )}
    </>
  );
}
