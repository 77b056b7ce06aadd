import type { Business } from '@sbm/contract';
import type { Line } from './line.ts';
import type { Db } from './tables.ts';
import type { WakeTopic } from './wakeups.ts';

/** One transaction, which can see one business. Every action takes it first. */
export interface Tx extends Line {
  db: Db;
  business: Business;
  /** The product's time when the action was asked for. */
  now: string;
  /** Where customers reach this server. */
  publicUrl: string;
  /** True when the transaction's key was used before, so its work is already done. */
  isRepeat: boolean;
  /** Adds an event to the business's log at the commit. */
  emit(type: string, data: object): void;
  /** Sends a passing frame to the business's sockets after the commit. It is never logged. */
  broadcast(type: string, data: object): void;
  /** Empties the log up to this transaction's own events. */
  forgetEarlierEvents(): void;
  /** Runs what `wiring.ts` connects to the signal, in this transaction. */
  announce<Detail>(signal: Signal<Detail>, detail: Detail): Promise<void>;
  /**
   * Sends one last write together with the commit, which saves it a round trip. It must be a
   * prepared one: the query builder sends a tick later, which is too late.
   */
  withCommit(write: () => Promise<unknown>): void;
  wakeAfterCommit(topic: WakeTopic): void;
  /** For a call to a gateway whose outcome the caller must hear. Its error undoes nothing. */
  afterCommit(step: () => Promise<void>): void;
}

export type Reaction<Detail> = (tx: Tx, detail: Detail) => Promise<unknown>;

/** Something that happened in one feature, which later features may need to act on. */
export class Signal<Detail> {
  causes(...reactions: Reaction<Detail>[]): Wire {
    return [this, reactions as Reaction<unknown>[]];
  }
}

export type Wire = [signal: object, reactions: Reaction<unknown>[]];

export type Scope = ({ businessId: string } | { businessNumber: string }) & {
  /** Recorded with the transaction's writes; see `isRepeat`. */
  key?: string;
  /** The earliest that its time can be. */
  notBefore?: string;
  /**
   * The business's number, for a short action that is safe to run again even after its commit.
   * Under load, it then shares a transaction with such actions of other businesses.
   */
  sharesAs?: string;
};

/** Runs `work`, again if it meets a deadlock. An unknown business is a 404 refusal. */
export type Transact = <Result>(scope: Scope, work: (tx: Tx) => Promise<Result>) => Promise<Result>;

/** `Transact`, for one business. */
export type InBusiness = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

export function forBusiness(
  transact: Transact,
  { businessId }: { businessId: string },
): InBusiness {
  return (work) => transact({ businessId }, work);
}
