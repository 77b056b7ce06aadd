import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { PictureGrid } from '@/media';
import { Column, Inline, makeStyles, radius, sizes, space, TickBox } from '@/ui';
import { BlockField } from './block-field';
import { BlockMarks } from './block-marks';
import { BlockTools } from './block-tools';
import type { DocEditor, ShownBlock } from './doc-editor';
import type { Cursor } from './keystrokes';

export const TOOLS_WIDTH = 5 * sizes.touch;

interface BlockRowProps {
  editor: DocEditor;
  block: ShownBlock;
  isActive: boolean;
  cursor: Cursor | undefined;
  /** At a desk the tools stand beside their line, one Tab away. */
  hasTools: boolean;
}

export const BlockRow = memo(function BlockRow(props: BlockRowProps): ReactNode {
  const { editor, block, isActive, cursor, hasTools } = props;
  const styles = useStyles();
  return (
    <Inline align="flex-start" style={[styles.row, isActive && styles.active]}>
      {block.kind === 'item' && (
        <TickBox
          bare
          label={block.text || 'Empty item'}
          value={!!block.checked}
          disabled={block.isDeleted}
          onChange={(checked) => editor.tick(block, checked)}
        />
      )}
      <Column grow style={[styles.words, block.kind !== 'item' && styles.indented]}>
        {!!block.mediaId && (
          <View style={styles.photo}>
            <PictureGrid
              pictures={[{ id: block.mediaId }]}
              album={() => editor.getView().blocks.flatMap(({ mediaId }) => mediaId ?? [])}
            />
          </View>
        )}
        <BlockField editor={editor} block={block} cursor={cursor} />
        <BlockMarks editor={editor} block={block} />
      </Column>
      {hasTools && (
        <View style={styles.tools}>{isActive && <BlockTools editor={editor} block={block} />}</View>
      )}
    </Inline>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { borderRadius: radius.control },
  active: { backgroundColor: colors.hover },
  words: { paddingRight: space.sm },
  indented: { paddingLeft: space.md },
  photo: { paddingTop: space.md },
  tools: { width: TOOLS_WIDTH, alignItems: 'flex-end' },
}));
