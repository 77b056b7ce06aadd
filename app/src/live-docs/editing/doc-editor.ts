import {
  applyEdit,
  liveDocKind,
  MAX_BLOCK_LENGTH,
  MAX_BLOCKS,
  toStorable,
  type Block,
  type DocOp,
  type LiveDoc,
} from '@sbm/contract';
import { shallowEqual } from 'react-redux';
import type { Sync } from '../../sync/create-sync';
import { selectAll, selectMe } from '../../sync/views';
import { idAbove, removal, rewrite, typing, type Cursor, type Step } from './keystrokes';
import { UnsavedEdits } from './unsaved-edits';

export interface ShownBlock extends Block {
  /** A colleague deleted it while the member's cursor was in it. */
  isDeleted?: boolean;
}

export interface EditorView {
  blocks: ShownBlock[];
  activeId: string | undefined;
  /** Where the cursor was last sent. */
  cursor: Cursor | undefined;
  /** The last step would have passed the limit of blocks. */
  isFull: boolean;
  failure: unknown;
}

/** Texts that are too long to send, by block. They stay in a draft until they are shortened. */
type Overlong = Record<string, { base: Block; text: string }>;

function isTooLong(op: DocOp): boolean {
  const written = op.op === 'add' ? op.block : op;
  return 'text' in written && written.text.length > MAX_BLOCK_LENGTH;
}

/** One member's hands on a doc: the store's copy, with what they are doing to it on top. */
export class DocEditor {
  private view: EditorView = {
    blocks: [],
    activeId: undefined,
    cursor: undefined,
    isFull: false,
    failure: undefined,
  };
  private readonly listeners = new Set<() => void>();
  private readonly unsaved: UnsavedEdits;
  private readonly fallback: LiveDoc[];
  private readonly draftKey: string;

  constructor(
    private readonly sync: Sync,
    private readonly opened: LiveDoc,
    private readonly newId: () => string,
  ) {
    this.fallback = [opened];
    this.draftKey = `live-doc ${opened.id}`;
    this.unsaved = new UnsavedEdits({
      newId,
      isOnline: () => sync.store.getState().client.isOnline,
      enqueue: (edit) =>
        sync.enqueue('editLiveDoc', { ...edit, jobId: opened.id, baseVersion: this.doc().version }),
      onChange: () => this.show(),
    });
    this.show();
  }

  readonly getView = (): EditorView => this.view;

  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = this.sync.store.subscribe(() => this.show());
    this.listeners.add(listener);
    this.show();
    return () => {
      unsubscribe();
      this.listeners.delete(listener);
    };
  };

  /** Puts what was typed in the outbox now. */
  save(): Promise<void> {
    return this.unsaved.save();
  }

  activate(activeId: string | undefined): void {
    if (activeId !== this.view.activeId) this.show({ activeId, cursor: undefined });
  }

  /** Says whether there was room for it. */
  take({ ops, cursor }: Step): boolean {
    if (ops.some(isTooLong)) return false;
    const added = ops.filter(({ op }) => op === 'add').length;
    if (added > 0 && this.view.blocks.length + added > MAX_BLOCKS) {
      this.show({ isFull: true });
      return false;
    }
    if (ops.length > 0) this.unsaved.add(ops);
    const changesCount = added > 0 || ops.some(({ op }) => op === 'remove');
    this.show({
      ...(changesCount && { isFull: false, activeId: undefined, cursor: undefined }),
      ...(cursor && { cursor, activeId: cursor.blockId }),
    });
    return true;
  }

  apply(...ops: DocOp[]): void {
    this.take({ ops });
  }

  tick({ id, checkedByName }: Block, checked: boolean): void {
    this.apply({ op: 'check', blockId: id, checked, tickOf: checkedByName });
  }

  /** Answers with the way to undo it. */
  remove(shown: Block): () => void {
    const afterId = idAbove(this.view.blocks, shown);
    const overlong = this.overlong()[shown.id];
    const block = { ...shown, text: overlong?.base.text ?? shown.text };
    this.keepOverlong(block.id, undefined);
    this.apply(removal(block));
    return () => {
      this.apply({ op: 'add', block, afterId });
      this.keepOverlong(block.id, overlong);
    };
  }

  /** Adds a block at the end, and puts the cursor in it unless it is a photo. */
  append(details: Pick<Block, 'kind' | 'mediaId'>): void {
    const block = { id: this.newBlockId(), text: '', ...details };
    const cursor = block.kind === 'photo' ? undefined : { blockId: block.id, position: 0 };
    this.take({ ops: [{ op: 'add', block }], cursor });
  }

  /** `seen` is the block as its field showed it before this keystroke. */
  type(seen: Block, typed: string): void {
    const { blocks } = this.view;
    const base = this.overlong()[seen.id]?.base ?? seen;
    const text = toStorable(typed);
    const inLines = typing(blocks, base, text, () => this.newBlockId());
    // In a full doc, pasted lines stay together in their block.
    const inOne = { ops: rewrite(blocks, base, text.replace(/\n+$/, '')) };
    const isTaken = [inLines, inOne].some((step) => this.take(step));
    this.keepOverlong(seen.id, isTaken ? undefined : { base, text });
  }

  private newBlockId(): string {
    return this.newId().slice(-12);
  }

  private doc(): LiveDoc {
    const docs = selectAll(this.sync.store.getState(), liveDocKind, this.fallback);
    return docs.find(({ id }) => id === this.opened.id) ?? this.opened;
  }

  private overlong(): Overlong {
    return JSON.parse(this.sync.store.getState().client.drafts[this.draftKey] || '{}') as Overlong;
  }

  private keepOverlong(id: string, kept: Overlong[string] | undefined): void {
    const { [id]: before, ...others } = this.overlong();
    if (!before && !kept) return;
    const draft = JSON.stringify({ ...others, [id]: kept });
    this.sync.setDraft(this.draftKey, draft === '{}' ? '' : draft);
  }

  private blocksNow(activeId: string | undefined): ShownBlock[] {
    const member = selectMe(this.sync.store.getState());
    if (!member) return this.view.blocks;
    const doneAt = new Date(this.sync.now()).toISOString();
    const { content } = this.unsaved.edits.reduce(
      (doc, edit) => ({ ...doc, ...applyEdit(doc, { ...edit, member, doneAt }) }),
      this.doc(),
    );

    const blocks: ShownBlock[] = [...content.blocks];
    const place = this.view.blocks.findIndex(({ id }) => id === activeId);
    const active = this.view.blocks[place];
    if (active && !blocks.some(({ id }) => id === activeId)) {
      blocks.splice(place, 0, { ...active, isDeleted: true });
    }
    for (const { base, text } of Object.values(this.overlong())) {
      const at = blocks.findIndex(({ id }) => id === base.id);
      blocks[at < 0 ? blocks.length : at] = { ...(blocks[at] ?? base), text };
    }
    return blocks;
  }

  private show(changes: Partial<EditorView> = {}): void {
    const next = { ...this.view, ...changes, failure: this.unsaved.failure };
    // A block keeps its identity until it changes, so a keystroke redraws one row.
    const before = new Map(this.view.blocks.map((block) => [block.id, block]));
    const blocks = this.blocksNow(next.activeId).map((block) => {
      const old = before.get(block.id);
      return old && shallowEqual(old, block) ? old : block;
    });
    if (!shallowEqual(blocks, next.blocks)) next.blocks = blocks;
    if (shallowEqual(next, this.view)) return;
    this.view = next;
    for (const listener of this.listeners) listener();
  }
}
