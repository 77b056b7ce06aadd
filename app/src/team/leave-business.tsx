import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useBusiness, useSync } from '@/sync';
import { Row, Section, Text, useAttempt, useConfirm } from '@/ui';

export function LeaveBusiness({ isLastOwner }: { isLastOwner: boolean }): ReactNode {
  const { name } = useBusiness();
  const { call } = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: `Leave ${name}?`,
      message:
        'You are signed out, unsent texts are lost, and your conversations become unassigned. You need a new invite to come back.',
      confirmLabel: 'Leave',
      danger: true,
    });
    if (agreed) await attempt(call('leaveBusiness', {}));
  }

  if (isLastOwner) {
    return (
      <Text variant="small" color="muted">
        You are the only owner. To leave the business, make someone else an owner first.
      </Text>
    );
  }
  return (
    <Section>
      <Row danger icon={DoorOpen} title="Leave this business" onPress={leave} />
    </Section>
  );
}
