import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { hairline, makeStyles, space } from '../theme';
import { Touchable } from '../touchable';

interface ListRowProps<Item> {
  id: string;
  item: Item;
  renderItem: (item: Item) => ReactNode;
  onOpen: (item: Item) => unknown;
  onHold: ((item: Item) => void) | undefined;
  heading: string | undefined;
  description: string | undefined;
  /** Undefined where the rows are not check boxes. */
  isChecked: boolean | undefined;
  isSelected: boolean;
  /** Enter would open it. */
  isActive: boolean;
  tabIndex?: -1;
}

function Row<Item>({
  id,
  item,
  renderItem,
  onOpen,
  onHold,
  heading,
  description,
  isChecked,
  isSelected,
  isActive,
  tabIndex,
}: ListRowProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <>
      {!!heading && (
        <Text variant="label" color="muted" style={styles.heading}>
          {heading}
        </Text>
      )}
      <Touchable
        id={id}
        aria-label={description}
        aria-current={isSelected}
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        tabIndex={tabIndex}
        onPress={() => void onOpen(item)}
        onLongPress={onHold && (() => onHold(item))}
        style={[styles.row, isSelected && styles.selected]}
      >
        {renderItem(item)}
        {isActive && <View style={styles.focusRing} />}
      </Touchable>
    </>
  );
}

// `memo` forgets the type parameter.
export const ListRow = memo(Row) as typeof Row;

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
