import { contactRoutes } from '@sbm/contract';
import { readPage } from '../database/paging.ts';
import type { Handlers } from '../http/handler.ts';
import { createContact, updateContact } from './contacts.ts';
import { countContacts, listTags, matchesFilter } from './search.ts';
import { deleteContacts, tagContacts } from './selections.ts';
import { contacts } from './table.ts';

export const contactHandlers: Handlers<typeof contactRoutes> = {
  listContacts: (tx, _actor, input) =>
    readPage(contacts.select(tx).where(matchesFilter(input)), contactRoutes.listContacts, input),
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
