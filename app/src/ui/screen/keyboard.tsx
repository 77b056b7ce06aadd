import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room for the hint or error under the focused field. */
const UNDER_FIELD = 72;

/** Fills its parent, less what the keyboard covers. */
export function AboveKeyboard({ style, ...props }: ViewProps): ReactNode {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={[{ flex: 1 }, style]}
      {...props}
    />
  );
}

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={UNDER_FIELD} {...props} />;
}
