import { useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InboxScreen } from '@/inbox';
import { Split } from '@/ui';

export const unstable_settings = { anchor: 'index' };

function InboxBeside(): ReactNode {
  const { filter, id } = useGlobalSearchParams<{ filter?: string; id?: string }>();
  return <InboxScreen filter={filter} openId={id} />;
}

export default function InboxLayout(): ReactNode {
  return <Split list={<InboxBeside />} />;
}
