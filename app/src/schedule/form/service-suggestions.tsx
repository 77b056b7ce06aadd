import { formatMoney, matchesSearch, type RouteOutput } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useQuery } from '@/sync';
import { Inline, makeStyles, radius, sizes, space, Text, Touchable, useIsDesk } from '@/ui';
import { formatLength } from '../days';

export type Suggestion = RouteOutput<'listServices'>['items'][number];

const MOST_SHOWN = { desk: 4, phone: 12 };

interface ServiceSuggestionsProps {
  typed: string;
  onPick: (suggestion: Suggestion) => void;
}

/** Services booked before that match what is typed. They go once one is chosen. */
export function ServiceSuggestions({ typed, onPick }: ServiceSuggestionsProps): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const [settled, setSettled] = useState(typed || undefined);
  const shown = (useQuery('listServices', {}).data?.items ?? [])
    .filter(({ service }) => matchesSearch([service], typed.trim()))
    .slice(0, isDesk ? MOST_SHOWN.desk : MOST_SHOWN.phone);
  if (shown.length === 0 || typed === settled) return null;

  const choices = (
    <Inline role="group" aria-label="Services used before" wrap={isDesk} gap="xs">
      {shown.map((suggestion) => (
        <Touchable
          key={suggestion.service}
          onPress={() => {
            setSettled(suggestion.service);
            onPick(suggestion);
          }}
          style={styles.choice}
        >
          <Text variant="label" numberOfLines={1}>
            {suggestion.service}
          </Text>
          <Text variant="caption" color="muted">
            {formatLength(suggestion.minutes)}
            {suggestion.priceCents !== null && ` · ${formatMoney(suggestion.priceCents)}`}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
  if (isDesk) return choices;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {choices}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: {
    maxWidth: 280,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.hover,
  },
}));
