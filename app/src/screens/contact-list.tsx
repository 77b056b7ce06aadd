import type { ReactNode } from 'react';
import { bulkMessageLink, CampaignsButton } from '@/campaigns/entrances';
import { ContactsScreen } from '@/contacts/list/contacts-screen';

/** The Contacts list, with what later features add to its header (`actions`) and menu (`links`). */
export function ContactList({ openId }: { openId?: string }): ReactNode {
  return <ContactsScreen openId={openId} actions={<CampaignsButton />} links={[bulkMessageLink]} />;
}
