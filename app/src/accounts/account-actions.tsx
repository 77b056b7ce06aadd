import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useSync } from '@/sync';
import { Row, Section, useAttempt, useConfirm, useToast } from '@/ui';
import { useDeleteAccount } from './use-delete-account';

export function AccountActions(): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const deleteAccount = useDeleteAccount();

  async function signOutElsewhere(): Promise<void> {
    const agreed = await confirm({
      title: 'Sign out of your other devices?',
      message: 'They get no more alerts, and lose whatever they have not sent yet.',
      confirmLabel: 'Sign them out',
    });
    if (agreed && (await attempt(call('signOutElsewhere', {})))) toast('Other devices signed out');
  }

  return (
    <Section>
      <Row icon={MonitorSmartphone} title="Sign out of other devices" onPress={signOutElsewhere} />
      <Row danger icon={Trash} title="Delete your account" onPress={deleteAccount} />
    </Section>
  );
}
