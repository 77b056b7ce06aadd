import { businessHours, formatCount, readSetting, waitingAlertMinutes } from '@sbm/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NeedsConnection, SettingsScreen } from '@/business';
import { useBusiness, useMe, useSync } from '@/sync';
import { Button, Notice, Picker, Row, Section, Text, useAttempt, useToast } from '@/ui';

const CHOICES = [5, 10, 15, 30, 60, 120, 240];

function after(minutes: number): string {
  const span = minutes % 60 ? formatCount(minutes, 'minute') : formatCount(minutes / 60, 'hour');
  return minutes > 0 ? `After ${span}` : 'Never';
}

export function WaitingScreen(): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  const { call } = useSync();
  const attempt = useAttempt();
  const toast = useToast();
  const minutes = readSetting(business, waitingAlertMinutes);

  async function save(chosen: string): Promise<void> {
    await call('updateSettings', { waitingAlertMinutes: Number(chosen) });
    toast('Saved');
  }

  return (
    <SettingsScreen title="Waiting customers">
      <Text color="muted">
        A customer waits from their text or missed call until someone replies, calls back, closes
        the conversation or chooses No reply needed. Automatic texts don’t count.
      </Text>
      {minutes > 0 && !readSetting(business, businessHours) && (
        <Notice
          tone="warning"
          message="These alerts start once business hours are set, so that they wake nobody at night."
        >
          {isOwner && (
            <Button
              compact
              variant="quiet"
              label="Set hours"
              onPress={() => router.navigate('/settings/business-hours')}
            />
          )}
        </Notice>
      )}
      <Picker
        label="Alert again"
        hint={isOwner ? undefined : 'Only an owner can change this.'}
        disabled={!isOwner}
        options={[...new Set([...CHOICES, minutes, 0])].map((choice) => ({
          value: String(choice),
          label: after(choice),
        }))}
        value={String(minutes)}
        onChange={(chosen) => void attempt(save(chosen))}
      />
      {isOwner && <NeedsConnection to="change this" />}
      {minutes > 0 && (
        <Section
          title="Who is alerted"
          footer="Only business hours count, and each alert comes once per wait."
        >
          <Row
            title={after(minutes)}
            subtitle="The assignee or, with none, everyone who is alerted of unassigned texts"
          />
          <Row title={after(2 * minutes)} subtitle="The owners" />
        </Section>
      )}
    </SettingsScreen>
  );
}
