import {
  combineSlices,
  configureStore,
  createSlice,
  type PayloadAction,
  type Store,
} from '@reduxjs/toolkit';
import { SECOND, type Account, type CheckedInput, type RouteName } from '@sbm/contract';
import type { LocalPicture } from '../device/file-types';
import type { Failure, Send } from './api';
import { cacheReplaced, cacheSlice } from './cache';
import { queries } from './queries';

/** A write in the outbox. Checking its `route` narrows its `input`. */
export type Write = {
  [Name in RouteName]: {
    /** Its idempotency key, and the id of what it creates. */
    id: string;
    route: Name;
    input: CheckedInput<Name>;
    doneAt: string;
    order: number;
    /** The pictures that it names, and that the server does not have yet. */
    uploads?: string[];
    /** Set while it waits for the member to retry or discard it. */
    refusal?: Failure;
  };
}[RouteName];

/** How the last attempt at a read ended: with a failure, or with the entity that it found. */
export interface Outcome {
  failure?: Failure;
  id?: string;
}

interface Client {
  /** Undefined until storage has been read, null when nobody is signed in. */
  account: Account | null | undefined;
  isOnline: boolean;
  /** The server's clock less the device's. */
  clockOffset: number;
  writes: Write[];
  drafts: Record<string, string>;
  /** Those that the member chose on this device. */
  pictures: Record<string, LocalPicture>;
  uploading?: { id: string; fraction: number };
  outcomes: Record<string, Outcome>;
}

const initialClient: Client = {
  account: undefined,
  isOnline: true,
  clockOffset: 0,
  writes: [],
  drafts: {},
  pictures: {},
  outcomes: {},
};

const clientSlice = createSlice({
  name: 'client',
  initialState: initialClient,
  reducers: {
    clientReset: (_, { payload }: PayloadAction<Partial<Client>>) => ({
      ...initialClient,
      ...payload,
    }),
    clientChanged(client, { payload }: PayloadAction<Partial<Client>>) {
      Object.assign(client, payload);
    },
    draftChanged(client, { payload }: PayloadAction<{ key: string; text: string }>) {
      client.drafts[payload.key] = payload.text;
    },
    pictureChanged(client, { payload }: PayloadAction<{ id: string; picture?: LocalPicture }>) {
      if (payload.picture) client.pictures[payload.id] = payload.picture;
      else delete client.pictures[payload.id];
    },
    outcomeChanged(client, { payload }: PayloadAction<{ key: string; outcome?: Outcome }>) {
      if (payload.outcome) client.outcomes[payload.key] = payload.outcome;
      else delete client.outcomes[payload.key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(cacheReplaced, (client) => ({ ...client, outcomes: {} })),
});

export const { clientReset, clientChanged, draftChanged, pictureChanged, outcomeChanged } =
  clientSlice.actions;

const reducer = combineSlices(cacheSlice, clientSlice, queries);

export type State = ReturnType<typeof reducer>;
export type SyncStore = Store<State>;

export function createStore(send: Send): SyncStore {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      // The two checks walk every row after every action.
      defaults({
        thunk: { extraArgument: send },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
  });
}

/** Calls the listener each time the selected value changes. */
export function observe<Value>(
  store: SyncStore,
  select: (state: State) => Value,
  listener: (value: Value) => void,
): () => void {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    listener(value);
  });
}

export function serverNow(store: SyncStore): number {
  return Date.now() + store.getState().client.clockOffset;
}

export function setClock(store: SyncStore, serverTime: string): void {
  const now = Date.parse(serverTime);
  // A smaller difference is the answer's time on the way, and not worth a redraw.
  if (Math.abs(now - serverNow(store)) < 2 * SECOND) return;
  store.dispatch(clientChanged({ clockOffset: now - Date.now() }));
}
