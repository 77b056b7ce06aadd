import { industries, type businessProfile } from '@sbm/contract';
import { useMemo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormChoice, FormText, keyboards } from '@/ui';
import { timeZoneOptions } from './time-zones';

const industryOptions = Object.entries(industries).map(([value, label]) => ({ value, label }));

/** For any form that holds the business profile, handed in by a `FormProvider`. */
export function ProfileFields({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const form = useFormContext<z.input<typeof businessProfile>, unknown>();
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const zoneOptions = useMemo(() => timeZoneOptions(timeZone), [timeZone]);
  return (
    <>
      <FormText
        form={form}
        name="name"
        label="Business name"
        autoComplete="organization"
        onSubmitEditing={onSubmit}
        {...keyboards.name}
      />
      <FormChoice form={form} name="industry" label="Industry" options={industryOptions} />
      <FormChoice form={form} name="timeZone" label="Time zone" options={zoneOptions} />
      <FormText
        form={form}
        name="reviewUrl"
        label="Review URL (optional)"
        hint="Your review page on Google, Yelp or similar."
        placeholder="https://"
        onSubmitEditing={onSubmit}
        {...keyboards.link}
      />
    </>
  );
}
