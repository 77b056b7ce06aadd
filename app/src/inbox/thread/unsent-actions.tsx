import type { Message } from '@sbm/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useSync } from '@/sync';
import { Button, Inline, useAttempt, useConfirm } from '@/ui';
import { useBackToDraft } from '../use-back-to-draft';

const retry = { label: 'Retry', icon: RotateCw, variant: 'secondary', compact: true } as const;

/** For a text that the server has, and the carrier failed. */
export function RetryButton({ message }: { message: Message }): ReactNode {
  const sync = useSync();
  const attempt = useAttempt();
  return (
    <Button
      {...retry}
      onPress={() => attempt(sync.enqueue('retryMessage', { messageId: message.id }))}
    />
  );
}

/** For a text that the server refused, so that only this device has it. */
export function RefusedTextActions({
  message,
  isHeld,
}: {
  message: Message;
  isHeld: boolean;
}): ReactNode {
  const sync = useSync();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const backToDraft = useBackToDraft(message);

  async function edit(): Promise<void> {
    if (await attempt(sync.discardWrite(message.id))) backToDraft();
  }

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: 'Discard this text?',
      message: 'It was never sent, and cannot be brought back.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (agreed) await attempt(sync.discardWrite(message.id));
  }

  return (
    <Inline wrap gap="xs" justify="flex-end">
      <Button compact variant="quiet" label="Discard" onPress={discard} />
      <Button compact variant="quiet" label="Edit" onPress={edit} />
      <Button
        {...retry}
        {...(isHeld && { label: 'Send anyway', icon: undefined })}
        onPress={() => attempt(sync.retryWrite(message.id))}
      />
    </Inline>
  );
}
