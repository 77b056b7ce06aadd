import type { contactRoutes } from '@sbm/contract';
import type { Handlers } from '../http/handler.ts';
import { createContact } from './contacts.ts';
import { listContacts } from './search.ts';
import { contacts } from './table.ts';

export const contactHandlers: Handlers<typeof contactRoutes> = {
  listContacts,
  getContact: (tx, _actor, { contactId }) => contacts.get(tx, contactId),
  createContact,
};
