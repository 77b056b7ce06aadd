import {
  MAX_REMINDER_DAYS,
  readSetting,
  reminderDays,
  reminderText,
  writeExample,
} from '@sbm/contract';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { NeedsConnection, SettingsScreen } from '@/business';
import { useBusiness, useMe, useSync } from '@/sync';
import { TextPreview } from '@/templates/text-preview';
import { Column, Picker, Row, Section, Text, useAttempt, useToast } from '@/ui';
import { describeReminder } from './names';

const choices = [
  ...Array.from({ length: MAX_REMINDER_DAYS }, (_, at) => ({
    value: String(at + 1),
    label: describeReminder(at + 1),
  })),
  { value: '0', label: 'Never' },
];

export function RemindersScreen(): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  const { call } = useSync();
  const attempt = useAttempt();
  const toast = useToast();
  const days = readSetting(business, reminderDays);

  async function save(chosen: string): Promise<void> {
    await call('updateSettings', { reminderDays: Number(chosen) });
    toast('Saved. It holds for jobs already booked, too.');
  }

  return (
    <SettingsScreen title="Job reminders">
      <Text color="muted">
        A reminder asks the customer for a YES, which marks their job confirmed. It goes within
        texting hours. To turn it off for one job or one series, edit that job.
      </Text>
      <Picker
        label="Text a reminder"
        hint={isOwner ? undefined : 'Only an owner can change this.'}
        disabled={!isOwner}
        options={choices}
        value={String(days)}
        onChange={(chosen) => void attempt(save(chosen))}
      />
      {isOwner && <NeedsConnection to="change this" />}
      {days > 0 && (
        <Section title="What customers get">
          <Column padding="lg">
            <TextPreview body={writeExample(business, reminderText)} />
          </Column>
          {isOwner && (
            <Row
              chevron
              icon={FileText}
              title="Change the wording"
              onPress={() => router.navigate(`/settings/templates/${reminderText.name}`)}
            />
          )}
        </Section>
      )}
    </SettingsScreen>
  );
}
