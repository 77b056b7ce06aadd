import { absorb, isSameName, type Person, type Untextable } from './person.ts';

/** A row whose number an earlier row has too. */
export interface Repeat {
  row: number;
  intoRow: number;
  name: string;
  phone: string;
  cause: 'same_phone' | 'same_customer';
}

export interface Listed {
  row: number;
  person: Person;
}

/** Everyone in a file, once per number. */
export class Roster {
  readonly people = new Map<string, Listed>();
  readonly repeats: Repeat[] = [];
  readonly skipped: (Untextable & { row: number })[] = [];

  add(row: number, person: Person | Untextable): void {
    if ('cause' in person) return void this.skipped.push({ ...person, row });

    const { phone } = person;
    const first = this.people.get(phone);
    if (!first) return void this.people.set(phone, { row, person });

    const [name = ''] = person.names;
    const isSame = name && isSameName(name, first.person.names[0] ?? '');
    const cause = isSame ? 'same_customer' : 'same_phone';
    this.repeats.push({ row, intoRow: first.row, name, phone, cause });
    absorb(first.person, person);
  }
}
