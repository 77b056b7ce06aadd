import { contactPath, formatCount, hasTag } from '@sbm/contract';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useList, useQuery } from '@/sync';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  FilterChips,
  FLOATING_BUTTON_ROOM,
  FloatingButton,
  IconButton,
  Inline,
  List,
  Screen,
  SearchField,
  sizes,
  space,
  Text,
  useDebounced,
  useIsDesk,
} from '@/ui';
import { ContactRow } from '../contact-row';
import { NewContactSheet } from '../contact-sheets';
import { ContactsMenu, importLink, type MenuLink } from './contacts-menu';
import { SelectionBar } from './selection-bar';
import { useSelection, type Selection } from './use-selection';

const EVERY_TAG = '';

function TagFilter({ tag, onChange }: { tag: string; onChange: (tag: string) => void }): ReactNode {
  const inUse = useQuery('listTags', {}).data?.items ?? [];
  const chosen = inUse.find((used) => hasTag([used.tag], tag))?.tag;
  // The chosen tag stays in sight after its last contact has lost it.
  const tags = tag && !chosen ? [{ tag, count: 0 }, ...inUse] : inUse;
  if (tags.length === 0) return null;
  return (
    <FilterChips
      label="Filter by tag"
      value={chosen ?? tag}
      onChange={onChange}
      options={[
        { value: EVERY_TAG, label: 'All' },
        ...tags.map(({ tag: value, count }) => ({ value, label: value, count })),
      ]}
    />
  );
}

function SelectButton({ selection, count }: { selection: Selection; count?: number }): ReactNode {
  const { isActive, isAll, selectAll, selectNone } = selection;
  if (!isActive || isAll) {
    return (
      <Button
        compact
        variant="link"
        label={isAll ? 'Select none' : 'Select'}
        onPress={selectNone}
      />
    );
  }
  return <Button compact variant="link" label="Select all" disabled={!count} onPress={selectAll} />;
}

function NoContacts(): ReactNode {
  return (
    <EmptyState
      icon={Users}
      title="No contacts yet"
      message="Bring your customers over from your phone or another tool. Whoever texts you is added too."
    >
      <Button
        variant="secondary"
        label={importLink.title}
        icon={importLink.icon}
        onPress={() => router.navigate(importLink.path)}
      />
    </EmptyState>
  );
}

interface ContactsScreenProps {
  /** The contact that stands beside the list at a desk. */
  openId?: string;
  /** Later features' buttons in the header. */
  actions?: ReactNode;
  /** Later features' entries in the menu. */
  links?: MenuLink[];
}

export function ContactsScreen({ openId, actions, links = [] }: ContactsScreenProps): ReactNode {
  const isDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const [tag, setTag] = useState(EVERY_TAG);
  const [adding, setAdding] = useState(false);
  const filter = { q: search.trim() || undefined, tag: tag || undefined };
  const contacts = useList('listContacts', filter);
  const isTyping = useDebounced(filter.q) !== filter.q;
  const count = useQuery('countContacts', isTyping ? null : filter).data?.count;
  const selection = useSelection(filter, count);
  const { isActive: selecting } = selection;

  function open({ id }: { id: string }): void {
    if (!openId) router.navigate(contactPath(id));
    else if (id !== openId) router.replace(contactPath(id));
  }

  const newContact = { label: 'New contact', icon: UserPlus, onPress: () => setAdding(true) };
  const floats = !isDesk && !selecting;
  return (
    <Screen
      seamless
      title={selecting ? `${selection.count.toLocaleString('en-US')} selected` : 'Contacts'}
      actions={
        selecting ? (
          <Button compact variant="quiet" label="Done" onPress={selection.end} />
        ) : (
          <>
            {actions}
            <ContactsMenu links={links} />
            {isDesk && <IconButton compact variant="primary" {...newContact} style={styles.add} />}
          </>
        )
      }
    >
      <Column style={styles.search}>
        <SearchField
          label="Search contacts"
          placeholder="Name, number, e-mail or address"
          value={search}
          onChangeText={setSearch}
        />
      </Column>
      <TagFilter tag={tag} onChange={setTag} />
      {contacts.items.length > 0 && (
        <Inline justify="space-between" style={styles.tally}>
          <Text role="status" variant="small" color="muted">
            {count !== undefined && formatCount(count, 'contact')}
          </Text>
          <SelectButton selection={selection} count={count} />
        </Inline>
      )}
      {contacts.items.length > 0 && <Divider />}
      <Column grow>
        <List
          key={JSON.stringify(filter)}
          label="Contacts"
          list={contacts}
          selectedId={selecting ? undefined : openId}
          isChecked={selecting ? ({ id }) => selection.has(id) : undefined}
          onOpen={selecting ? ({ id }) => selection.toggle(id) : open}
          onHold={({ id }) => selection.toggle(id)}
          renderItem={(contact) => (
            <ContactRow
              contact={contact}
              checked={selecting ? selection.has(contact.id) : undefined}
            />
          )}
          empty={
            filter.q || filter.tag ? (
              <EmptyState
                title="Nobody matches"
                message={
                  tag
                    ? `Only contacts tagged “${tag}” are shown.`
                    : 'Try part of a name, number, e-mail or address.'
                }
              />
            ) : (
              <NoContacts />
            )
          }
          endRoom={floats ? FLOATING_BUTTON_ROOM : 0}
        />
      </Column>
      {selecting && <SelectionBar selection={selection} />}
      {floats && <FloatingButton {...newContact} />}
      {adding && (
        <NewContactSheet searched={filter.q} onAdded={open} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}

/** What stands beside the list at a desk, until a contact is chosen. */
export function NoContactOpen(): ReactNode {
  return (
    <Screen headless sunken title="Contacts">
      <EmptyState
        icon={Users}
        title="Everyone you work for"
        message="Open a contact to see their details, texts, jobs and payments."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: space.sm },
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  tally: { minHeight: sizes.touch, paddingLeft: space.lg, paddingRight: space.xs },
});
