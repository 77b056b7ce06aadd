import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Inline } from './layout';
import { Text } from './text';
import { makeStyles, radius, sizes, space } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  count?: number;
  chosen: boolean;
  onPress: () => void;
}

export function Chip({ label, count, chosen, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.target}
    >
      <Inline gap="xs" justify="center" style={[styles.chip, chosen && styles.chosen]}>
        <Text variant="label" color={chosen ? 'onGraphite' : 'text'}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={chosen ? 'onGraphite' : 'muted'}>
            {count.toLocaleString('en-US')}
          </Text>
        )}
      </Inline>
    </Touchable>
  );
}

interface FilterChipsProps<Value> {
  label: string;
  options: { value: Value; label: string; count?: number }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One line of chips, which scrolls sideways when they do not fit. It brings its own margins. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          count={option.count}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.xs, paddingHorizontal: space.lg },
  target: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radius.control },
  chip: {
    minHeight: 34,
    minWidth: sizes.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.hover,
  },
  chosen: { backgroundColor: colors.graphite },
}));
