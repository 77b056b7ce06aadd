import { formatPhone, type Conversation } from '@sbm/contract';
import { useFocusEffect } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useSync } from '@/sync';
import { IconButton, Row, Sheet, useAttempt, useConfirm } from '@/ui';

/** A thread that is in view is read at once, so the mark is set on the way out. */
function useLeaveUnread(conversationId: string, leave: () => void): () => void {
  const sync = useSync();
  const attempt = useAttempt();
  const isWanted = useRef(false);
  useFocusEffect(
    useCallback(
      () => () => {
        if (!isWanted.current) return;
        isWanted.current = false;
        void attempt(sync.enqueue('updateConversation', { conversationId, unreadCount: 1 }));
      },
      [sync, attempt, conversationId],
    ),
  );
  return () => {
    isWanted.current = true;
    leave();
  };
}

interface ConversationMenuProps {
  conversation: Conversation;
  leave: () => void;
}

export function ConversationMenu({ conversation, leave }: ConversationMenuProps): ReactNode {
  const { id: conversationId, contactPhone, consent, lastInboundId } = conversation;
  const { call } = useSync();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [open, setOpen] = useState(false);
  const leaveUnread = useLeaveUnread(conversationId, () => {
    setOpen(false);
    leave();
  });
  const isBlocked = consent === 'blocked';

  async function setBlocked(blocked: boolean): Promise<void> {
    if (await attempt(call('blockNumber', { conversationId, blocked }))) setOpen(false);
  }

  async function block(): Promise<void> {
    const agreed = await confirm({
      title: `Block ${formatPhone(contactPhone)}?`,
      message:
        'Their texts and calls alert nobody, and they get no texts from you, not even reminders. The conversation is kept under Closed.',
      confirmLabel: 'Block',
      danger: true,
    });
    if (agreed) await setBlocked(true);
  }

  return (
    <>
      <IconButton label="Conversation options" icon={Ellipsis} onPress={() => setOpen(true)} />
      <Sheet title="Conversation" content="rows" open={open} onClose={() => setOpen(false)}>
        {!!lastInboundId && !isBlocked && (
          <Row icon={MessageSquareDot} title="Mark unread" onPress={leaveUnread} />
        )}
        {isBlocked ? (
          <Row icon={Ban} title="Unblock number" onPress={() => setBlocked(false)} />
        ) : (
          <Row danger icon={Ban} title="Block number" onPress={block} />
        )}
      </Sheet>
    </>
  );
}
