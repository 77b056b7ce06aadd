import { formatPhone, nameOrNumber } from '@sbm/contract';
import type { ReactNode } from 'react';
import { Avatar, EmptyState, List, Row, Sheet, type Paged } from '@/ui';

interface Person {
  contactId: string;
  name: string;
  phone: string;
}

interface PeopleSheetProps<Item> {
  title: string;
  list: Paged<Item>;
  /** Stands under the name, in place of the number. */
  describe: (person: Item) => string | null;
  badgeOf?: (person: Item) => ReactNode;
  onOpen: (person: Item) => unknown;
  onClose: () => void;
}

export function PeopleSheet<Item extends Person>({
  list,
  describe,
  badgeOf,
  onOpen,
  ...sheet
}: PeopleSheetProps<Item>): ReactNode {
  return (
    <Sheet content="list" {...sheet}>
      <List
        label="People"
        list={{ ...list, items: list.items.map((person) => ({ ...person, id: person.contactId })) }}
        onOpen={onOpen}
        renderItem={(person) => (
          <Row
            leading={<Avatar name={person.name} size="small" />}
            title={nameOrNumber(person.name, person.phone)}
            subtitle={describe(person) ?? (person.name && formatPhone(person.phone))}
            trailing={badgeOf?.(person)}
          />
        )}
        empty={<EmptyState title="Nobody here" />}
      />
    </Sheet>
  );
}
