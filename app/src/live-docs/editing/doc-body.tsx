import { startingBlocks, TOO_MANY_BLOCKS, type Job } from '@sbm/contract';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { usePictureInput } from '@/media';
import { useList } from '@/sync';
import {
  AboveKeyboard,
  Button,
  Column,
  hairline,
  Inline,
  KeyboardScrollView,
  makeStyles,
  messageOf,
  Notice,
  sizes,
  space,
  Text,
  useIsDesk,
} from '@/ui';
import { AddButtons } from './add-buttons';
import { BlockRow, TOOLS_WIDTH } from './block-row';
import { BlockTools } from './block-tools';
import type { DocEditor } from './doc-editor';

interface DocProps {
  editor: DocEditor;
  job: Job;
}

function EmptyDoc({ editor, job }: DocProps): ReactNode {
  const checklist = startingBlocks(useList('listChecklists', {}).items, job.service);
  return (
    <Column gap="sm" padding="md" align="flex-start">
      <Text role="heading" aria-level={2} variant="heading">
        Nothing here yet
      </Text>
      <Text color="muted">
        Start a checklist or a note. It saves as you type, and your whole team sees it live.
      </Text>
      {checklist.length > 0 && (
        <Button
          variant="secondary"
          label={`Use the ${job.service} checklist`}
          onPress={() => editor.take({ ops: checklist.map((block) => ({ op: 'add', block })) })}
        />
      )}
    </Column>
  );
}

export function DocBody({ editor, job }: DocProps): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const view = useSyncExternalStore(editor.subscribe, editor.getView);
  const { blocks, cursor } = view;
  const active = blocks.find(({ id }) => id === view.activeId);
  const pictures = usePictureInput({
    onAdd: (ids) => ids.forEach((mediaId) => editor.append({ kind: 'photo', mediaId })),
  });
  const addButtons = <AddButtons editor={editor} pictures={pictures} />;

  function finish(): void {
    Keyboard.dismiss();
    editor.activate(undefined);
  }

  return (
    <AboveKeyboard>
      <KeyboardScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.page}>
          {blocks.length === 0 && <EmptyDoc editor={editor} job={job} />}
          {blocks.map((block) => (
            <BlockRow
              key={block.id}
              editor={editor}
              block={block}
              isActive={block === active}
              cursor={cursor?.blockId === block.id ? cursor : undefined}
              hasTools={isDesk}
            />
          ))}
          {(isDesk || active) && addButtons}
        </View>
      </KeyboardScrollView>
      {pictures.isDropping && <Notice banner tone="accent" message="Drop to add photos." />}
      {!!pictures.refusal && (
        <Notice banner tone="danger" message={pictures.refusal}>
          <Button compact variant="quiet" label="OK" onPress={pictures.clearRefusal} />
        </Notice>
      )}
      {view.isFull && (
        <Notice banner tone="danger" message={`${TOO_MANY_BLOCKS} Delete one to add another.`} />
      )}
      {!!view.failure && (
        <Notice banner tone="danger" message={messageOf(view.failure)}>
          <Button compact variant="quiet" label="Retry" onPress={() => editor.save()} />
        </Notice>
      )}
      {!isDesk && (
        <Inline justify="space-between" style={styles.bar}>
          {active ? <BlockTools editor={editor} block={active} /> : addButtons}
          {active && <Button compact variant="link" label="Done" onPress={finish} />}
        </Inline>
      )}
    </AboveKeyboard>
  );
}

const useStyles = makeStyles((colors) => ({
  page: {
    width: '100%',
    maxWidth: sizes.readable + TOOLS_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.md,
    paddingBottom: space.huge,
  },
  bar: { padding: space.xs, borderTopWidth: hairline, borderColor: colors.line },
}));
