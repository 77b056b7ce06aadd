import { formatCount, shapeOf, tag as tagField } from '@sbm/contract';
import Eraser from 'lucide-react-native/icons/eraser';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSync } from '@/sync';
import {
  Button,
  Column,
  Divider,
  FormError,
  FormText,
  Inline,
  Notice,
  Sheet,
  useAction,
  useConfirm,
  useForm,
  useIsDesk,
  useSubmit,
  useToast,
} from '@/ui';
import { askToDelete } from '../deletion';
import { TagChips } from '../tag-chips';
import type { Selection } from './use-selection';

const tagging = shapeOf.object({ tag: tagField });

interface TagSheetProps {
  selection: Selection;
  remove: boolean;
  onClose: () => void;
}

function TagSheet({ selection, remove, onClose }: TagSheetProps): ReactNode {
  const sync = useSync();
  const toast = useToast();
  const isDesk = useIsDesk();
  const form = useForm(tagging, { tag: '' });
  const typed = useWatch({ control: form.control, name: 'tag' });
  const { submit, busy } = useSubmit(form, async ({ tag }) => {
    const { count } = await sync.call('tagContacts', { ...selection.input, tag, remove });
    selection.end();
    toast(`“${tag}” ${remove ? 'removed from' : 'added to'} ${formatCount(count, 'contact')}`);
  });
  return (
    <Sheet
      title={`${remove ? 'Untag' : 'Tag'} ${formatCount(selection.count, 'contact')}`}
      onClose={onClose}
      footer={<Button label={remove ? 'Remove tag' : 'Add tag'} busy={busy} onPress={submit} />}
    >
      <Column gap="xs">
        <FormText
          form={form}
          name="tag"
          label="Tag"
          autoFocus={isDesk}
          autoCapitalize="none"
          autoComplete="off"
          onSubmitEditing={submit}
        />
        <TagChips
          chosen={[typed.trim()]}
          onPress={(tag) => form.setValue('tag', tag, { shouldValidate: true })}
        />
      </Column>
      <FormError form={form} />
    </Sheet>
  );
}

/** What can be done to the selected contacts. */
export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const sync = useSync();
  const confirm = useConfirm();
  const toast = useToast();
  const { run, running, failure } = useAction<'delete'>();
  const [sheet, setSheet] = useState<'tag' | 'untag'>();
  const button = { compact: true, disabled: selection.count === 0, style: { flexGrow: 1 } };

  async function remove(): Promise<void> {
    if (!(await confirm(askToDelete(formatCount(selection.count, 'contact'))))) return;
    await run('delete', async () => {
      const { count } = await sync.call('deleteContacts', selection.input);
      selection.end();
      toast(`${formatCount(count, 'contact')} deleted`);
    });
  }

  return (
    <>
      <Divider />
      {!!failure && <Notice banner tone="danger" message={failure} />}
      <Inline wrap gap="sm" padding="sm" role="group" aria-label="With the selected contacts">
        <Button
          {...button}
          variant="secondary"
          label="Tag"
          icon={Tag}
          onPress={() => setSheet('tag')}
        />
        <Button
          {...button}
          variant="secondary"
          label="Untag"
          icon={Eraser}
          onPress={() => setSheet('untag')}
        />
        <Button
          {...button}
          variant="danger"
          label="Delete"
          icon={Trash}
          busy={!!running}
          onPress={remove}
        />
      </Inline>
      {sheet && (
        <TagSheet
          selection={selection}
          remove={sheet === 'untag'}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
