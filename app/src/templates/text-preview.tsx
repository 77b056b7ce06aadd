import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, Text } from '@/ui';

/** A text as it arrives on the customer's phone. */
export function TextPreview({ body }: { body: string }): ReactNode {
  return (
    <View style={useStyles().bubble}>
      <Text selectable>{body}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.bubble,
    borderBottomLeftRadius: space.xxs,
    backgroundColor: colors.press,
  },
}));
