import { formatPhone } from '@sbm/contract';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useMe, useQuery, useSync } from '@/sync';
import { Row, Section, SwitchRow, useAttempt, useConfirm, useToast } from '@/ui';
import { PhoneSheet } from './phone-sheet';

export function OwnPhone(): ReactNode {
  const { hasPhone, ringMe } = useMe();
  const { call, enqueue } = useSync();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const phone = useQuery('getMyPhone', hasPhone ? {} : null).data?.phone;
  const [isChanging, setIsChanging] = useState(false);
  const change = (): void => setIsChanging(true);

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove your number?',
      message: 'You can’t make or take business calls until you add one again.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isSure) await attempt(call('removeMyPhone', {}));
  }

  return (
    <>
      <Section title="Your phone" footer="Neither customers nor colleagues see your own number.">
        {hasPhone ? (
          <Row
            chevron
            icon={Smartphone}
            title={phone ? formatPhone(phone) : 'Your number'}
            subtitle="Change number"
            onPress={change}
          />
        ) : (
          <Row
            chevron
            icon={Plus}
            title="Add your number"
            subtitle="To make and take business calls"
            onPress={change}
          />
        )}
        {hasPhone && (
          <SwitchRow
            label="Ring me"
            hint="When a customer calls the business"
            value={ringMe}
            onChange={(wanted) => attempt(enqueue('updateMe', { ringMe: wanted }))}
          />
        )}
        {hasPhone && <Row danger icon={Trash} title="Remove number" onPress={remove} />}
      </Section>
      {isChanging && (
        <PhoneSheet
          onProven={() => toast('Your number is confirmed')}
          onClose={() => setIsChanging(false)}
        />
      )}
    </>
  );
}
