import { formatSpan, type Conversation } from '@sbm/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Button, useToast } from '@/ui';
import { useUpdate } from '../use-update';

export function WaitBadge({ since, now }: { since: string; now: number }): ReactNode {
  const waited = formatSpan(now - Date.parse(since));
  return (
    <View role="img" aria-label={`Waiting ${waited}`}>
      <Badge label={waited} tone="warning" icon={Hourglass} />
    </View>
  );
}

/** Ends the customer's wait without a text. */
export function EndWaitButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, waitingSince, lastInboundId, lastReplyId } = conversation;
  const update = useUpdate(id);
  const toast = useToast();

  async function endWait(): Promise<void> {
    if (!(await update({ waitingSince: null }, { lastInboundId }))) return;
    toast('No longer waiting', {
      action: { label: 'Undo', onPress: () => update({ waitingSince }, { lastReplyId }) },
    });
  }

  if (!waitingSince) return null;
  return <Button compact variant="quiet" label="No reply needed" onPress={endWait} />;
}
