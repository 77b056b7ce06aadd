import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useMe } from '@/sync';
import { EmptyState } from '@/ui';

/** `children` are shown only to owners, who can add one. */
export function NoSavedReplies({ children }: { children?: ReactNode }): ReactNode {
  const isOwner = useMe().role === 'owner';
  return (
    <EmptyState
      icon={MessageSquareText}
      title="No saved replies yet"
      message={
        isOwner
          ? 'Write the answers that you give every day once, and your team can send them in two taps.'
          : 'Ask an owner to save the answers that you give every day.'
      }
    >
      {isOwner && children}
    </EmptyState>
  );
}
