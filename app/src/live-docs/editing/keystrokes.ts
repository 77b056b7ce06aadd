// What typing, Enter and Backspace do to a doc, as operations.
import { MAX_BLOCK_LENGTH, sharedEnds, type Block, type DocOp } from '@sbm/contract';

export interface Cursor {
  blockId: string;
  position: number;
}

export interface Step {
  ops: DocOp[];
  cursor?: Cursor;
}

export function neighbour(blocks: Block[], { id }: Block, offset: number): Block | undefined {
  return blocks[blocks.findIndex((block) => block.id === id) + offset];
}

export function endOf({ id, text }: Block): Cursor {
  return { blockId: id, position: text.length };
}

export function idAbove(blocks: Block[], block: Block): string | null {
  return neighbour(blocks, block, -1)?.id ?? null;
}

function wordKind({ kind }: Block): 'item' | 'text' {
  return kind === 'item' ? kind : 'text';
}

export function rewrite(blocks: Block[], block: Block, text: string): DocOp[] {
  const { id, checked, checkedByName, checkedAt } = block;
  const base = { id, kind: wordKind(block), text: block.text, checked, checkedByName, checkedAt };
  return text === base.text ? [] : [{ op: 'edit', base, text, afterId: idAbove(blocks, block) }];
}

export function removal({ id, text }: Block): DocOp {
  return { op: 'remove', blockId: id, baseText: text };
}

/** A new line break, from Enter or a paste, starts a new block. */
export function typing(blocks: Block[], block: Block, typed: string, newId: () => string): Step {
  const [first = '', ...rest] = typed.split(/\r?\n/);
  if (rest.length < block.text.split('\n').length) return { ops: rewrite(blocks, block, typed) };
  if (typed === '\n' && !block.text && block.kind === 'item') {
    return { ops: [{ op: 'mark', blockId: block.id, kind: 'text' }] };
  }

  const kind = wordKind(block);
  const like = (text: string): Block => ({ id: newId(), kind, text, teamOnly: block.teamOnly });
  // The words keep their block, and with it their tick.
  if (block.text && typed === `\n${block.text}`) {
    return {
      ops: [{ op: 'add', block: like(''), afterId: idAbove(blocks, block) }],
      cursor: { blockId: block.id, position: 0 },
    };
  }

  const added = rest.filter((line, at) => line.trim() || at === rest.length - 1).map(like);
  const adds = added.map((next, at): DocOp => ({
    op: 'add',
    block: next,
    afterId: (added[at - 1] ?? block).id,
    fromId: block.id,
  }));
  const last = added.at(-1) ?? block;
  const position = Math.max(0, last.text.length - sharedEnds(block.text, typed).tail);
  return {
    ops: [...rewrite(blocks, block, first), ...adds],
    cursor: { blockId: last.id, position },
  };
}

export function backspaceAtStart(blocks: Block[], block: Block): Step {
  const above = neighbour(blocks, block, -1);
  if (block.kind === 'photo') return { ops: [] };
  if (!block.text) return { ops: [removal(block)], cursor: above && endOf(above) };
  if (block.kind === 'item') return { ops: [{ op: 'mark', blockId: block.id, kind: 'text' }] };

  const joined = `${above?.text ?? ''}${block.text}`;
  // Team-only words must not slip into a line that the customer sees.
  const canJoin = above && !above.teamOnly === !block.teamOnly && joined.length <= MAX_BLOCK_LENGTH;
  if (!canJoin) return { ops: [] };
  const joining = rewrite(blocks, above, joined).map((op) => ({ ...op, fromId: block.id }));
  return { ops: [...joining, removal(block)], cursor: endOf(above) };
}

export function moving(blocks: Block[], block: Block, by: -1 | 1): Step {
  const passed = neighbour(blocks, block, by);
  if (!passed) return { ops: [] };
  const afterId = by === 1 ? passed.id : idAbove(blocks, passed);
  return { ops: [{ op: 'move', blockId: block.id, afterId }] };
}
