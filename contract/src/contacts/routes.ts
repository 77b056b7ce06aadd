import { z } from 'zod';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { answersWith, defineRoute } from '../core/route.ts';
import { contactDetails, contactKind } from './contact.ts';
import { matchesSearch } from './search.ts';
import { hasTag, tag } from './tags.ts';

export const contactRoutes = {
  listContacts: defineList({
    summary: 'List contacts by name, or search any part of name, number, e-mail or address',
    path: '/api/contacts',
    kind: contactKind,
    filter: { q: field.search.optional(), tag: tag.optional() },
    order: { field: 'sortName', direction: 'asc' },
    matches: (contact, filter) =>
      (!filter.tag || hasTag(contact.tags, filter.tag)) &&
      matchesSearch([contact.name, contact.phone, contact.email, contact.address], filter.q),
  }),
  getContact: defineRoute({
    summary: 'Read a contact',
    method: 'GET',
    path: '/api/contacts/:contactId',
    access: 'member',
    input: z.object({ contactId: field.id }),
    ...answersWith(contactKind),
  }),
  createContact: defineRoute({
    summary: 'Add a contact. A number that exists is refused, with that contact as `current`',
    method: 'POST',
    path: '/api/contacts',
    access: 'member',
    input: contactDetails.partial().extend({ id: field.id.optional(), phone: field.phone }),
    ...answersWith(contactKind),
  }),
};
