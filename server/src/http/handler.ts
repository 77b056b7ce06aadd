import type { Access, Role, Route } from '@sbm/contract';
import type { z } from 'zod';
import type { Tx } from '../database/tx.ts';
import type { UploadedFile } from './files.ts';

/** The member who does something. */
export interface Actor {
  id: string;
  businessId: string;
  name: string;
  role: Role;
  /** When they did it, which is earlier than now for a write that waited offline. */
  doneAt: string;
}

export interface Session {
  id: string;
  userId: string;
  email: string;
  member: Omit<Actor, 'doneAt'> | null;
}

export type Authenticate = (token: string) => Promise<Session | undefined>;

export type MemberSession = Session & { member: object };

interface Callers extends Record<Access, unknown> {
  public: undefined;
  user: Session;
  member: MemberSession;
  owner: MemberSession;
}

type Input<R extends Route> = z.output<R['input']> &
  (R extends { upload: object } ? { file: UploadedFile } : unknown);

/** A route that answers with nothing needs no return value. */
type Answer<R extends Route> = Promise<
  z.output<R['output']> extends Record<string, never> ? void : z.output<R['output']>
>;

/** The usual handler. It runs in one transaction, and at most once per idempotency key. */
export type Action<R extends Route = Route> = (tx: Tx, actor: Actor, input: Input<R>) => Answer<R>;

/** For a route that calls a gateway or comes before any business. It must itself be safe to repeat. */
export interface Procedure<R extends Route = Route> {
  outsideTransaction(caller: Callers[R['access']], input: Input<R>, key?: string): Answer<R>;
}

/** For an action that needs a gateway or slow work first. A repeat is answered even if that fails. */
export interface PreparedAction<R extends Route = Route> {
  prepare(caller: MemberSession, input: Input<R>): Promise<Action<R>>;
}

export type Handlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: Table[Name]['access'] extends 'member' | 'owner'
    ? Action<Table[Name]> | PreparedAction<Table[Name]> | Procedure<Table[Name]>
    : Procedure<Table[Name]>;
};
