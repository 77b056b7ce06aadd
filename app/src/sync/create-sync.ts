import {
  kindOfEvent,
  RELOAD_EVENT,
  toRequest,
  type RouteInput,
  type RouteName,
} from '@sbm/contract';
import { authorization, createSender, SIGNED_OUT, SyncError, type Send } from './api';
import { createCall, type Call } from './call';
import type { KeptPictures } from './kept-pictures';
import { createLoader, type Loader } from './loader';
import type { Membership } from './membership';
import type { Outbox } from './outbox';
import { persistently } from './pacing';
import type { SyncParts, Unsubscribe } from './parts';
import { createRefetcher } from './queries';
import { routeOf } from './reads';
import { createRevoker, SESSION_KEY } from './saved-session';
import { createSessions, type Sessions } from './session';
import type { Frame } from './socket';
import { createStore, observe, serverNow, type SyncStore } from './store';

export interface Sync
  extends Pick<Sessions, 'signIn' | 'signOut' | 'refreshAccount'>, Pick<Loader, 'watch' | 'load'> {
  store: SyncStore;
  /** Asks the server now. Rejects with a `SyncError`. */
  call: Call;
  enqueue: Outbox['enqueue'];
  retryWrite: Outbox['retry'];
  discardWrite: Outbox['discard'];
  setDraft: (key: string, text: string) => void;
  keepPicture: KeptPictures['keep'];
  /** For a component that fetches a file by itself, such as a picture. */
  addressOf: <Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ) => { uri: string; headers: Record<string, string> };
  /** Hears each event once, after the store has it. */
  onEvent: (listener: (event: Frame) => void) => Unsubscribe;
  memberId: () => string | undefined;
  /** The server's time, in milliseconds. */
  now: () => number;
  /** Tries at once all that waits for a connection. */
  wake: () => void;
  /** Stores the cache now, as before the app is put away. */
  save: () => Promise<void>;
  /** Resolves once the stored session, if any, is on screen. */
  start: () => Promise<void>;
  /** Ends it for good and stores nothing more, as closing the app does. */
  stop: () => void;
}

/** One whole client. It touches the device only through its parts. */
export function createSync(parts: SyncParts): Sync {
  const life = new AbortController();
  const listeners = new Set<(event: Frame) => void>();
  const sendAsStranger = createSender(parts);
  const callAsStranger = createCall(sendAsStranger, parts.newId);
  const send: Send = (...request) => (sessions.current()?.send ?? sendAsStranger)(...request);
  const store = createStore(send);
  const loader = createLoader(store, send);
  const refetch = createRefetcher(store.dispatch);
  const revoker = createRevoker(parts, life.signal);
  const sessions = createSessions({ parts, store, loader, emit }, revoker, life.signal);
  const membership = (): Membership | undefined => sessions.current()?.membership;
  // Whoever has no business has no events either, and so has to ask what is new.
  const askForAccount = persistently(sessions.refreshAccount, life.signal);
  // An old copy stays on screen with no error, so nobody would know to try again.
  const loadOutdated = persistently(loader.loadOutdated, life.signal);

  function asMember(): Membership {
    const open = membership();
    if (!open) throw new SyncError(SIGNED_OUT);
    return open;
  }

  function emit(event: Frame): void {
    if (event.type === RELOAD_EVENT) resumeWork();
    else refetch.after(event);
    if (kindOfEvent(event.type)?.mayBeLarge) void loadOutdated();
    for (const listener of listeners) listener(event);
  }

  function resumeWork(): void {
    void membership()?.outbox.drain();
    loader.loadMissing();
    refetch.all();
  }

  function wake(): void {
    void revoker.run();
    if (!membership()) void askForAccount();
    membership()?.feed.check();
    void membership()?.outbox.drain();
    loader.loadMissing();
  }

  return {
    store,
    wake,
    watch(read) {
      const unwatch = loader.watch(read);
      if (routeOf(read.name).kind?.mayBeLarge) void loadOutdated();
      return unwatch;
    },
    load: loader.load,
    signIn: sessions.signIn,
    signOut: sessions.signOut,
    refreshAccount: sessions.refreshAccount,
    async call(name, input, options) {
      const session = sessions.current();
      if (!session) return callAsStranger(name, input, options);
      if (routeOf(name).method === 'GET') return session.call(name, input, options);
      const settle = session.membership?.feed.settle ?? askForAccount;
      const answer = await session.call(name, input, options).catch((error: unknown) => {
        // The write may have happened all the same.
        void settle();
        throw error;
      });
      await settle();
      return answer;
    },
    enqueue: async (name, input) => asMember().outbox.enqueue(name, input),
    retryWrite: async (id) => asMember().outbox.retry(id),
    discardWrite: async (id) => asMember().outbox.discard(id),
    setDraft: (key, text) => membership()?.drafts.set(key, text),
    keepPicture: async (picture) => asMember().pictures.keep(picture),
    addressOf: (name, input) => ({
      uri: parts.apiUrl + toRequest(routeOf(name), input).url,
      headers: authorization(sessions.current()?.token),
    }),
    onEvent(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    memberId: () => sessions.current()?.memberId,
    now: () => serverNow(store),
    save: async () => membership()?.save(),
    start() {
      const subscriptions = [
        parts.network.onChange(wake),
        parts.secrets.onChange((key) => key === SESSION_KEY && void sessions.resume()),
        observe(
          store,
          (state) => state.client.isOnline,
          (isOnline) => isOnline && resumeWork(),
        ),
      ];
      for (const unsubscribe of subscriptions) life.signal.addEventListener('abort', unsubscribe);
      void revoker.run();
      return sessions.resume();
    },
    stop: () => life.abort(),
  };
}
