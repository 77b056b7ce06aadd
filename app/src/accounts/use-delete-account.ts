import { useSync } from '@/sync';
import { useAttempt, useConfirm, useToast } from '@/ui';

const AS_MEMBER =
  'You leave the business, and your e-mail address and phone number are erased. The business keeps your work, with your name on it.';
const WITHOUT_BUSINESS = 'You are signed out on every device, and your e-mail address is erased.';

export function useDeleteAccount(): () => Promise<void> {
  const { call, memberId, signOut } = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  return async () => {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: memberId() ? AS_MEMBER : WITHOUT_BUSINESS,
      confirmLabel: 'Delete account',
      danger: true,
    });
    const isDeleted = agreed && (await attempt(call('deleteAccount', {}).then(signOut)));
    if (isDeleted) toast('Your account was deleted');
  };
}
