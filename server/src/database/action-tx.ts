import type { Unwritten } from './committing.ts';
import { dbOn } from './connection.ts';
import type { Entered } from './entering.ts';
import type { Line } from './line.ts';
import type { Answer, Statement } from './packet.ts';
import type { Reaction, Signal, Tx } from './tx.ts';
import type { WakeTopic } from './wakeups.ts';

export interface Surroundings {
  publicUrl: string;
  reactions: Map<object, Reaction<unknown>[]>;
}

/** One action's part of a transaction, with all that it saves up for the commit and after. */
export class ActionTx implements Tx, Unwritten {
  business: Tx['business'];
  readonly businessId: string;
  readonly isRepeat: boolean;
  readonly publicUrl: string;

  readonly events: Unwritten['events'] = [];
  readonly lastWrites: Unwritten['lastWrites'] = [];
  forgetsEarlierEvents = false;
  readonly frames: string[] = [];
  readonly wakes = new Set<WakeTopic>();
  readonly steps: (() => Promise<void>)[] = [];

  private builder: Tx['db'] | undefined;

  constructor(
    private readonly line: Line,
    { business, isRepeat }: Entered,
    readonly now: string,
    private readonly surroundings: Surroundings,
  ) {
    this.business = business;
    this.businessId = business.id;
    this.isRepeat = isRepeat;
    this.publicUrl = surroundings.publicUrl;
  }

  get db(): Tx['db'] {
    return (this.builder ??= dbOn(this.line));
  }

  ask(statement: Statement, values?: readonly unknown[]): Promise<Answer> {
    return this.line.ask(statement, values);
  }

  emit(type: string, data: object): void {
    this.events.push({ type, data });
    this.wakes.add('events');
  }

  broadcast(type: string, data: object): void {
    this.frames.push(JSON.stringify({ type, data }));
  }

  forgetEarlierEvents(): void {
    this.forgetsEarlierEvents = true;
  }

  async announce<Detail>(signal: Signal<Detail>, detail: Detail): Promise<void> {
    for (const react of this.surroundings.reactions.get(signal) ?? []) await react(this, detail);
  }

  withCommit(write: () => Promise<unknown>): void {
    this.lastWrites.push(write);
  }

  wakeAfterCommit(topic: WakeTopic): void {
    this.wakes.add(topic);
  }

  afterCommit(step: () => Promise<void>): void {
    this.steps.push(step);
  }
}
