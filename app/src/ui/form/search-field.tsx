import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { makeStyles, radius, sizes, space, typeScale, useColors } from '../theme';

interface SearchFieldProps extends TextInputProps {
  /** Its name for screen readers, and its placeholder unless it is given one. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);

  function clear(): void {
    props.onChangeText('');
    input.current?.focus();
  }

  return (
    <View style={styles.frame}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={[styles.input, !!props.value && styles.clearable]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon icon={Search} />
      </View>
      {!!props.value && (
        <IconButton compact label="Clear search" icon={X} onPress={clear} style={styles.clear} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touch,
    paddingLeft: 40,
    paddingRight: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
  },
  clearable: { paddingRight: sizes.touch },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
