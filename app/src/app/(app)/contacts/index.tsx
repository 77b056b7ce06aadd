import type { ReactNode } from 'react';
import { NoContactOpen } from '@/contacts/list/contacts-screen';
import { ContactList } from '@/screens/contact-list';
import { useIsDesk } from '@/ui';

export default function ContactsRoute(): ReactNode {
  return useIsDesk() ? <NoContactOpen /> : <ContactList />;
}
