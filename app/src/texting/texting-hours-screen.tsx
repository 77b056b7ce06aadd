import { readSetting, textingHours, type WeeklyHours } from '@sbm/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { SettingsScreen, timeZoneLabel, WeeklyHoursEditor } from '@/business';
import { useBusiness, useMe, useSync } from '@/sync';
import { Notice, Row, Section, Text, useAttempt, useToast } from '@/ui';

function reachesIntoNight(hours: WeeklyHours): boolean {
  return hours.some((day) => day && (day.opens < '08:00' || day.closes > '21:00'));
}

export function TextingHoursScreen(): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  const { call } = useSync();
  const attempt = useAttempt();
  const toast = useToast();
  const hours = readSetting(business, textingHours);

  async function save(changed: WeeklyHours | null): Promise<void> {
    await call('updateSettings', { textingHours: changed });
    const undo = (): unknown => attempt(call('updateSettings', { textingHours: hours }));
    toast('Texting hours saved', { action: { label: 'Undo', onPress: undo } });
  }

  return (
    <SettingsScreen title="Texting hours">
      <Text color="muted">
        Reminders and bulk texts wait for these hours. What your team types, and answers to what a
        customer just did, go at any time.
      </Text>
      <WeeklyHoursEditor
        title={timeZoneLabel(business.timeZone)}
        footer={isOwner ? undefined : 'Only an owner can change these.'}
        closedLabel="No texts"
        value={hours}
        onSave={isOwner ? save : undefined}
      />
      {reachesIntoNight(hours) && (
        <Notice
          tone="warning"
          message="US rules restrict marketing texts before 8:00 AM and after 9:00 PM, and some states are stricter."
        />
      )}
      {isOwner && textingHours.name in business.settings && (
        <Section>
          <Row icon={RotateCcw} title="Reset to default" onPress={() => attempt(save(null))} />
        </Section>
      )}
    </SettingsScreen>
  );
}
