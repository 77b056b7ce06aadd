// Who is signed in. Changes take turns, and each ends all that ran for the person before.
import type { Account, RouteInput } from '@sbm/contract';
import { createSender, failureOf, notSaved, SIGNED_OUT, SyncError, type Send } from './api';
import { cacheReplaced, emptyCache, rowsAnswered } from './cache';
import { createCall, sendAndStore, type Call } from './call';
import { eraseMembers } from './folder';
import { openMembership, rowsOfAccount, type Membership, type SyncContext } from './membership';
import { createTurns, ignore } from './pacing';
import { queries } from './queries';
import * as saved from './saved-session';
import { clientChanged, clientReset } from './store';

interface Session {
  token: string;
  memberId?: string;
  membership?: Membership;
  send: Send;
  call: Call;
  life: AbortController;
}

export interface Sessions {
  current: () => Session | undefined;
  /** Takes up the session that storage holds: at the start, and when another tab changes it. */
  resume: () => Promise<void>;
  signIn: (credentials: RouteInput<'signIn'>) => Promise<void>;
  /** Works offline. Unsent writes and drafts are erased with the rest. */
  signOut: () => Promise<void>;
  refreshAccount: () => Promise<void>;
}

export function createSessions(
  context: SyncContext,
  revoker: saved.Revoker,
  stopped: AbortSignal,
): Sessions {
  const { parts, store, loader } = context;
  const inTurn = createTurns();
  let current: Session | undefined;
  stopped.addEventListener('abort', () => current?.life.abort());

  async function fetchAccount(send: Send): Promise<saved.SavedAccount> {
    const account: Account = await send('getAccount', {});
    return { account, clockOffset: Date.parse(account.serverTime) - Date.now() };
  }

  /** Gives no answer once the session has ended, and ends it when the server no longer knows it. */
  function guard(token: string, signal: AbortSignal): Send {
    const send = createSender(parts, token);
    return async (name, input, write) => {
      if (signal.aborted) throw new SyncError(SIGNED_OUT);
      const answer = await send(name, input, write).catch((error: unknown) => {
        const { status } = failureOf(error);
        if (status === 401) void inTurn(() => expire(token));
        if (!status && name !== 'listEvents') void current?.membership?.feed.catchUp();
        throw signal.aborted ? new SyncError(SIGNED_OUT) : error;
      });
      // Leaving the business ends the session, and has still succeeded.
      if (signal.aborted && !write?.key) throw new SyncError(SIGNED_OUT);
      return answer;
    };
  }

  function clear(client: Parameters<typeof clientReset>[0]): void {
    current?.life.abort();
    current = undefined;
    store.dispatch(clientReset(client));
    store.dispatch(cacheReplaced({ cache: emptyCache() }));
    store.dispatch(queries.util.resetApiState());
  }

  async function begin(token: string, { account, clockOffset }: saved.SavedAccount): Promise<void> {
    if (stopped.aborted) return;
    // Someone on their way in keeps their screen until the next is ready.
    const before = store.getState().client.account;
    clear({ account: before?.member ? undefined : before, clockOffset });

    const life = new AbortController();
    const send = guard(token, life.signal);
    const call = createCall(sendAndStore(store, send), parts.newId);
    const memberId = account.member?.id;
    const session: Session = (current = { token, memberId, send, call, life });
    if (memberId) {
      const member = { ...context, memberId, token, send, signal: life.signal, refreshAccount };
      session.membership = await openMembership(member, account);
    }
    store.dispatch(clientChanged({ account }));
    session.membership?.feed.check();
    void session.membership?.outbox.drain();
    loader.loadMissing();
  }

  async function end(): Promise<void> {
    const ended = current;
    clear({ account: null });
    if (ended) await saved.eraseCache(parts, ended.memberId);
  }

  async function expire(token: string): Promise<void> {
    if (current?.token !== token || stopped.aborted) return;
    await end();
    if (await isSaved(token)) await parts.secrets.remove(saved.SESSION_KEY).catch(ignore);
  }

  /** False once another tab has signed out, or signed someone else in. */
  async function isSaved(token: string): Promise<boolean> {
    return (await saved.readSession(parts))?.token === token;
  }

  async function refreshAccount(): Promise<void> {
    const session = current;
    if (!session) return;
    const { epoch } = store.getState().cache;
    const fresh = await fetchAccount(session.send);
    await inTurn(async () => {
      if (current !== session || !(await isSaved(session.token))) return;
      await saved.saveSession(parts, session.token, fresh).catch(ignore);
      if (fresh.account.member?.id !== session.memberId) return begin(session.token, fresh);
      store.dispatch(rowsAnswered({ epoch, rows: rowsOfAccount(fresh.account) }));
      store.dispatch(clientChanged(fresh));
    });
  }

  async function resume(): Promise<void> {
    const session = await saved.readSession(parts);
    if (!session) return end();
    const { token, memberId } = session;
    if (token === current?.token && memberId === current.memberId) return;
    const stored = await saved.readAccount(parts, memberId);
    const account = stored ?? (await fetchAccount(createSender(parts, token)).catch(ignore));
    if (!account) return end();
    await begin(token, account);
    // No events tell of invites, or of a business joined on another device.
    if (!stored?.account.member) refreshAccount().catch(ignore);
  }

  async function signOut(): Promise<void> {
    if (!current) return;
    const { token, life } = current;
    life.abort();
    await eraseMembers(parts).catch(ignore);
    await revoker.add(token).catch(ignore);
    await parts.secrets.remove(saved.SESSION_KEY).catch(ignore);
    await end();
    void revoker.run();
  }

  return {
    current: () => current,
    resume: () => inTurn(resume),
    signOut: () => inTurn(signOut),
    refreshAccount,
    async signIn(credentials) {
      const { token } = await createSender(parts)('signIn', credentials);
      const account = await fetchAccount(createSender(parts, token));
      await inTurn(async () => {
        await saved.saveSession(parts, token, account).catch(notSaved);
        await begin(token, account);
      });
    },
  };
}
