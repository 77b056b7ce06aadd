import {
  localTime,
  readSetting,
  reminderDays,
  toWallClock,
  type Job,
  type WallClock,
} from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { timeZoneLabel } from '@/business';
import { useBusiness, useTimeView } from '@/sync';
import { Column, DateTimeField, FormSwitch, FormText, Picker, Section, useIsDesk } from '@/ui';
import { minutesOf } from '../days';
import { describeReminder } from '../names';
import { NOBODY, toAssigneeId, useCrew } from '../use-crew';
import { FreeTimes } from './free-times';
import { endAfter, periodOf, typedPrice, USUAL_MINUTES, type JobForm } from './job-values';
import type { Opening } from './openings';
import { RepeatFields } from './repeat-fields';
import { ServiceSuggestions, type Suggestion } from './service-suggestions';
import { Suggestions } from './suggestions';
import { useField } from './use-field';

interface FieldsProps {
  form: JobForm;
  /** The job being edited. */
  job?: Job;
}

/** What, when and who. The end moves along with the start. */
export function MainFields({
  form,
  job,
  suggestsTimes,
}: FieldsProps & { suggestsTimes: boolean }): ReactNode {
  const { timeZone, now } = useTimeView();
  const crew = useCrew();
  const isDesk = useIsDesk();
  const [start, end] = [useField(form, 'start'), useField(form, 'end')];
  const assignee = useField(form, 'assigneeId');
  const service = useWatch({ control: form.control, name: 'service' });
  const period = periodOf({ start: start.value, end: end.value }, timeZone);
  // Outlasts the moments at which a date or a time is half typed.
  const [minutes, setMinutes] = useState(USUAL_MINUTES);
  if (period && minutesOf(period) !== minutes) setMinutes(minutesOf(period));
  const businessTime = localTime(now, timeZone);
  const isElsewhere = businessTime.offset !== businessTime.toLocal().offset;

  function setPeriod(from: WallClock, length: number): void {
    start.onChange(from);
    end.onChange(endAfter(from, length, timeZone) ?? end.value);
  }

  function takeOpening(opening: Opening): void {
    setPeriod(toWallClock(opening.start, timeZone), minutes);
    assignee.onChange(opening.assigneeId);
  }

  function pick(suggestion: Suggestion): void {
    const typed = { shouldDirty: true, shouldValidate: true };
    form.setValue('service', suggestion.service, typed);
    form.setValue('price', typedPrice(suggestion.priceCents), typed);
    setPeriod(start.value, suggestion.minutes);
    if (isDesk) form.setFocus('service');
    else Keyboard.dismiss();
  }

  return (
    <>
      <Column gap="sm">
        <FormText form={form} name="service" label="Service" autoComplete="off" />
        <ServiceSuggestions typed={service} onPick={pick} />
      </Column>
      <Column gap="sm">
        <DateTimeField
          label="Starts"
          hint={isElsewhere ? `In ${timeZoneLabel(timeZone)}` : undefined}
          {...start}
          onChange={(from) => setPeriod(from, minutes)}
        />
        {suggestsTimes && period && (
          <FreeTimes
            period={period}
            assigneeId={assignee.value}
            jobId={job?.id}
            onPick={takeOpening}
          />
        )}
      </Column>
      <DateTimeField label="Ends" {...end} />
      <Picker
        label="Assigned to"
        options={crew.options}
        error={assignee.error}
        value={assignee.value ?? NOBODY}
        onChange={(chosen) => assignee.onChange(toAssigneeId(chosen))}
      />
    </>
  );
}

export function DetailFields({
  form,
  job,
  home,
  canRepeat,
}: FieldsProps & { home?: string; canRepeat: boolean }): ReactNode {
  const days = readSetting(useBusiness(), reminderDays);
  const [repeat, address] = useWatch({ control: form.control, name: ['repeat', 'address'] });
  const repeats = repeat !== 'never' && canRepeat;
  return (
    <>
      <FormText form={form} name="address" label="Address" autoCapitalize="words" />
      {!!home && !address && (
        <Suggestions
          label="Known addresses"
          choices={[
            {
              title: 'At their address',
              detail: home,
              onPress: () => form.setValue('address', home, { shouldDirty: true }),
            },
          ]}
        />
      )}
      <FormText form={form} name="price" label="Price" inputMode="decimal" selectTextOnFocus />
      <FormText
        form={form}
        name="notes"
        label="Notes for the team"
        multiline
        style={styles.notes}
      />
      {canRepeat && <RepeatFields form={form} job={job} />}
      {days > 0 && (
        <Section>
          <FormSwitch
            form={form}
            name="remind"
            label="Text a reminder"
            hint={`${describeReminder(days)} ${repeats ? 'each visit' : 'the job'}`}
          />
        </Section>
      )}
    </>
  );
}

/** Side by side at a desk, so that the whole form is in view. */
export function FormColumns({ main, details }: Record<'main' | 'details', ReactNode>): ReactNode {
  const isDesk = useIsDesk();
  return (
    <Column gap={isDesk ? 'xl' : 'lg'} style={isDesk && styles.sideBySide}>
      <Column grow={isDesk} gap="md">
        {main}
      </Column>
      <Column grow={isDesk} gap="md">
        {details}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 76 },
  sideBySide: { flexDirection: 'row' },
});
