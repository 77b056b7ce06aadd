import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Inline, makeStyles, radius, sizes, space, Text, Touchable, useIsDesk } from '@/ui';

interface Choice {
  title: string;
  detail: string;
  isChosen?: boolean;
  onPress: () => void;
}

/** Answers that fill a form in one tap. They wrap at a desk, and scroll sideways on a phone. */
export function Suggestions({ label, choices }: { label: string; choices: Choice[] }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  if (choices.length === 0) return null;

  const line = (
    <Inline role="group" aria-label={label} wrap={isDesk} gap="xs">
      {choices.map(({ title, detail, isChosen, onPress }) => (
        <Touchable
          key={title + detail}
          aria-pressed={isChosen}
          accessibilityState={{ selected: isChosen }}
          onPress={onPress}
          style={[styles.choice, isChosen && styles.chosen]}
        >
          <Text variant="label" color={isChosen ? 'onGraphite' : 'text'} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={isChosen ? 'onGraphite' : 'muted'} numberOfLines={1}>
            {detail}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
  if (isDesk) return line;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {line}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: {
    maxWidth: 186,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.hover,
  },
  chosen: { backgroundColor: colors.graphite },
}));
