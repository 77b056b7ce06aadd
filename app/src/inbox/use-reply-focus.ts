import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** An alert, or the open conversation's row, sets `?reply`, which puts the cursor in the field once. */
export function useReplyFocus(input: RefObject<TextInput | null>): void {
  const { reply } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  useEffect(() => {
    if (!reply) return;
    input.current?.focus();
    navigation.setParams({ reply: undefined });
  }, [reply, input, navigation]);
}
