import { namedFields } from '../core/entity.ts';
import { MAX_BLOCK_LENGTH, type Block, type DocOp, type LiveDoc } from './doc.ts';
import { mergeText } from './merge-text.ts';

const EDITS_REMEMBERED = 50;

export interface DocEdit {
  id: string;
  ops: DocOp[];
  member: { id: string; name: string };
  doneAt: string;
}

type Op<Name> = Extract<DocOp, { op: Name }>;

function insert(blocks: Block[], block: Block, afterId: string | null | undefined): Block[] {
  const place =
    afterId === null ? 0 : blocks.findIndex(({ id }) => id === afterId) + 1 || blocks.length;
  return [...blocks.slice(0, place), block, ...blocks.slice(place)];
}

function change(blocks: Block[], id: string, changes: Partial<Block>): Block[] {
  return blocks.map((block) => (block.id === id ? namedFields({ ...block, ...changes }) : block));
}

function tick(checked: boolean, { member, doneAt }: DocEdit): Partial<Block> {
  return {
    checked,
    checkedByName: checked ? member.name : undefined,
    checkedAt: checked ? doneAt : undefined,
  };
}

function editText(blocks: Block[], { base, text, afterId }: Op<'edit'>, spareId: string): Block[] {
  const block = blocks.find(({ id }) => id === base.id);
  if (!block && !text.trim()) return blocks;
  // Whoever deleted it may have done so to keep it from the customer.
  if (!block)
    return insert(blocks, namedFields({ ...base, text, merged: true, teamOnly: true }), afterId);

  const merge = mergeText(base.text, block.text, text);
  if (merge.text.length <= MAX_BLOCK_LENGTH) {
    return change(blocks, block.id, { text: merge.text, merged: merge.hasClashed || block.merged });
  }
  return insert(blocks, { ...block, id: spareId, text, merged: true }, block.id);
}

function applyOp(blocks: Block[], op: DocOp, edit: DocEdit, index: number): Block[] {
  if (op.op === 'edit') return editText(blocks, op, `${edit.id}-${index}`);
  if (op.op === 'add') {
    if (blocks.some(({ id }) => id === op.block.id)) return blocks;
    const { kind, checked = false, checkedByName, checkedAt } = op.block;
    const keepsTick = checked && checkedByName && checkedAt;
    const ticked = kind === 'item' && !keepsTick && tick(checked, edit);
    return insert(blocks, namedFields({ ...op.block, ...ticked }), op.afterId);
  }

  const block = blocks.find(({ id }) => id === op.blockId);
  if (!block) return blocks;
  const others = blocks.filter((other) => other !== block);
  switch (op.op) {
    case 'check': {
      const isUnseenTick =
        !op.checked && (op.tickOf ?? block.checkedByName) !== block.checkedByName;
      const isSettled = op.checked === block.checked || isUnseenTick;
      return isSettled ? blocks : change(blocks, block.id, tick(op.checked, edit));
    }
    case 'move': {
      const hasPlace = !op.afterId || others.some(({ id }) => id === op.afterId);
      return hasPlace ? insert(others, block, op.afterId) : blocks;
    }
    case 'remove': {
      const hasNewWords = (op.baseText ?? block.text) !== block.text && block.text.trim();
      return hasNewWords ? change(blocks, block.id, { merged: true }) : others;
    }
    case 'mark': {
      const kind = block.kind === 'photo' ? undefined : op.kind;
      return change(
        blocks,
        block.id,
        namedFields({ kind, teamOnly: op.teamOnly, merged: op.merged }),
      );
    }
  }
}

/** A colleague may have hidden a block while its editor was splitting or joining it. */
function keepTeamOnly(blocks: Block[], op: DocOp): Block[] {
  if (op.op !== 'add' && op.op !== 'edit') return blocks;
  const isHidden = blocks.some(({ id, teamOnly }) => id === op.fromId && teamOnly);
  const { id } = op.op === 'add' ? op.block : op.base;
  return isHidden ? change(blocks, id, { teamOnly: true }) : blocks;
}

/** Merges an edit into the latest copy, whichever version it was made on. Server and app both use it. */
export function applyEdit(doc: LiveDoc, edit: DocEdit): Partial<LiveDoc> {
  if (doc.lastEditIds.includes(edit.id)) return {};
  const blocks = edit.ops.reduce(
    (sofar, op, index) => keepTeamOnly(applyOp(sofar, op, edit, index), op),
    doc.content.blocks,
  );
  return {
    content: { blocks },
    lastEditIds: [...doc.lastEditIds, edit.id].slice(-EDITS_REMEMBERED),
    updatedById: edit.member.id,
    updatedAt: edit.doneAt,
  };
}
