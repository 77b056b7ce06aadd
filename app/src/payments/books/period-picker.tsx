import { shapeOf } from '@sbm/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { Button, FormClock, PickerSheet, Sheet, useForm, useSubmit } from '@/ui';
import { periods, type AskedPeriod, type BookPeriod } from './periods';

const date = shapeOf.iso.date('Choose a date.');
const dates = shapeOf
  .object({ first: date, last: date })
  .refine(({ first, last }) => first <= last, {
    path: ['last'],
    message: 'The last day cannot be before the first.',
  });

const options = [
  ...Object.entries(periods).map(([value, { label }]) => ({ value, label })),
  { value: 'dates', label: 'Choose dates…' },
];

interface PeriodPickerProps {
  period: BookPeriod;
  onChange: (asked: AskedPeriod) => void;
}

function DatesSheet({
  period,
  onChange,
  onClose,
}: PeriodPickerProps & { onClose: () => void }): ReactNode {
  const form = useForm(dates, { first: period.first, last: period.last });
  const { submit } = useSubmit(form, (chosen) => {
    onClose();
    onChange({ period: undefined, ...chosen });
  });
  return (
    <Sheet title="Choose dates" onClose={onClose} footer={<Button label="Show" onPress={submit} />}>
      <FormClock form={form} name="first" mode="date" label="First day" />
      <FormClock form={form} name="last" mode="date" label="Last day" />
    </Sheet>
  );
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const [sheet, setSheet] = useState<'names' | 'dates'>();
  const close = (): void => setSheet(undefined);

  function choose(name: string): void {
    if (name === 'dates') setSheet(name);
    else onChange({ period: name, first: undefined, last: undefined });
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={CalendarDays}
        label={period.label}
        spokenLabel={`Period: ${period.label}`}
        onPress={() => setSheet('names')}
        style={{ flexShrink: 1 }}
      />
      <PickerSheet
        title="Period"
        open={sheet === 'names'}
        onClose={close}
        options={options}
        value={period.name}
        onChange={choose}
      />
      {sheet === 'dates' && <DatesSheet period={period} onChange={onChange} onClose={close} />}
    </>
  );
}
