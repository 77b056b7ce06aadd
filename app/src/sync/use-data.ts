import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Entity, Kind, ListName, RouteInput, RouteName, RouteOutput } from '@sbm/contract';
import { useCallback, useEffect, useMemo } from 'react';
import type { Failure } from './api';
import { queries } from './queries';
import { isSearch, readOfKey, toRead, type Read } from './reads';
import { useSelect, useSync } from './use-sync';
import {
  createListSelector,
  selectAll,
  selectEntity,
  selectIsGone,
  selectListHas,
  selectStored,
} from './views';

const SEARCH_WAIT = 250;
const NO_ITEMS: Entity[] = [];

interface Watched {
  read: Read | null;
  error: Failure | undefined;
  load: () => void;
}

function useWatched(name: RouteName, input: object | null): Watched {
  const sync = useSync();
  const key = input && toRead(name, input).key;
  const read = useMemo(() => (key ? readOfKey(key) : null), [key]);

  useEffect(() => {
    if (!read) return undefined;
    if (!isSearch(read)) return sync.watch(read);
    let unwatch: (() => void) | undefined;
    const timer = setTimeout(() => (unwatch = sync.watch(read)), SEARCH_WAIT);
    return () => {
      clearTimeout(timer);
      unwatch?.();
    };
  }, [sync, read]);

  const error = useSelect((state) => (key ? state.client.outcomes[key]?.failure : undefined));
  const load = useCallback(() => void (read && sync.load(read)), [sync, read]);
  return { read, error, load };
}

export interface ListView<Item> {
  /** What the store has, whatever the status. */
  items: Item[];
  status: 'loading' | 'ready' | 'error';
  error: Failure | undefined;
  hasMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** A filter of null loads nothing. */
export function useList<Name extends ListName>(
  name: Name,
  filter: RouteInput<Name> | null,
): ListView<RouteOutput<Name>['items'][number]> {
  const { read, error, load } = useWatched(name, filter);
  const items = useSelect(
    useMemo(() => (read ? createListSelector(read) : () => NO_ITEMS), [read]),
  );
  const loaded = useSelect((state) => read && state.cache.lists[read.key]);
  const progress = loaded ? 'ready' : 'loading';
  return {
    items: items as RouteOutput<Name>['items'],
    status: error ? 'error' : progress,
    error,
    hasMore: !!loaded?.boundary,
    loadMore: load,
    retry: load,
  };
}

/**
 * Whether a row of the list passes the test, as the server has it. Unlike `useList`, it sorts
 * nothing and draws only when the answer changes. Declare the test outside the component.
 */
export function useListHas<Name extends ListName>(
  name: Name,
  filter: RouteInput<Name>,
  test: (item: RouteOutput<Name>['items'][number]) => boolean,
): boolean {
  const { read } = useWatched(name, filter);
  return useSelect(
    (state) => !!read && selectListHas(state, read, test as (row: Entity) => boolean),
  );
}

export interface EntityView<E> {
  entity: E | undefined;
  status: 'loading' | 'ready' | 'gone' | 'error';
  error: Failure | undefined;
  retry: () => void;
}

/** An input of null loads nothing. */
export function useEntity<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name> | null,
): EntityView<RouteOutput<Name>> {
  const { read, error, load: retry } = useWatched(name, input);
  const entity = useSelect((state) => read && selectEntity(state, read));
  const isGone = useSelect((state) => read && selectIsGone(state, read));
  if (entity)
    return { entity: entity as RouteOutput<Name>, status: 'ready', error: undefined, retry };
  if (isGone) return { entity: undefined, status: 'gone', error: undefined, retry };
  return { entity: undefined, status: error ? 'error' : 'loading', error, retry };
}

/** Reads the store, and never the server. */
export function useStored<E extends Entity>(
  kind: Kind<E>,
  id: string | null | undefined,
): E | undefined {
  return useSelect((state) => selectStored(state, kind, id));
}

/** Every stored row of a kind, and the `derived` ones that have no row yet. Waiting writes show on both. */
export function useAllStored<E extends Entity>(kind: Kind<E>, derived: E[]): E[] {
  return useSelect((state) => selectAll(state, kind, derived));
}

export interface QueryView<Data> {
  /** Always the answer to this input, never to the one before. */
  data: Data | undefined;
  isLoading: boolean;
  error: Failure | undefined;
  refetch: () => void;
}

/** An input of null asks nothing. */
export function useQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name> | null,
): QueryView<RouteOutput<Name>> {
  const { data, isLoading, isUninitialized, error, refetch } = queries.useAskQuery(
    input ? { name, input } : skipToken,
    {
      // Asking again draws nothing, unless the answer differs.
      selectFromResult: ({ currentData, isFetching, isUninitialized, error }) => ({
        data: currentData,
        isLoading: isFetching && currentData === undefined,
        isUninitialized,
        error: isFetching ? undefined : error,
      }),
    },
  );
  return {
    data: data as RouteOutput<Name> | undefined,
    isLoading,
    error: error as Failure | undefined,
    refetch: useCallback(() => void (isUninitialized || refetch()), [isUninitialized, refetch]),
  };
}
