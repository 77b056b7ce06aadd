import type { ReactNode } from 'react';
import { useController, useFormState, type FieldValues, type Path } from 'react-hook-form';
import { Notice } from '../notice';
import { ClockField, type ClockFieldProps } from './date-time-fields';
import { Picker, type PickerProps } from './picker';
import { SwitchRow, type SwitchRowProps } from './switch-row';
import { TextField, type TextFieldProps } from './text-field';
import type { Form } from './use-form';

type Bound<Typed extends FieldValues, Checked, Props> = {
  form: Form<Typed, Checked>;
  name: Path<Typed>;
} & Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error' | 'ref'>;

export function FormText<Typed extends FieldValues, Checked>({
  form,
  name,
  ...props
}: Bound<Typed, Checked, TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoice<Typed extends FieldValues, Checked>({
  form,
  name,
  ...props
}: Bound<Typed, Checked, PickerProps<string>>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Picker<string>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormClock<Typed extends FieldValues, Checked>({
  form,
  name,
  ...props
}: Bound<Typed, Checked, ClockFieldProps>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <ClockField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitch<Typed extends FieldValues, Checked>({
  form,
  name,
  ...props
}: Bound<Typed, Checked, SwitchRowProps>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error?.message;
  return (
    <>
      <SwitchRow value={!!field.value} onChange={field.onChange} {...props} />
      {!!error && <Notice tone="danger" message={error} />}
    </>
  );
}

/** The failure that belongs to no one field. */
export function FormError<Typed extends FieldValues, Checked>({
  form,
}: {
  form: Form<Typed, Checked>;
}): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
