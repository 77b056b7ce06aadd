import type { SavedReply } from '@sbm/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { SettingsScreen } from '@/business';
import { useList, useMe } from '@/sync';
import { Button, NoItems, Row, Section } from '@/ui';
import { NoSavedReplies } from './no-saved-replies';
import { SavedReplySheet } from './saved-reply-sheet';

export function SavedRepliesScreen(): ReactNode {
  const isOwner = useMe().role === 'owner';
  const list = useList('listSavedReplies', {});
  const [editing, setEditing] = useState<{ reply?: SavedReply }>();
  return (
    <SettingsScreen
      title="Saved replies"
      action={
        isOwner && <Button label="New saved reply" icon={Plus} onPress={() => setEditing({})} />
      }
    >
      {list.items.length === 0 ? (
        <NoItems list={list} empty={<NoSavedReplies />} />
      ) : (
        <Section
          footer={
            isOwner
              ? 'Your whole team finds these under the message field of every conversation.'
              : 'Only an owner can change these.'
          }
        >
          {list.items.map((reply) => (
            <Row
              key={reply.id}
              title={reply.title}
              subtitle={reply.body}
              chevron={isOwner}
              onPress={isOwner ? () => setEditing({ reply }) : undefined}
            />
          ))}
          {list.hasMore && <Button label="Show more" variant="link" onPress={list.loadMore} />}
        </Section>
      )}
      {editing && <SavedReplySheet {...editing} onClose={() => setEditing(undefined)} />}
    </SettingsScreen>
  );
}
