import { commonValues, fillTemplate, matchesSearch, shorten } from '@sbm/contract';
import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useList } from '@/sync';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Row,
  SearchField,
  Sheet,
  space,
  useIsDesk,
} from '@/ui';
import { NoSavedReplies } from './no-saved-replies';

const PREVIEW_LENGTH = 140;

interface SavedReplyButtonProps {
  contactName: string;
  /** Hears the reply, filled in, as the sheet closes. */
  onChoose: (words: string) => void;
}

function SavedReplyChoices({
  contactName,
  onChoose,
  onClose,
}: SavedReplyButtonProps & { onClose: () => void }): ReactNode {
  const isDesk = useIsDesk();
  const values = commonValues(useBusiness(), contactName);
  const list = useList('listSavedReplies', {});
  const [query, setQuery] = useState('');
  const items = list.items
    .map((reply) => ({ ...reply, body: fillTemplate(reply.body, values) }))
    .filter(({ title, body }) => matchesSearch([title, body], query.trim()));

  function choose({ body }: { body: string }): void {
    onClose();
    onChoose(body);
  }

  function openSettings(): void {
    onClose();
    router.navigate('/settings/saved-replies');
  }

  return (
    <Sheet title="Saved replies" content="list" onClose={onClose}>
      {list.items.length > 0 && (
        <View style={styles.search}>
          <SearchField
            label="Search saved replies"
            autoFocus={isDesk}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => isDesk && items[0] && choose(items[0])}
          />
        </View>
      )}
      <List
        key={query}
        label="Replies"
        list={{ ...list, items }}
        onOpen={choose}
        renderItem={({ title, body }) => (
          <Row title={title} subtitle={shorten(body, PREVIEW_LENGTH)} />
        )}
        empty={
          list.items.length > 0 ? (
            <EmptyState title="Nothing matches" message="Try another word." />
          ) : (
            <NoSavedReplies>
              <Button label="Add one in Settings" variant="secondary" onPress={openSettings} />
            </NoSavedReplies>
          )
        }
      />
    </Sheet>
  );
}

/** The composer's way to a saved reply, filled in for this contact. */
export function SavedReplyButton(props: SavedReplyButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Saved replies" icon={MessageSquareText} onPress={() => setIsOpen(true)} />
      {isOpen && <SavedReplyChoices {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
