import type { Message } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useSync } from '@/sync';
import { Button, Inline, useAttempt } from '@/ui';
import { useBackToDraft } from '../use-back-to-draft';

/** True of a member's text that the server keeps for a later time. */
export function isScheduled({ status, sendAt, purpose, version }: Message): boolean {
  return status === 'queued' && !!sendAt && purpose === 'personal' && version > 0;
}

/** These ask the server at once: a cancel that waited in the outbox might come too late. */
export function ScheduledActions({ message }: { message: Message }): ReactNode {
  const messageId = message.id;
  const { call } = useSync();
  const attempt = useAttempt();
  const backToDraft = useBackToDraft(message);
  const cancel = (): Promise<boolean> => attempt(call('cancelMessage', { messageId }));

  async function edit(): Promise<void> {
    if (await cancel()) backToDraft();
  }

  return (
    <Inline wrap gap="xs" justify="flex-end">
      <Button compact variant="quiet" label="Don’t send" onPress={cancel} />
      <Button compact variant="quiet" label="Edit" onPress={edit} />
      <Button
        compact
        variant="secondary"
        label="Send now"
        onPress={() => attempt(call('sendMessageNow', { messageId }))}
      />
    </Inline>
  );
}
