import type { contactRoutes } from '@sbm/contract';
import type { Handlers } from '../http/handler.ts';
import { createContact, updateContact } from './contacts.ts';
import { countContacts, listContacts, listTags } from './search.ts';
import { deleteContacts, tagContacts } from './selections.ts';
import { contacts } from './table.ts';

export const contactHandlers: Handlers<typeof contactRoutes> = {
  listContacts: (tx, _actor, input) => listContacts(tx, input),
  countContacts: (tx, _actor, filter) => countContacts(tx, filter),
  listTags,
  getContact: (tx, _actor, { contactId }) => contacts.get(tx, contactId),
  createContact,
  updateContact,
  async deleteContact(tx, actor, { contactId }) {
    await deleteContacts(tx, actor, { contactIds: [contactId] });
  },
  tagContacts,
  deleteContacts,
};
