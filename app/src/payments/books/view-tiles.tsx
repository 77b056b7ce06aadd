import { formatCount, formatMoney } from '@sbm/contract';
import type { ReactNode } from 'react';
import { Inline, makeStyles, radius, sizes, space, Text, Touchable, useIsDesk } from '@/ui';
import { sumOf } from '../balance';
import { useCurrency } from '../use-money';
import type { BookPeriod } from './periods';
import { formatSums, keptSums, type Totals } from './totals';

export const views = ['unbilled', 'outstanding', 'received', 'warnings'] as const;

export type BookView = (typeof views)[number];

interface ViewTilesProps {
  view: BookView;
  onChange: (view: BookView) => void;
  period: BookPeriod;
  showsTotals: boolean;
  totals: Totals | undefined;
}

/** Money's three stages, each with its total for owners. */
export function ViewTiles({
  view,
  onChange,
  period,
  showsTotals,
  totals,
}: ViewTilesProps): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const usual = useCurrency();
  const tiles = [
    {
      value: 'unbilled',
      label: 'Not billed',
      figure: totals && formatMoney(totals.unbilled.cents),
      note: totals && formatCount(totals.unbilled.count, 'job'),
    },
    {
      value: 'outstanding',
      label: 'Outstanding',
      figure: totals && formatSums(totals.outstanding, usual),
      note:
        totals &&
        formatCount(
          sumOf(totals.outstanding, ({ count }) => count),
          'request',
        ),
    },
    {
      value: 'received',
      label: 'Received',
      figure: totals && formatSums(keptSums(totals), usual),
      note: period.name === 'dates' ? 'Chosen dates' : period.label,
    },
  ] as const;
  return (
    <Inline wrap role="group" aria-label="Lists" gap="xs" align="stretch">
      {tiles.map(({ value, label, figure, note }) => {
        const chosen = value === view;
        const ink = chosen ? 'onGraphite' : 'text';
        return (
          <Touchable
            key={value}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onPress={() => onChange(value)}
            style={[styles.tile, isDesk && styles.roomy, chosen && styles.chosen]}
          >
            <Text variant="label" color={ink} align={showsTotals ? undefined : 'center'}>
              {label}
            </Text>
            {showsTotals && (
              <>
                <Text variant={isDesk ? 'display' : 'heading'} color={ink}>
                  {figure ?? '–'}
                </Text>
                <Text variant="caption" color={chosen ? ink : 'muted'}>
                  {note}
                </Text>
              </>
            )}
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.hover,
  },
  roomy: { flexBasis: 0, padding: space.md },
  chosen: { backgroundColor: colors.graphite },
}));
