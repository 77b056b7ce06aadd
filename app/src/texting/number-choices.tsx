import { formatPhone } from '@sbm/contract';
import type { ReactNode } from 'react';
import { Inline, makeStyles, radius, space, Text, Touchable } from '@/ui';

interface NumberChoicesProps {
  numbers: string[];
  chosen: string | undefined;
  onChoose: (number: string) => void;
}

export function NumberChoices({ numbers, chosen, onChoose }: NumberChoicesProps): ReactNode {
  const styles = useStyles();
  return (
    <Inline wrap gap="sm" role="group" aria-label="Available numbers">
      {numbers.map((number) => (
        <Touchable
          key={number}
          aria-pressed={number === chosen}
          accessibilityState={{ selected: number === chosen }}
          onPress={() => onChoose(number)}
          style={[styles.number, number === chosen && styles.chosen]}
        >
          <Text variant="heading" align="center" color={number === chosen ? 'onGraphite' : 'text'}>
            {formatPhone(number)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  number: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: 48,
    justifyContent: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.text, backgroundColor: colors.graphite },
}));
