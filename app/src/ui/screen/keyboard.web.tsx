// Browsers keep the focused field in view by themselves.
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScrollView } from 'react-native';

export function AboveKeyboard({ style, ...props }: ViewProps): ReactNode {
  return <View style={[{ flex: 1 }, style]} {...props} />;
}
