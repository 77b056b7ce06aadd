import { formatCount, TEAM_LIMIT } from '@sbm/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Inline, makeStyles, space, Text } from '@/ui';

/** How full the team is, with one mark for each place. */
export function Places({ members, waiting }: { members: number; waiting: number }): ReactNode {
  const styles = useStyles();
  const taken = members + waiting;
  return (
    <Column gap="sm">
      <Text variant="title">{`${taken} of ${TEAM_LIMIT} places taken`}</Text>
      <Inline aria-hidden gap="xxs">
        {Array.from({ length: TEAM_LIMIT }, (_, place) => (
          <View
            key={place}
            style={[styles.place, place < taken && styles.held, place < members && styles.filled]}
          />
        ))}
      </Inline>
      <Text variant="small" color="muted">
        {formatCount(members, 'member')}
        {waiting > 0 && ` and ${formatCount(waiting, 'waiting invite')}`}
        {taken >= TEAM_LIMIT && '. Free a place to invite someone else.'}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { flex: 1, height: space.md, borderRadius: 1, backgroundColor: colors.line },
  held: { backgroundColor: colors.outline },
  filled: { backgroundColor: colors.text },
}));
