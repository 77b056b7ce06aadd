import { SECOND, type Block } from '@sbm/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { sizes, Text, typeScale, useColors } from '@/ui';
import type { DocEditor } from './doc-editor';
import { backspaceAtStart, endOf, moving, neighbour, type Cursor } from './keystrokes';
import { useCursor } from './use-cursor';

/** Keyboards lose the word under way when a field's text is replaced, so that waits for a pause. */
const PAUSE = 0.7 * SECOND;

const names = { item: 'Item', text: 'Note', photo: 'Caption' };

interface BlockFieldProps {
  editor: DocEditor;
  block: Block;
  cursor: Cursor | undefined;
}

export function BlockField({ editor, block, cursor }: BlockFieldProps): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<{ text?: string }>();
  const text = typed?.text ?? block.text;
  const seen = { ...block, text };
  const blocks = (): Block[] => editor.getView().blocks;

  useEffect(() => {
    if (!typed) return undefined;
    const timer = setTimeout(() => setTyped(undefined), PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const field = useCursor({
    input,
    text,
    cursor,
    onType(next) {
      setTyped(next.includes('\n') ? {} : { text: next });
      editor.type(seen, next);
    },
    onBackspaceAtStart: () => editor.take(backspaceAtStart(blocks(), seen)),
    onMove: (by) => editor.take(moving(blocks(), block, by)),
    onLeave(by) {
      const next = neighbour(blocks(), block, by);
      editor.take({ ops: [], cursor: next && endOf(next) });
    },
  });

  // A browser's field does not grow by itself, so an unseen copy of its text gives it its height.
  const needsCopy = Platform.OS === 'web';
  return (
    <View>
      {needsCopy && (
        <Text aria-hidden style={[styles.words, styles.copy]}>
          {`${text} `}
        </Text>
      )}
      <TextInput
        ref={input}
        multiline
        aria-label={names[block.kind]}
        placeholder={names[block.kind]}
        placeholderTextColor={colors.muted}
        onFocus={() => editor.activate(block.id)}
        onBlur={() => {
          setTyped(undefined);
          void editor.save();
        }}
        style={[
          styles.words,
          needsCopy && styles.overCopy,
          // Its row shows the focus. Only an inline style outranks the page's focus ring.
          { outlineWidth: 0 },
          { color: block.kind === 'item' && block.checked ? colors.muted : colors.text },
        ]}
        {...field}
      />
    </View>
  );
}

const PADDING = (sizes.touch - typeScale.body.lineHeight) / 2;

const styles = StyleSheet.create({
  words: { ...typeScale.body, paddingTop: PADDING, paddingBottom: PADDING, paddingHorizontal: 0 },
  copy: { opacity: 0 },
  overCopy: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
