import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef } from 'react';
import {
  useForm as useHookForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { messageOf } from '../states';

export type Form<Typed extends FieldValues, Checked = Typed> = UseFormReturn<
  Typed,
  unknown,
  Checked
>;

/** A form whose rules and messages are a shape from the contract. Give every shown field a default. */
export function useForm<Typed extends FieldValues, Checked>(
  shape: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): Form<Typed, Checked> {
  return useHookForm<Typed, unknown, Checked>({
    resolver: standardSchemaResolver<Typed, unknown, Checked>(shape),
    defaultValues,
  });
}

/**
 * Checks the form and runs `save`, once at a time. What it throws is shown beside the field that
 * the error names, or else by `FormError`.
 */
export function useSubmit<Typed extends FieldValues, Checked>(
  form: Form<Typed, Checked>,
  save: (values: Checked) => unknown,
): { submit: () => void; busy: boolean } {
  const { isSubmitting } = useFormState({ control: form.control });
  const running = useRef(false);

  function show(error: unknown): void {
    const field = (error as { field?: unknown } | null)?.field;
    const message = messageOf(error);
    if (typeof field === 'string' && field in form.getValues()) {
      form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message });
    }
  }

  async function saveOrShow(values: Checked): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      show(error);
    }
  }

  function submit(): void {
    if (running.current) return;
    running.current = true;
    void form
      .handleSubmit(saveOrShow)()
      .finally(() => (running.current = false));
  }

  return { submit, busy: isSubmitting };
}
