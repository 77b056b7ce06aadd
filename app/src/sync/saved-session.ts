import type { Account } from '@sbm/contract';
import { createSender, failureOf, isRefusal } from './api';
import { eraseMembers, openFolder, parseJson } from './folder';
import { createTurns, ignore, persistently } from './pacing';
import type { SyncParts } from './parts';

export const SESSION_KEY = 'session';
const ENDED_KEY = 'ended-sessions';

/** One secret holds both, so a token can never be paired with another member's outbox. */
export interface SavedSession {
  token: string;
  memberId?: string;
}

export interface SavedAccount {
  account: Account;
  clockOffset: number;
}

export async function readSession({
  secrets,
}: Pick<SyncParts, 'secrets'>): Promise<SavedSession | undefined> {
  return parseJson(await secrets.get(SESSION_KEY).catch(ignore));
}

export function readAccount(
  parts: SyncParts,
  memberId?: string,
): Promise<SavedAccount | undefined> {
  return openFolder<SavedAccount>(parts.storage, memberId, 'account').get('latest');
}

export function saveAccount(parts: SyncParts, saved: SavedAccount): Promise<void> {
  return openFolder(parts.storage, saved.account.member?.id, 'account').set([['latest', saved]]);
}

/** Makes the device this person's: whatever anyone else left on it goes. */
export async function saveSession(
  parts: SyncParts,
  token: string,
  saved: SavedAccount,
): Promise<void> {
  const memberId = saved.account.member?.id;
  await eraseMembers(parts, memberId).catch(ignore);
  await saveAccount(parts, saved).catch(ignore);
  await parts.secrets.set(SESSION_KEY, JSON.stringify({ token, memberId }));
}

/** Erases the business's data, and leaves what the member wrote. */
export async function eraseCache(
  { storage, pictureShelf }: SyncParts,
  memberId?: string,
): Promise<void> {
  await Promise.allSettled([
    openFolder(storage, memberId, 'cache').clear(),
    openFolder(storage, memberId, 'account').clear(),
    pictureShelf.forgetShown(),
  ]);
}

export interface Revoker {
  add: (token: string) => Promise<void>;
  run: () => Promise<void>;
}

/** Keeps the tokens of ended sessions until the server has heard, which is what stops their alerts. */
export function createRevoker(parts: SyncParts, signal: AbortSignal): Revoker {
  const { secrets } = parts;
  const inTurn = createTurns();

  async function read(): Promise<string[]> {
    return parseJson<string[]>(await secrets.get(ENDED_KEY)) ?? [];
  }

  function update(change: (tokens: string[]) => string[]): Promise<void> {
    return inTurn(async () => {
      const tokens = change(await read());
      if (tokens.length > 0) await secrets.set(ENDED_KEY, JSON.stringify(tokens));
      else await secrets.remove(ENDED_KEY);
    });
  }

  async function revoke(token: string): Promise<void> {
    await createSender(parts, token)('signOut', {}).catch((error: unknown) => {
      const failure = failureOf(error);
      if (failure.status !== 401 && !isRefusal(failure)) throw error;
    });
    await update((tokens) => tokens.filter((other) => other !== token));
  }

  return {
    add: (token) => update((tokens) => [...tokens, token]),
    run: persistently(async () => {
      for (const token of await read()) await revoke(token);
    }, signal),
  };
}
