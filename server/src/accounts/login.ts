import type { Clock } from '../core/clock.ts';
import type { Mailer } from '../core/mailer.ts';
import type { Db } from '../database/tables.ts';

export interface Identity {
  sub: string;
  email: string;
}

export interface Credentials {
  email: string;
  code: string;
}

export interface Login {
  /** Gets credentials to the holder of an address. It answers alike whether or not they have an account. */
  begin(email: string): Promise<void>;
  verify(credentials: Credentials): Promise<Identity | undefined>;
  /** Who holds an address that was proved another way, as by an invite code. */
  identify(email: string): Identity;
}

export interface LoginParts {
  ownerDb: Db;
  mailer: Mailer;
  clock: Clock;
}
