import { businessProfile, formatPhone, industries, type Business } from '@sbm/contract';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod';
import { useBusiness, useMe, useSync } from '@/sync';
import {
  Button,
  Column,
  FormError,
  IconButton,
  Inline,
  Row,
  Section,
  Text,
  useCopy,
  useForm,
  useLeaveGuard,
  useSubmit,
  useToast,
} from '@/ui';
import { NeedsConnection } from './needs-connection';
import { ProfileFields } from './profile-fields';
import { SettingsScreen } from './settings-screen';
import { timeZoneLabel } from './time-zones';

const TITLE = 'Business profile';

function NumberSection(): ReactNode {
  const number = formatPhone(useBusiness().phoneNumber ?? '');
  const copy = useCopy();
  return (
    <Section>
      <Inline padding="lg" gap="sm">
        <Column grow gap="xxs">
          <Text variant="label" color="muted">
            Business number
          </Text>
          <Text selectable variant="display">
            {number}
          </Text>
        </Column>
        <IconButton label="Copy number" icon={Copy} onPress={() => copy('Number', number)} />
      </Inline>
    </Section>
  );
}

function asTyped({
  name,
  industry,
  timeZone,
  reviewUrl,
}: Business): z.input<typeof businessProfile> {
  return { name, industry, timeZone, reviewUrl: reviewUrl ?? '' };
}

function EditedProfile(): ReactNode {
  const business = useBusiness();
  const { call } = useSync();
  const toast = useToast();
  const form = useForm(businessProfile, asTyped(business));
  const { reset, formState } = form;
  const { isDirty, dirtyFields } = formState;
  useLeaveGuard(isDirty);

  // Another owner's change shows in the fields that this one has left alone, and is not undone.
  useEffect(() => reset(asTyped(business), { keepDirtyValues: true }), [business, reset]);
  const { submit, busy } = useSubmit(form, async (profile) => {
    const changes = Object.entries(profile).filter(([name]) => name in dirtyFields);
    reset(asTyped(await call('updateBusiness', Object.fromEntries(changes))));
    toast('Business profile saved');
  });

  return (
    <SettingsScreen
      title={TITLE}
      notice={
        formState.errors.root ? <FormError form={form} /> : <NeedsConnection to="save changes" />
      }
      action={<Button label="Save" busy={busy} disabled={!isDirty} onPress={submit} />}
    >
      <NumberSection />
      <Column gap="lg">
        <FormProvider {...form}>
          <ProfileFields onSubmit={submit} />
        </FormProvider>
      </Column>
    </SettingsScreen>
  );
}

function ReadProfile(): ReactNode {
  const { name, industry, timeZone, reviewUrl } = useBusiness();
  return (
    <SettingsScreen title={TITLE}>
      <NumberSection />
      <Section footer="Only an owner can change these.">
        <Row title="Business name" subtitle={name} />
        <Row title="Industry" subtitle={industries[industry]} />
        <Row title="Time zone" subtitle={timeZoneLabel(timeZone)} />
        <Row title="Review URL" subtitle={reviewUrl ?? 'Not set'} />
      </Section>
    </SettingsScreen>
  );
}

export function BusinessScreen(): ReactNode {
  return useMe().role === 'owner' ? <EditedProfile /> : <ReadProfile />;
}
