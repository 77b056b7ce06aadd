import { createContact } from '@sbm/server/contacts/contacts.ts';
import { actAs, slug } from './hiring.ts';
import { phoneOf } from './phones.ts';
import { tradeOf } from './trades/index.ts';
import type { Trade } from './trades/trade.ts';
import type { SampleWeek } from './week.ts';

const CUSTOMERS = {
  'Maria Alvarez': ['418 Pecan Grove Rd', 'regular'],
  'Tom Becker': ['77 Larkspur Ln', 'referred'],
  'Grace Okafor': ['2300 Commerce St, Suite 4', 'billed'],
  'Daniel Kim': ['1509 Alder Ct', 'regular', 'flexible'],
  'Helen Prescott': ['12 Old Mill Rd', 'regular'],
  'Walter Jennings': ['860 County Road 14', 'flexible'],
  'Aisha Coleman': ['3314 Juniper Dr', 'referred'],
  'Ben Sorensen': ['205 W 9th St, Apt 3', 'regular'],
  'Renée Dubois': ['641 Heron Way', 'flexible'],
  'Carlos Mendoza': ['98 Quarry View', 'regular', 'referred'],
  'Pat O’Neill': ['1720 Market St', 'billed', 'flexible'],
  'Linh Nguyen': ['5006 Sycamore Bend', 'regular'],
} satisfies Record<string, [address: string, ...tags: (keyof Trade['tags'])[]]>;

/** `week.idOf(customer)` is the id of their contact. */
export type Customer = keyof typeof CUSTOMERS;

const NOTES: Record<string, string> = {
  'Maria Alvarez': 'Prefers mornings. Her daughter Ana sometimes texts for her.',
  'Grace Okafor': 'Office manager. Needs a receipt for every visit.',
  'Walter Jennings': 'Hard of hearing: text, don’t call.',
} satisfies Partial<Record<Customer, string>>;

export async function addCustomers(week: SampleWeek): Promise<void> {
  const trade = tradeOf(week.business.industry);
  for (const [name, [address, ...tags]] of Object.entries(CUSTOMERS)) {
    const phone = await phoneOf(week, name);
    await week.step(`customer ${name}`, week.daysAgo(7, '10:30'), async (tx) =>
      createContact(tx, await actAs(tx), {
        id: week.idOf(name),
        name,
        phone,
        address,
        notes: NOTES[name],
        email: `${slug(name, '.')}@example.com`,
        tags: tags.map((tag) => trade.tags[tag]),
        isCustomer: true,
      }),
    );
  }
}
