import { formatCount } from '@sbm/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useOutbox, useSync, type Write } from '@/sync';
import { Row, Section, useAttempt, useConfirm } from '@/ui';

function describeUnsent(writes: Write[]): string {
  const texts = writes.filter(({ route }) => route === 'sendMessage').length;
  const changes = writes.filter(({ route }) => route !== 'markRead').length - texts;
  return [
    texts && formatCount(texts, 'unsent text'),
    changes && formatCount(changes, 'unsaved change'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function useSignOut(): () => Promise<void> {
  const { signOut } = useSync();
  const unsent = describeUnsent(useOutbox());
  const confirm = useConfirm();
  const attempt = useAttempt();
  const question = unsent
    ? {
        title: `Sign out and lose ${unsent}?`,
        message: 'Signing out erases whatever has not left this device. Stay signed in to send it.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        danger: true,
      }
    : {
        title: 'Sign out?',
        message: 'This device will get no alerts, and its drafts are erased.',
        confirmLabel: 'Sign out',
      };
  return async () => {
    if (await confirm(question)) await attempt(signOut());
  };
}

export function SignOutSection(): ReactNode {
  return (
    <Section>
      <Row icon={LogOut} title="Sign out" onPress={useSignOut()} />
    </Section>
  );
}
