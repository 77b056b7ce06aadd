import { formatCount, shorten, type Checklist } from '@sbm/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { SettingsScreen } from '@/business';
import { useList, useMe } from '@/sync';
import { Button, EmptyState, NoItems, Row, Section } from '@/ui';
import { ChecklistSheet } from './checklist-sheet';

const PURPOSE = 'Each new job of a service starts with its own copy of that service’s checklist.';

export function ChecklistsScreen(): ReactNode {
  const isOwner = useMe().role === 'owner';
  const list = useList('listChecklists', {});
  const [editing, setEditing] = useState<{ checklist?: Checklist }>();
  const explanation = isOwner ? PURPOSE : `${PURPOSE} Only an owner can add or change them.`;
  return (
    <SettingsScreen
      title="Checklists"
      action={
        isOwner && <Button label="New checklist" icon={Plus} onPress={() => setEditing({})} />
      }
    >
      {list.items.length === 0 ? (
        <NoItems
          list={list}
          empty={<EmptyState icon={ListChecks} title="No checklists yet" message={explanation} />}
        />
      ) : (
        <Section footer={explanation}>
          {list.items.map((checklist) => (
            <Row
              key={checklist.id}
              title={checklist.service}
              subtitle={`${formatCount(checklist.items.length, 'item')}: ${shorten(checklist.items.join(', '), 70)}`}
              chevron={isOwner}
              onPress={isOwner ? () => setEditing({ checklist }) : undefined}
            />
          ))}
          {list.hasMore && <Button label="Show more" variant="link" onPress={list.loadMore} />}
        </Section>
      )}
      {editing && <ChecklistSheet {...editing} onClose={() => setEditing(undefined)} />}
    </SettingsScreen>
  );
}
