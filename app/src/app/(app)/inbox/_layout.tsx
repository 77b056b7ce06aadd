import { useGlobalSearchParams, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { InboxScreen } from '@/inbox/list/inbox-screen';
import { InboxNotice } from '@/screens/inbox-notice';
import { Split } from '@/ui';

// A phone's back gesture needs the Inbox under a linked conversation. A browser has its history.
export const unstable_settings = { anchor: Platform.select({ native: 'index' }) };

function InboxBeside(): ReactNode {
  const { filter, id, at } = useGlobalSearchParams<{ filter?: string; id?: string; at?: string }>();
  const isOpen = useSegments().at(-1) === '[id]';
  return (
    <InboxScreen
      notice={<InboxNotice />}
      filter={filter}
      openId={isOpen ? id : undefined}
      openAt={at}
    />
  );
}

export default function InboxLayout(): ReactNode {
  return <Split list={<InboxBeside />} />;
}
