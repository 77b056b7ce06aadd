import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { DeleteBusinessSheet } from '@/business/delete-business-sheet';
import { useSession } from '@/sync';
import { Button, Column, IconButton, Inline, Row, Sheet, Text } from '@/ui';
import { useSignOut } from './sign-out';
import { useDeleteAccount } from './use-delete-account';

/** The ways out for someone who has no Settings yet. An owner's account goes with the business. */
export function SignedInAs({ isOwner }: { isOwner?: boolean }): ReactNode {
  const deleteAccount = useDeleteAccount();
  const [sheet, setSheet] = useState<'options' | 'deleteBusiness'>();
  const close = (): void => setSheet(undefined);
  const deletion = isOwner
    ? { title: 'Delete this business and your account', onPress: () => setSheet('deleteBusiness') }
    : { title: 'Delete your account', onPress: deleteAccount };
  return (
    <Inline>
      <Column grow>
        <Text variant="caption" color="muted">
          Signed in as
        </Text>
        <Text variant="small" numberOfLines={1}>
          {useSession().email}
        </Text>
      </Column>
      <Button compact variant="quiet" icon={LogOut} label="Sign out" onPress={useSignOut()} />
      <IconButton
        compact
        label="Account options"
        icon={Ellipsis}
        onPress={() => setSheet('options')}
      />
      <Sheet title="Account" content="rows" open={sheet === 'options'} onClose={close}>
        <Row danger icon={Trash} {...deletion} />
      </Sheet>
      {sheet === 'deleteBusiness' && <DeleteBusinessSheet onClose={close} />}
    </Inline>
  );
}
