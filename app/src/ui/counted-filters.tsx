import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';
import { makeStyles, radius, sizes, space, typeScale } from './theme';
import { Touchable } from './touchable';

interface CountedFiltersProps<Value> {
  label: string;
  /** An option that is never counted shows its icon. */
  options: { value: Value; label: string; count?: number; icon?: Glyph }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few fixed filters, each under its count, so that all stay in view on the narrowest phone. */
export function CountedFilters<Value extends string>({
  label: groupLabel,
  options,
  value: chosenValue,
  onChange,
}: CountedFiltersProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Inline wrap role="group" aria-label={groupLabel} align="stretch">
      {options.map(({ value, label, count, icon }) => {
        const chosen = value === chosenValue;
        const ink = chosen ? 'onGraphite' : 'text';
        return (
          <Touchable
            key={value}
            aria-label={count === undefined ? label : `${label}, ${count}`}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onPress={() => onChange(value)}
            style={[styles.filter, chosen && styles.chosen]}
          >
            <Column justify="center" style={styles.figure}>
              {icon ? (
                <Icon icon={icon} color={ink} size={16} />
              ) : (
                <Text variant="heading" color={ink}>
                  {count?.toLocaleString('en-US') ?? '–'}
                </Text>
              )}
            </Column>
            <Text variant="caption" color={chosen ? 'onGraphite' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  filter: {
    flexGrow: 1,
    minWidth: sizes.touch,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.graphite },
  figure: { minHeight: typeScale.heading.lineHeight },
}));
