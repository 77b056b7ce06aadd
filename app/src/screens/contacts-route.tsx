import { useGlobalSearchParams, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { NoContactOpen } from '@/contacts/list/contacts-screen';
import { ContactList } from '@/screens/contact-list';
import { useIsDesk } from '@/ui';

export function ContactsRoute(): ReactNode {
  return useIsDesk() ? <NoContactOpen /> : <ContactList />;
}

export function ContactsBeside(): ReactNode {
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const isOpen = useSegments().join('/').endsWith('contacts/[id]');
  return <ContactList openId={isOpen ? id : undefined} />;
}
