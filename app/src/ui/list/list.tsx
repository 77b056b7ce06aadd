import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useId, useMemo, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '../text';
import { hairline, makeStyles, space } from '../theme';
import { Touchable } from '../touchable';
import { useDrawDistance } from '../unhurried';
import { useListKeys } from './list-keys';
import { loadNextPage, NextPage, NoItems, type Paged } from './paging';

interface ListProps<Item> {
  /** Its name for screen readers. */
  label: string;
  list: Paged<Item>;
  /** The inside of a row. The list makes it a button, so it holds no buttons of its own. */
  renderItem: (item: Item) => ReactNode;
  onOpen: (item: Item) => unknown;
  /** A long press. */
  onHold?: (item: Item) => void;
  /** Makes the rows check boxes. */
  isChecked?: (item: Item) => boolean;
  /** A row's name for screen readers, where its words alone leave something out. */
  describeItem?: (item: Item) => string;
  /** Stands above the first row of a group. */
  headingOf?: (item: Item) => string | undefined;
  selectedId?: string;
  empty: ReactNode;
  /** Space after the last row, as for a floating button. */
  endRoom?: number;
}

function reveal<Item>(list: FlashListRef<Item>, index: number): void {
  const row = list.getLayout(index);
  if (!row) return;
  const top = row.y - list.getAbsoluteLastScrollOffset();
  if (top >= 0 && top + row.height <= list.getWindowSize().height) return;
  void list.scrollToIndex({ index, viewPosition: top < 0 ? 0 : 1 });
}

export function List<Item extends { id: string }>({
  label,
  list,
  renderItem,
  onOpen,
  onHold,
  isChecked,
  describeItem,
  headingOf,
  selectedId,
  empty,
  endRoom,
}: ListProps<Item>): ReactNode {
  const styles = useStyles();
  const drawDistance = useDrawDistance();
  const listId = useId();
  const flashList = useRef<FlashListRef<Item>>(null);
  const { activeId, scrollerProps, rowProps } = useListKeys({
    ids: useMemo(() => list.items.map((item) => item.id), [list.items]),
    selectedId,
    onMove: (index) => {
      if (flashList.current) reveal(flashList.current, index);
    },
    onOpen: (index) => {
      const item = list.items[index];
      if (item) onOpen(item);
    },
  });

  if (list.items.length === 0) return <NoItems list={list} empty={empty} />;
  return (
    <FlashList
      ref={flashList}
      role="group"
      aria-label={label}
      aria-activedescendant={activeId && listId + activeId}
      {...scrollerProps}
      data={list.items}
      drawDistance={drawDistance}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <>
          {!!headingOf?.(item) && (
            <Text variant="label" color="muted" style={styles.heading}>
              {headingOf(item)}
            </Text>
          )}
          <Touchable
            id={listId + item.id}
            aria-label={describeItem?.(item)}
            aria-current={item.id === selectedId}
            role={isChecked ? 'checkbox' : 'button'}
            aria-checked={isChecked?.(item)}
            onPress={() => void onOpen(item)}
            onLongPress={onHold && (() => onHold(item))}
            style={[styles.row, item.id === selectedId && styles.selected]}
            {...rowProps}
          >
            {renderItem(item)}
            {item.id === activeId && <View style={styles.focusRing} />}
          </Touchable>
        </>
      )}
      // Holding the position would hide a row that arrives on top.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(list)}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPage list={list} />}
      contentContainerStyle={{ paddingBottom: endRoom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: { borderBottomWidth: hairline, borderColor: colors.line },
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.selected },
  focusRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
