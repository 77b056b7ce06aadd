import { BLOCK_TOO_LONG, formatCount, formatDayAndTime, MAX_BLOCK_LENGTH } from '@sbm/contract';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeView } from '@/sync';
import { Badge, Button, Column, Inline, Notice, space, Text } from '@/ui';
import type { DocEditor, ShownBlock } from './doc-editor';

function Ticked({ name, at }: { name: string; at: string }): ReactNode {
  return (
    <Text variant="caption" color="muted">
      {`${name} · ${formatDayAndTime(at, useTimeView())}`}
    </Text>
  );
}

function noticeFor(editor: DocEditor, { id, text, merged, isDeleted }: ShownBlock): ReactNode {
  const excess = text.length - MAX_BLOCK_LENGTH;
  if (excess > 0) {
    const advice = `Cut ${formatCount(excess, 'character')}, or split it with Enter. Until then it is only on this device.`;
    return <Notice tone="danger" title={BLOCK_TOO_LONG} message={advice} />;
  }
  if (isDeleted)
    return <Notice tone="warning" message="A colleague deleted this. Type to keep it." />;
  if (!merged) return null;
  return (
    <Notice tone="warning" icon={GitMerge} message="Merged from two edits">
      <Button
        compact
        variant="quiet"
        label="OK"
        spokenLabel="OK, the merge looks right"
        onPress={() => editor.apply({ op: 'mark', blockId: id, merged: false })}
      />
    </Notice>
  );
}

/** What stands under a block's words. */
export function BlockMarks({ editor, block }: { editor: DocEditor; block: ShownBlock }): ReactNode {
  const { kind, checkedByName = '', checkedAt, teamOnly } = block;
  const tickedAt = kind === 'item' ? checkedAt : undefined;
  const notice = noticeFor(editor, block);
  return (
    <>
      {(!!tickedAt || teamOnly) && (
        <Inline wrap gap="sm" style={styles.marks}>
          {teamOnly && <Badge label="Team only" icon={Lock} />}
          {!!tickedAt && <Ticked name={checkedByName} at={tickedAt} />}
        </Inline>
      )}
      {notice && <Column style={styles.notice}>{notice}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  marks: { marginTop: -space.sm, paddingBottom: space.sm, pointerEvents: 'none' },
  notice: { paddingBottom: space.sm },
});
