import type { Block } from '@sbm/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import { useSyncExternalStore, type MouseEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { IconButton, Inline, useIsDesk, useToast } from '@/ui';
import type { DocEditor } from './doc-editor';
import { endOf, moving, neighbour } from './keystrokes';

/** A tool leaves the cursor, and with it the keyboard, where they are. */
const keepsFocus = Platform.select({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

export function BlockTools({ editor, block }: { editor: DocEditor; block: Block }): ReactNode {
  const { blocks } = useSyncExternalStore(editor.subscribe, editor.getView);
  const isDesk = useIsDesk();
  const toast = useToast();
  const { id: blockId, kind, teamOnly } = block;
  const isItem = kind === 'item';

  function remove(): void {
    const beside = neighbour(blocks, block, -1) ?? neighbour(blocks, block, 1);
    const action = { label: 'Undo', onPress: editor.remove(block) };
    // On a phone this would leave Delete under the thumb, for another line.
    if (isDesk && beside) editor.take({ ops: [], cursor: endOf(beside) });
    if (block.text || kind === 'photo') toast('Deleted', { action });
  }

  return (
    <Inline role="group" aria-label="This line" {...keepsFocus}>
      {kind !== 'photo' && (
        <IconButton
          compact
          label={isItem ? 'Make it a note' : 'Make it a checklist item'}
          icon={isItem ? Type : ListChecks}
          onPress={() => editor.apply({ op: 'mark', blockId, kind: isItem ? 'text' : 'item' })}
        />
      )}
      <IconButton
        compact
        label={teamOnly ? 'Let the customer see it' : 'Make it team only'}
        icon={teamOnly ? LockOpen : Lock}
        onPress={() => editor.apply({ op: 'mark', blockId, teamOnly: !teamOnly })}
      />
      <IconButton
        compact
        label="Move up"
        icon={ArrowUp}
        disabled={blocks[0]?.id === blockId}
        onPress={() => editor.take(moving(blocks, block, -1))}
      />
      <IconButton
        compact
        label="Move down"
        icon={ArrowDown}
        disabled={blocks.at(-1)?.id === blockId}
        onPress={() => editor.take(moving(blocks, block, 1))}
      />
      <IconButton compact label="Delete" icon={Trash} onPress={remove} />
    </Inline>
  );
}
