import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useId, useMemo, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDrawDistance } from '../unhurried';
import { useHandler } from '../use-handler';
import { useListKeys } from './list-keys';
import { ListRow } from './list-row';
import { loadNextPage, NextPage, NoItems, type Paged } from './paging';

interface ListProps<Item> {
  /** Its name for screen readers. */
  label: string;
  list: Paged<Item>;
  /**
   * The inside of a row. The list makes it a button, so it holds no buttons of its own. Every row
   * is drawn again when this function changes, so a busy list keeps it in `useCallback`.
   */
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

  const open = useHandler(onOpen);
  const renderRow = useCallback(
    ({ item }: { item: Item }) => (
      <ListRow
        id={listId + item.id}
        item={item}
        renderItem={renderItem}
        onOpen={open}
        onHold={onHold}
        heading={headingOf?.(item)}
        description={describeItem?.(item)}
        isChecked={isChecked?.(item)}
        isSelected={item.id === selectedId}
        isActive={item.id === activeId}
        {...rowProps}
      />
    ),
    [
      listId,
      renderItem,
      open,
      onHold,
      headingOf,
      describeItem,
      isChecked,
      selectedId,
      activeId,
      rowProps,
    ],
  );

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
      renderItem={renderRow}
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
