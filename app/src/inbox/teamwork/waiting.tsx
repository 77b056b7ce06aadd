import { formatSpan, type Conversation } from '@sbm/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSync } from '@/sync';
import { Badge, Button, useAttempt } from '@/ui';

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
  const { id: conversationId, waitingSince, lastInboundId } = conversation;
  const sync = useSync();
  const attempt = useAttempt();
  if (!waitingSince) return null;
  const ended = { conversationId, waitingSince: null, seen: { lastInboundId } };
  return (
    <Button
      compact
      variant="quiet"
      label="No reply needed"
      onPress={() => attempt(sync.enqueue('updateConversation', ended))}
    />
  );
}
