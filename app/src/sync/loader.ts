// Loads what screens are watching, once. From then on, events keep it current.
import type { Entity, Page } from '@sbm/contract';
import { failureOf, isRefusal, SyncError, type Send } from './api';
import { pageAnswered, readsShown, type Loaded } from './cache';
import type { Unsubscribe } from './parts';
import { isList, isSearch, listOf, type Read } from './reads';
import { outcomeChanged, type Outcome, type SyncStore } from './store';
import { createListSelector, selectEntity, selectIsGone, selectIsOutdated } from './views';

const LARGEST_PAGE = 200;

export interface Loader {
  watch: (read: Read) => Unsubscribe;
  /** Loads the entity, or the list's next page. A failure goes to the store. */
  load: (read: Read) => Promise<void>;
  loadMissing: () => void;
  /** Rejects if the server gave no answer for one of them. */
  loadOutdated: () => Promise<void>;
  /** Fetches anew all that is watched, without touching the store. */
  fetchWatched: () => Promise<Loaded[]>;
}

export function createLoader(store: SyncStore, send: Send): Loader {
  const watchers = new Set<{ read: Read }>();
  const underWay = new Map<string, Promise<void>>();

  function watched(): Read[] {
    return [...new Map([...watchers].map(({ read }) => [read.key, read])).values()];
  }

  async function fetchPage(read: Read, cursor?: string | null, atLeast = 0): Promise<Page<Entity>> {
    if (!isList(read)) {
      return { items: [(await send(read.name, read.input)) as Entity], nextCursor: null };
    }
    const limit = atLeast > listOf(read).pageSize ? atLeast : undefined;
    return (await send(read.name, { limit, ...read.input, cursor })) as Page<Entity>;
  }

  async function extend(read: Read, epoch: number): Promise<Outcome | undefined> {
    const before = store.getState().cache.lists[read.key];
    if (before && !before.boundary) return undefined;
    // A list that lost its cursor is read again from the top, until it passes its boundary.
    const limit = before && !before.cursor ? LARGEST_PAGE : 0;
    let cursor = before?.cursor;
    do {
      const page = await fetchPage(read, cursor, limit);
      store.dispatch(pageAnswered({ epoch, read, page }));
      if (!isList(read)) return { id: page.items[0]?.id };
      cursor = page.nextCursor;
    } while (cursor && before && store.getState().cache.lists[read.key] === before);
    return undefined;
  }

  function load(read: Read): Promise<void> {
    const { epoch } = store.getState().cache;
    const attempt = `${epoch} ${read.key}`;
    const loading =
      underWay.get(attempt) ??
      extend(read, epoch)
        .catch((error) => ({ failure: failureOf(error) }))
        .then((outcome) => {
          underWay.delete(attempt);
          if (epoch !== store.getState().cache.epoch) return;
          store.dispatch(outcomeChanged({ key: read.key, outcome }));
          // It may have changed again while this answer was on its way.
          if (!outcome?.failure && selectIsOutdated(store.getState(), read)) void load(read);
        });
    underWay.set(attempt, loading);
    store.dispatch(outcomeChanged({ key: read.key }));
    return loading;
  }

  function isMissing(read: Read): boolean {
    const state = store.getState();
    if (!state.client.account?.member) return false;
    if (isList(read))
      return !state.cache.lists[read.key] || !!state.client.outcomes[read.key]?.failure;
    if (selectIsGone(state, read)) return false;
    return !selectEntity(state, read) || selectIsOutdated(state, read);
  }

  async function fetchAnew(read: Read): Promise<Loaded[]> {
    const shown = isList(read) ? createListSelector(read)(store.getState()).length : 0;
    const limit = Math.min(shown, LARGEST_PAGE);
    try {
      return [{ read, page: await fetchPage(read, null, limit) }];
    } catch (error) {
      if (isRefusal(failureOf(error))) return [];
      throw error;
    }
  }

  return {
    load,
    watch(read) {
      const watcher = { read };
      watchers.add(watcher);
      const worthKeeping = watched().filter((shown) => !isSearch(shown));
      store.dispatch(readsShown(worthKeeping.map(({ key }) => key)));
      if (isMissing(read)) void load(read);
      return () => void watchers.delete(watcher);
    },
    loadMissing() {
      for (const read of watched().filter(isMissing)) void load(read);
    },
    async loadOutdated() {
      const outdated = watched().filter((read) => selectIsOutdated(store.getState(), read));
      await Promise.all(outdated.map(load));
      for (const { key } of outdated) {
        const failure = store.getState().client.outcomes[key]?.failure;
        if (failure && !isRefusal(failure)) throw new SyncError(failure);
      }
    },
    fetchWatched: async () => (await Promise.all(watched().map(fetchAnew))).flat(),
  };
}
