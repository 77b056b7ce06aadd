import Lock from 'lucide-react-native/icons/lock';
import { useRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useDraft, useSync } from '@/sync';
import { Button, Column, Icon, Inline, makeStyles, space, Text, useAttempt, useColors } from '@/ui';
import { useComposerStyles } from '../composer-styles';
import { ComposerTools, type ComposerMode } from '../composer-tools';
import { useComposerInput } from '../use-composer-input';

interface NoteComposerProps {
  conversationId: string;
  onMode: (mode: ComposerMode) => void;
  onAdded: () => void;
}

/** A note has a draft of its own, so that no switch or reload can turn it into a text. */
export function NoteComposer({ conversationId, onMode, onAdded }: NoteComposerProps): ReactNode {
  const shared = useComposerStyles();
  const styles = useStyles();
  const colors = useColors();
  const sync = useSync();
  const attempt = useAttempt();
  const [text, setText] = useDraft(`note ${conversationId}`);
  const input = useRef<TextInput>(null);

  async function add(): Promise<void> {
    if (!text.trim()) return;
    setText('');
    input.current?.focus();
    if (await attempt(sync.enqueue('addNote', { conversationId, body: text }))) onAdded();
    else setText(text);
  }

  const platformProps = useComposerInput({ input, text, onSend: () => void add() });

  return (
    <Column gap="sm" style={[shared.composer, styles.composer]}>
      <Inline gap="sm" align="flex-end">
        <TextInput
          ref={input}
          multiline
          aria-label="Note for the team"
          placeholder="Write a note"
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={setText}
          style={[shared.input, styles.input]}
          {...platformProps}
          autoFocus
        />
        <Button
          compact
          variant="secondary"
          label="Add note"
          disabled={!text.trim()}
          onPress={add}
        />
      </Inline>
      <ComposerTools
        mode="note"
        onMode={onMode}
        end={
          <Inline gap="xs">
            <Icon icon={Lock} color="warning" size={14} />
            <Text variant="label" color="warning">
              Only your team sees this
            </Text>
          </Inline>
        }
      />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  composer: { backgroundColor: colors.warningSoft },
  input: { borderColor: colors.warning, borderLeftWidth: space.xs },
}));
