// The outbox answers later, and a keystroke must show now. Edits wait here until it has them.
import { SECOND, type DocOp } from '@sbm/contract';

/** Typing is gathered for this long. Offline nobody is watching, and the outbox stays small. */
const GATHER_FOR = { online: 0.3 * SECOND, offline: 2 * SECOND };

export interface UnsavedEdit {
  id: string;
  ops: DocOp[];
}

interface Parts {
  newId: () => string;
  isOnline: () => boolean;
  enqueue: (edit: UnsavedEdit) => Promise<unknown>;
  onChange: () => void;
}

/** Typing that goes on from the last operation extends it. */
function extend(ops: DocOp[], op: DocOp): DocOp[] {
  const last = ops.at(-1);
  if (last?.op !== 'edit' || op.op !== 'edit') return [...ops, op];
  const goesOn = last.base.id === op.base.id && last.text === op.base.text;
  return goesOn ? [...ops.slice(0, -1), { ...last, text: op.text }] : [...ops, op];
}

export class UnsavedEdits {
  readonly edits: UnsavedEdit[] = [];
  /** Why the outbox could not take the oldest. */
  failure: unknown;
  private gathering: UnsavedEdit | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private saving = Promise.resolve();

  constructor(private readonly parts: Parts) {}

  add(ops: DocOp[]): void {
    const isTyping = ops.every(({ op }) => op === 'edit');
    if (!this.gathering || !isTyping) {
      this.gathering = { id: this.parts.newId(), ops: [] };
      this.edits.push(this.gathering);
    }
    this.gathering.ops = ops.reduce(extend, this.gathering.ops);
    const wait = this.parts.isOnline() ? GATHER_FOR.online : GATHER_FOR.offline;
    if (isTyping) this.timer ??= setTimeout(() => void this.save(), wait);
    else void this.save();
  }

  save(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = this.gathering = undefined;
    return (this.saving = this.saving.then(() => this.handOver()));
  }

  private async handOver(): Promise<void> {
    try {
      while (this.edits[0] && this.edits[0] !== this.gathering) {
        await this.parts.enqueue(this.edits[0]);
        this.edits.shift();
      }
      this.failure = undefined;
    } catch (error) {
      this.failure = error;
    }
    this.parts.onChange();
  }
}
