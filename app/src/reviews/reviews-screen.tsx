import {
  businessProfile,
  DAYS_BETWEEN_INVITES,
  readSetting,
  reviewAutomation,
  reviewDelayMinutes,
  reviewText,
  shapeOf,
  type Business,
} from '@sbm/contract';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { NeedsConnection, SettingsScreen } from '@/business';
import { useBusiness, useMe, useSync } from '@/sync';
import { TemplateLinks } from '@/templates/template-links';
import {
  Button,
  Chip,
  Column,
  FormError,
  FormSwitch,
  FormText,
  Inline,
  keyboards,
  Notice,
  Section,
  useForm,
  useLeaveGuard,
  useSubmit,
  useToast,
} from '@/ui';

const shape = businessProfile.pick({ reviewUrl: true }).extend({
  isAutomatic: shapeOf.boolean(),
  reviewDelayMinutes: shapeOf
    .string()
    .trim()
    .regex(/^\d+(,\d{3})*$/, 'Write the delay in whole minutes, like 60.')
    .transform((typed) => Number(typed.replaceAll(',', '')))
    .pipe(reviewDelayMinutes),
});

const usualDelays = { 0: 'At once', 30: '30 min', 60: '1 hour', 120: '2 hours', 1440: '1 day' };

function asTyped(business: Business): z.input<typeof shape> {
  return {
    reviewUrl: business.reviewUrl ?? '',
    isAutomatic: readSetting(business, reviewAutomation),
    reviewDelayMinutes: String(business.reviewDelayMinutes),
  };
}

export function ReviewsScreen(): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  const { call } = useSync();
  const toast = useToast();
  const form = useForm(shape, asTyped(business));
  const { reset, control, formState } = form;
  const { isDirty, dirtyFields, errors } = formState;
  const delay = useWatch({ control, name: 'reviewDelayMinutes' });
  useLeaveGuard(isDirty);
  useEffect(() => reset(asTyped(business), { keepDirtyValues: true }), [business, reset]);

  const { submit, busy } = useSubmit(form, async ({ isAutomatic, ...profile }) => {
    const changes = Object.entries(profile).filter(([name]) => name in dirtyFields);
    if (dirtyFields.isAutomatic) await call('updateSettings', { reviewAutomation: isAutomatic });
    reset(asTyped(await call('updateBusiness', Object.fromEntries(changes))));
    toast('Review settings saved');
  });

  const field = { form, readOnly: !isOwner, onSubmitEditing: isOwner ? submit : undefined };
  return (
    <SettingsScreen
      title="Reviews"
      notice={errors.root ? <FormError form={form} /> : <NeedsConnection to="save changes" />}
      action={isOwner && <Button label="Save" busy={busy} disabled={!isDirty} onPress={submit} />}
    >
      {!isOwner && <Notice message="Only an owner can change these." />}
      {!business.reviewUrl && (
        <Notice tone="warning" message="No invites go out until there is a review URL." />
      )}
      <FormText
        {...field}
        name="reviewUrl"
        label="Review URL"
        hint="Your review page on Google, Yelp or similar. Everyone gets the same link: asking only happy customers breaks Google’s rules."
        placeholder="https://"
        {...keyboards.link}
      />
      <Section>
        <FormSwitch
          form={form}
          name="isAutomatic"
          label="Invite after each payment"
          hint={`Cash counts too. A customer gets at most one in ${DAYS_BETWEEN_INVITES} days.`}
          disabled={!isOwner}
        />
      </Section>
      <Column gap="xs">
        <FormText
          {...field}
          name="reviewDelayMinutes"
          label="Delay in minutes"
          hint="Invites wait for texting hours, except within two hours of a payment by link."
          {...keyboards.digits}
        />
        {isOwner && (
          <Inline wrap role="group" aria-label="Usual delays" gap="xs">
            {Object.entries(usualDelays).map(([minutes, label]) => (
              <Chip
                key={minutes}
                label={label}
                chosen={delay === minutes}
                onPress={() =>
                  form.setValue('reviewDelayMinutes', minutes, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </Inline>
        )}
      </Column>
      <TemplateLinks templates={[reviewText]} />
    </SettingsScreen>
  );
}
