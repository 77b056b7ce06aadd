import type { RouteInput } from '@sbm/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useMe, useSync } from '@/sync';
import {
  Button,
  messageOf,
  Row,
  ScrollScreen,
  Section,
  SwitchRow,
  useIsDesk,
  useToast,
} from '@/ui';
import { notifier } from './notifier';
import type { Permission } from './notifier-types';
import { askPermission, usePermission } from './use-permission';

const wordings: Record<Permission, { title: string; subtitle: string }> = {
  granted: {
    title: 'Notifications are on',
    subtitle: 'Alerts reach you while this app is in the background.',
  },
  undecided: {
    title: 'Notifications are off',
    subtitle: 'You see alerts only while this app is in front.',
  },
  blocked: { title: 'Notifications are blocked', subtitle: notifier.howToUnblock },
  unsupported: {
    title: 'Notifications don’t work here',
    subtitle: 'Alerts still show inside the app, with a sound.',
  },
};

function ThisDevice(): ReactNode {
  const permission = usePermission();
  if (!permission) return null;
  return (
    <>
      <Section title="This device">
        <Row icon={permission === 'granted' ? Bell : BellOff} {...wordings[permission]} />
      </Section>
      {permission === 'undecided' && <Button label="Allow notifications" onPress={askPermission} />}
      {permission === 'blocked' && notifier.openSettings && (
        <Button label="Open Settings" onPress={notifier.openSettings} />
      )}
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const me = useMe();
  const { enqueue } = useSync();
  const toast = useToast();
  const isDesk = useIsDesk();

  function change(preferences: RouteInput<'updateMe'>): void {
    enqueue('updateMe', preferences).catch((error) => toast(messageOf(error), { failure: true }));
  }

  return (
    <ScrollScreen sunken title="Notifications" back={isDesk ? undefined : '/settings'}>
      <Section
        title="Alert me about"
        footer="You are always alerted about conversations assigned to you."
      >
        <SwitchRow
          label="New leads"
          hint="The first text from a new number"
          value={me.leadAlerts}
          onChange={(leadAlerts) => change({ leadAlerts })}
        />
        <SwitchRow
          label="Unassigned texts"
          hint="Texts in conversations that nobody has taken"
          value={me.unassignedAlerts}
          onChange={(unassignedAlerts) => change({ unassignedAlerts })}
        />
      </Section>
      <Section title="Privacy">
        <SwitchRow
          label="Hide text on the lock screen"
          hint="Notifications leave out who wrote and what they said"
          value={me.hideAlertText}
          onChange={(hideAlertText) => change({ hideAlertText })}
        />
      </Section>
      <ThisDevice />
    </ScrollScreen>
  );
}
