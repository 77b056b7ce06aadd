import { useController } from 'react-hook-form';
import type { JobForm, JobValues } from './job-values';

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** For the fields that change one another. */
export function useField<Name extends keyof JobValues>(
  { control }: JobForm,
  name: Name,
): BoundField<JobValues[Name]> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
