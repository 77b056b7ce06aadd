import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineList, pageOf } from '../core/list.ts';
import { patch, seen } from '../core/offline.ts';
import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { afterStaffChoice } from '../texting/consent.ts';
import { contactDetails, contactKind, contactSortName } from './contact.ts';
import { matchesSearch } from './search.ts';
import { hasTag, tag } from './tags.ts';

const contactFilter = { q: field.search.optional(), tag: tag.optional() };

/** Some contacts by id, or all that a list would show. */
const selection = z
  .object({
    contactIds: z.array(field.id).min(1).max(10_000, 'Choose at most 10,000 contacts at a time.'),
    matching: z.strictObject(contactFilter),
    except: z.array(field.id).max(10_000).describe('Contacts to leave out of those that match.'),
  })
  .partial()
  .refine(
    ({ contactIds, matching }) => !contactIds !== !matching,
    'Give either contacts or a search that they match.',
  );

export type ContactSelection = z.output<typeof selection>;

const howMany = z.object({ count: z.int() });

export const contactRoutes = {
  listContacts: defineList({
    summary: 'List contacts by name, or search any part of name, number, e-mail or address',
    path: '/api/contacts',
    kind: contactKind,
    filter: contactFilter,
    order: { field: 'sortName', direction: 'asc' },
    matches: (contact, filter) =>
      (!filter.tag || hasTag(contact.tags, filter.tag)) &&
      matchesSearch([contact.name, contact.phone, contact.email, contact.address], filter.q),
  }),
  countContacts: defineRoute({
    summary: 'Count the contacts that a list would show',
    method: 'GET',
    path: '/api/contact-counts',
    access: 'member',
    input: z.object(contactFilter),
    output: howMany.extend({ customers: z.int() }),
    outdatedBy: [contactKind],
  }),
  listTags: defineRoute({
    summary: 'List the tags in use, the most used first',
    method: 'GET',
    path: '/api/tags',
    access: 'member',
    input: nothing,
    output: pageOf(z.object({ tag: z.string(), count: z.int() })),
    outdatedBy: [contactKind],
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
  updateContact: defineRoute({
    summary: 'Change a contact. An opt-out that the customer texted cannot be lifted',
    method: 'PATCH',
    path: '/api/contacts/:contactId',
    access: 'member',
    input: contactDetails.partial().extend({ contactId: field.id, seen: seen(contactKind) }),
    ...answersWith(contactKind),
    apply: ({ contactId, seen, ...changes }) => [
      patch(contactKind, contactId, (before) => {
        const consent = afterStaffChoice(before.consent, changes.optedOut);
        const sortName = contactSortName(
          changes.name ?? before.name,
          changes.phone ?? before.phone,
        );
        return { ...changes, sortName, consent, optedOut: consent !== 'allowed' };
      }),
    ],
  }),
  deleteContact: defineRoute({
    summary: 'Delete a contact and all about them, except an opt-out and anonymized payments',
    method: 'DELETE',
    path: '/api/contacts/:contactId',
    access: 'member',
    input: z.object({ contactId: field.id }),
    output: nothing,
  }),
  tagContacts: defineRoute({
    summary: 'Add a tag to many contacts, or remove it',
    method: 'POST',
    path: '/api/contact-taggings',
    access: 'member',
    input: selection.safeExtend({ tag, remove: z.boolean().default(false) }),
    output: howMany,
  }),
  deleteContacts: defineRoute({
    summary: 'Delete many contacts',
    method: 'POST',
    path: '/api/contact-deletions',
    access: 'member',
    input: selection,
    output: howMany,
  }),
};
