import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { deferred } from '@/screens/deferred';
import { Split } from '@/ui';

// A phone's back gesture needs the list under a linked contact. A browser has its history.
export const unstable_settings = { anchor: Platform.select({ native: 'index' }) };

const ContactsBeside = deferred('ContactsBeside');

export default function ContactsLayout(): ReactNode {
  return <Split list={<ContactsBeside />} />;
}
