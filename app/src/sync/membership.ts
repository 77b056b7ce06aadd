// All that runs for one signed-in member. It ends with its signal.
import {
  businessKind,
  memberKind,
  SECOND,
  type Account,
  type Entity,
  type Kind,
} from '@sbm/contract';
import type { Send } from './api';
import { cacheReplaced, emptyCache, type Cache, type Row } from './cache';
import { createDrafts, type Drafts } from './drafts';
import { createFeed, type Feed } from './feed';
import { openFolder } from './folder';
import { createKeptPictures, type KeptPictures } from './kept-pictures';
import type { Loader } from './loader';
import { createOutbox, type Outbox } from './outbox';
import { ignore } from './pacing';
import type { SyncParts } from './parts';
import { readCache, saveCache, type Piece } from './saved-cache';
import { saveAccount } from './saved-session';
import type { Frame } from './socket';
import { observe, type SyncStore } from './store';

const SAVE_WAIT = 2 * SECOND;

export interface SyncContext {
  parts: SyncParts;
  store: SyncStore;
  loader: Loader;
  emit: (frame: Frame) => void;
}

export interface MemberContext extends SyncContext {
  memberId: string;
  token: string;
  send: Send;
  signal: AbortSignal;
  refreshAccount: () => Promise<void>;
}

export interface Membership {
  feed: Feed;
  outbox: Outbox;
  drafts: Drafts;
  pictures: KeptPictures;
  /** Stores the cache now. It never fails: the app works without a stored cache. */
  save: () => Promise<void>;
}

export function rowsOfAccount({ member, business }: Account): Row[] {
  if (!member || !business) return [];
  return [
    { kind: memberKind.name, entity: member },
    { kind: businessKind.name, entity: business },
  ];
}

/** The account as of the cache's `seq`, from which the app can start when the cache is lost. */
function accountAsCached(account: Account, { seq, tables }: Cache): Account {
  const latest = <E extends Entity>(kind: Kind<E>, entity: E | null): E | null =>
    entity && ((tables[kind.name]?.[entity.id] as E | undefined) ?? entity);
  const member = latest(memberKind, account.member);
  return { ...account, seq, member, business: latest(businessKind, account.business) };
}

/** Fills the store from storage. Nothing is sent until the feed is checked or the outbox drained. */
export async function openMembership(
  context: MemberContext,
  account: Account,
): Promise<Membership> {
  const { parts, store, loader, send, signal, memberId } = context;
  const folder = openFolder<Piece>(parts.storage, memberId, 'cache');
  const cache = (await readCache(folder).catch(ignore)) ?? emptyCache(account.seq);
  store.dispatch(cacheReplaced({ cache, rows: rowsOfAccount(account) }));

  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function save(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    if (signal.aborted) return;
    const { cache, client } = store.getState();
    await Promise.allSettled([
      saveAccount(parts, {
        account: accountAsCached(account, cache),
        clockOffset: client.clockOffset,
      }),
      saveCache(folder, cache, { memberId, stamp: parts.newId() }).catch(() => folder.clear()),
    ]);
  }

  /** The old rows stay on screen until the fresh ones replace them, in one step. */
  async function reload(seq: number): Promise<void> {
    const [fresh, loaded] = await Promise.all([send('getAccount', {}), loader.fetchWatched()]);
    if (signal.aborted) return;
    const cache = { ...emptyCache(seq), recent: store.getState().cache.recent };
    store.dispatch(cacheReplaced({ cache, rows: rowsOfAccount(fresh), loaded }));
  }

  const feed = createFeed(context, reload);
  const drafts = createDrafts(context);
  const pictures = createKeptPictures(context);
  const outbox = createOutbox(context, {
    makeRoom: () => folder.clear(),
    async settle(write) {
      await feed.settle();
      // A sent text that vanished with a crash would be typed, and sent, again.
      if (write && 'id' in write.input) await save();
    },
  });
  await Promise.allSettled([outbox.refresh(), drafts.load(), pictures.load()]);

  const stopSaving = observe(
    store,
    (state) => state.cache,
    () => (saveTimer ??= setTimeout(() => void save(), SAVE_WAIT)),
  );
  signal.addEventListener('abort', () => {
    stopSaving();
    clearTimeout(saveTimer);
  });

  return { feed, outbox, drafts, pictures, save };
}
