import {
  awayText,
  businessHours,
  formatAppointment,
  nextOpening,
  readSetting,
  sendsAwayReplies,
  type WeeklyHours,
} from '@sbm/contract';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { SettingsScreen, timeZoneLabel, WeeklyHoursEditor } from '@/business';
import { useBusiness, useMe, useSync, useTimeView } from '@/sync';
import { Button, Notice, Row, Section, Text, useAttempt, useToast } from '@/ui';
import { AutoReply } from './auto-reply';

const WORKDAY = { opens: '08:00', closes: '17:00' };
const USUAL_WEEK = [WORKDAY, WORKDAY, WORKDAY, WORKDAY, WORKDAY, null, null];

function OpenOrClosed(): ReactNode {
  const { now, timeZone } = useTimeView();
  const opensAt = nextOpening(useBusiness(), new Date(now).toISOString());
  if (!opensAt) return <Notice tone="success" message="Open now" />;
  return <Notice icon={Moon} message={`Closed until ${formatAppointment(opensAt, timeZone)}`} />;
}

export function BusinessHoursScreen(): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  const { call } = useSync();
  const attempt = useAttempt();
  const toast = useToast();
  const hours = readSetting(business, businessHours);
  const footer = isOwner ? undefined : 'Only an owner can change the hours.';

  async function save(changed: WeeklyHours | null): Promise<void> {
    await call('updateSettings', { businessHours: changed });
    const undo = (): unknown => attempt(call('updateSettings', { businessHours: hours }));
    toast('Business hours saved', { action: { label: 'Undo', onPress: undo } });
  }

  return (
    <SettingsScreen title="Business hours">
      <Text color="muted">
        Outside these hours nobody’s phone rings: callers can leave a voicemail, and texts get an
        away reply.
      </Text>
      {hours ? (
        <>
          <OpenOrClosed />
          <WeeklyHoursEditor
            title={timeZoneLabel(business.timeZone)}
            footer={footer}
            value={hours}
            onSave={isOwner ? save : undefined}
          />
          <AutoReply
            label="Reply to texts while closed"
            setting={sendsAwayReplies}
            template={awayText}
          />
          {isOwner && (
            <Section>
              <Row
                icon={RotateCcw}
                title="Go back to always open"
                onPress={() => attempt(save(null))}
              />
            </Section>
          )}
        </>
      ) : (
        <>
          <Section footer={footer}>
            <Row
              icon={Clock}
              title="Always open"
              subtitle="No hours are set, so calls ring day and night."
            />
          </Section>
          {isOwner && (
            <Button label="Set business hours" onPress={() => attempt(save(USUAL_WEEK))} />
          )}
        </>
      )}
    </SettingsScreen>
  );
}
