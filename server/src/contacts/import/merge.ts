// What a contact becomes with what a file says about them. Nothing that it has is replaced.
import { contactLimits, tagKey, tagLimits } from '@sbm/contract';
import type { ContactFields } from '../table.ts';
import { isSameName, type Person } from './person.ts';
import { describePhone } from './phones.ts';

/** What the user asks for everyone in the file. */
export interface ForAll {
  tag?: string;
  isCustomer?: boolean;
}

function clip(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

function others(all: string[]): string[] {
  return all.filter((one) => one !== all[0]);
}

function noteLines({ names, emails, addresses, otherPhones, notes }: Person): Set<string> {
  const phones = new Map(otherPhones.map((other) => [other.phone, other]));
  return new Set([
    ...notes,
    ...[...phones.values()].map((other) => `Other number: ${describePhone(other)}`),
    ...others(emails).map((email) => `Other e-mail: ${email}`),
    ...others(addresses).map((address) => `Other address: ${address}`),
    ...others(names)
      .filter((name) => !isSameName(name, names[0] ?? ''))
      .map((name) => `Also listed as: ${name}`),
  ]);
}

export interface Merged {
  fields: ContactFields;
  /** True if the file holds more about them than a contact can. */
  isCut: boolean;
}

export function mergePerson(saved: ContactFields, person: Person, forAll: ForAll): Merged {
  let isCut = false;
  function fit(text: string, length: number): string {
    isCut ||= text.length > length;
    return clip(text, length);
  }

  const tags = new Map(saved.tags.map((tag) => [tagKey(tag), tag]));
  for (const wanted of [forAll.tag, ...person.marks.map((mark) => mark.tag), ...person.tags]) {
    const tag = fit(wanted ?? '', tagLimits.length);
    if (!tag || tags.has(tagKey(tag))) continue;
    if (tags.size < tagLimits.perContact) tags.set(tagKey(tag), tag);
    else isCut = true;
  }

  let { notes } = saved;
  for (const whole of noteLines(person)) {
    const line = fit(whole, contactLimits.notes);
    if (saved.notes.includes(line)) continue;
    const longer = notes ? `${notes}\n${line}` : line;
    if (longer.length <= contactLimits.notes) notes = longer;
    else isCut = true;
  }

  const fields = {
    phone: saved.phone,
    name: saved.name || fit(person.names[0] ?? '', contactLimits.name),
    email: saved.email ?? person.emails[0] ?? null,
    address: saved.address ?? (fit(person.addresses[0] ?? '', contactLimits.address) || null),
    tags: [...tags.values()],
    notes,
    isCustomer: [saved, forAll, ...person.marks].some((source) => source.isCustomer),
  };
  return { fields, isCut };
}
