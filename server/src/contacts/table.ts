import { contactKind, contactSortName, searchableText, tagKey, type Contact } from '@sbm/contract';
import type { Generated } from 'kysely';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';

interface LookupColumns {
  sortName: string;
  searchText: string;
  tagKeys: string[];
}

declare module '../database/tables.ts' {
  interface Tables {
    contacts: EntityColumns<Contact, 'optedOut'> &
      LookupColumns & { shortSearchText: Generated<string> };
  }
}

export const contacts = entityTable('contacts', contactKind);

/** What a person can type about a contact. */
export type ContactFields = Pick<
  Contact,
  'name' | 'phone' | 'email' | 'address' | 'tags' | 'notes' | 'isCustomer'
>;

export const blankContact: Omit<ContactFields, 'phone'> = {
  name: '',
  email: null,
  address: null,
  tags: [],
  notes: '',
  isCustomer: false,
};

/** The fields, with the columns by which they are sorted and found. */
export function contactRow(fields: ContactFields): ContactFields & LookupColumns {
  const { name, phone, email, address, tags, notes, isCustomer } = fields;
  return {
    name,
    phone,
    email,
    address,
    tags,
    notes,
    isCustomer,
    sortName: contactSortName(name, phone),
    searchText: searchableText([name, phone, email, address]),
    tagKeys: tags.map(tagKey),
  };
}
