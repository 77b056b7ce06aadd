// Counts, totals and previews: answers that are not entities, and so are asked for again.
import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { kindOfEvent, kinds, type RouteName } from '@sbm/contract';
import { failureOf, type Failure, type Send } from './api';
import { inBatches } from './pacing';
import { routeOf } from './reads';

const EVERY_QUERY = '*';
const REFETCH_WAIT = 750;

interface Question {
  name: RouteName;
  input: object;
}

const baseQuery: BaseQueryFn<Question, unknown, Failure> = ({ name, input }, { extra }) =>
  (extra as Send)(name, input).then(
    (data) => ({ data }),
    (error) => ({ error: failureOf(error) }),
  );

export const queries = createApi({
  reducerPath: 'queries',
  baseQuery,
  tagTypes: [EVERY_QUERY, ...kinds.map((kind) => kind.name)],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    ask: build.query<unknown, Question>({
      query: (question) => question,
      providesTags: (_data, _error, { name }) => [
        EVERY_QUERY,
        ...(routeOf(name).outdatedBy ?? []).map((kind) => kind.name),
      ],
    }),
  }),
});

export interface Refetcher {
  after(event: { type: string }): void;
  all(): void;
}

export function createRefetcher(dispatch: Dispatch): Refetcher {
  const outdate = inBatches(REFETCH_WAIT, (tags: string[]) => {
    dispatch(queries.util.invalidateTags([...new Set(tags)]));
  });
  return {
    after({ type }) {
      const kind = kindOfEvent(type);
      if (kind) outdate(kind.name);
    },
    all: () => outdate(EVERY_QUERY),
  };
}
