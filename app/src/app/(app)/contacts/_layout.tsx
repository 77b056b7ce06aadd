import { useGlobalSearchParams, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ContactList } from '@/screens/contact-list';
import { Split } from '@/ui';

// A phone's back gesture needs the list under a linked contact. A browser has its history.
export const unstable_settings = { anchor: Platform.select({ native: 'index' }) };

function ContactsBeside(): ReactNode {
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const isOpen = useSegments().join('/').endsWith('contacts/[id]');
  return <ContactList openId={isOpen ? id : undefined} />;
}

export default function ContactsLayout(): ReactNode {
  return <Split list={<ContactsBeside />} />;
}
