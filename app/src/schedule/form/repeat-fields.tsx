import { addDays, moveWeekday, weekdayOf, type Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useBusiness } from '@/sync';
import { Chip, ClockField, Field, FormText, Inline, keyboards, Picker, type Option } from '@/ui';
import { dateOf } from '../days';
import { describeRepeat, monthlyDay, WEEKDAYS } from '../repeat-words';
import { readRule, type JobForm, type JobValues } from './job-values';
import { useField } from './use-field';

const SEASON_DAYS = 26 * 7;

type Rhythm = JobValues['repeat'] | 'fortnight';

export function RepeatFields({ form, job }: { form: JobForm; job?: Job }): ReactNode {
  const { timeZone } = useBusiness();
  const { dirtyFields } = useFormState({ control: form.control });
  const [start, every] = useWatch({ control: form.control, name: ['start', 'every'] });
  const repeat = useField(form, 'repeat');
  const weekdays = useField(form, 'weekdays');
  const until = useField(form, 'until');
  if (!start.date) return null;

  // A visit that was moved by itself, as for rain, still has its old day in the series.
  const keepsItsDay = job && start.date === dateOf(job.start, timeZone);
  const date = (keepsItsDay && job.visitDate) || start.date;
  const days =
    job?.visitDate && !keepsItsDay && !dirtyFields.weekdays
      ? moveWeekday(weekdays.value, job.visitDate, date)
      : weekdays.value;
  const rule = readRule({
    repeat: repeat.value,
    every,
    weekdays: days,
    until: until.value,
  }).data;
  const chosenDays = days.length > 0 ? days : [weekdayOf(date)];
  const isFortnightly = repeat.value === 'week' && every === '2';
  const options: Option<Rhythm>[] = [
    { value: 'never', label: 'Does not repeat' },
    { value: 'week', label: 'Weekly', detail: 'Or every few weeks, on the days you choose' },
    { value: 'fortnight', label: 'Every 2 weeks' },
    { value: 'date', label: `Monthly on ${monthlyDay('date', date)}` },
    { value: 'weekday', label: `Monthly on ${monthlyDay('weekday', date)}` },
  ];

  function choose(rhythm: Rhythm): void {
    if (rhythm === 'fortnight' || isFortnightly) {
      form.setValue('every', rhythm === 'fortnight' ? '2' : '1', { shouldDirty: true });
    }
    repeat.onChange(rhythm === 'fortnight' ? 'week' : rhythm);
  }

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
        error={repeat.error}
        value={isFortnightly ? 'fortnight' : repeat.value}
        onChange={choose}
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
