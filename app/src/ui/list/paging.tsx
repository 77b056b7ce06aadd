import type { ReactNode } from 'react';
import { Button } from '../button';
import { Column } from '../layout';
import { Notice } from '../notice';
import { ErrorState, LoadingState, messageOf } from '../states';

/** What `useList` returns. A list that is whole from the start needs only `items`. */
export interface Paged<Item> {
  items: readonly Item[];
  status?: 'loading' | 'ready' | 'error';
  error?: unknown;
  hasMore?: boolean;
  loadMore?: () => unknown;
  retry?: () => unknown;
}

/** After a failure the next page waits for Retry. */
export function loadNextPage(list: Paged<unknown>): void {
  if (list.hasMore && list.status !== 'error') list.loadMore?.();
}

/** Stands in place of a list that has no items. */
export function NoItems({ list, empty }: { list: Paged<unknown>; empty: ReactNode }): ReactNode {
  if (list.status === 'loading') return <LoadingState />;
  if (list.status === 'error')
    return <ErrorState error={list.error} onRetry={() => list.retry?.()} />;
  return empty;
}

/** Stands where the next page will come. */
export function NextPage({ list }: { list: Paged<unknown> }): ReactNode {
  if (list.status !== 'error') return list.hasMore ? <LoadingState label="Loading more" /> : null;
  return (
    <Column padding="md">
      <Notice message={messageOf(list.error)}>
        <Button compact variant="quiet" label="Try again" onPress={() => list.retry?.()} />
      </Notice>
    </Column>
  );
}
