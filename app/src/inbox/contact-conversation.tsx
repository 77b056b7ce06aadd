// The inbox's part of a contact's screen.
import {
  conversationPath,
  formatRecent,
  shorten,
  type Contact,
  type Conversation,
  type Message,
} from '@sbm/contract';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useList, useSync, useTimeView } from '@/sync';
import { Button, Row, Section, useAttempt } from '@/ui';

const LATEST_SHOWN = 3;

function useConversationWith({ id, phone }: Contact): {
  conversation: Conversation | undefined;
  open: () => Promise<unknown>;
} {
  const sync = useSync();
  const attempt = useAttempt();
  const found = useList('listConversations', { q: phone }).items;
  const conversation = found.find(({ contactId }) => contactId === id);

  async function open(): Promise<void> {
    const opened = conversation ?? (await sync.call('openConversation', { contactId: id }));
    router.navigate(conversationPath(opened.id));
  }

  return { conversation, open: () => attempt(open()) };
}

export function TextContactButton({ contact }: { contact: Contact }): ReactNode {
  const { open } = useConversationWith(contact);
  return <Button compact label="Text" icon={MessageSquare} onPress={open} />;
}

export function ContactConversation({ contact }: { contact: Contact }): ReactNode {
  const timeView = useTimeView();
  const { conversation, open } = useConversationWith(contact);
  const { items } = useList(
    'listMessages',
    conversation ? { conversationId: conversation.id } : null,
  );
  const latest = items.filter(({ direction, body }) => direction !== 'system' && body);

  function byline({ direction, sentByName, status, createdAt }: Message): string {
    const author = direction === 'in' ? contact.name || 'From them' : (sentByName ?? 'Automatic');
    const unsent = (status === 'failed' || status === 'skipped') && 'Not sent';
    return [author, formatRecent(createdAt, timeView), unsent].filter(Boolean).join(' · ');
  }

  return (
    <Section title="Conversation">
      {latest
        .slice(0, LATEST_SHOWN)
        .reverse()
        .map((message) => (
          <Row key={message.id} title={shorten(message.body, 140)} subtitle={byline(message)} />
        ))}
      <Row chevron icon={MessageSquare} title="Open the conversation" onPress={open} />
    </Section>
  );
}
