// For tests and fault runs: a phone or browser that runs real clients, over a line that can fail.
import type { Entity, ListName, RouteName } from '@sbm/contract';
import { createSync, type Sync } from './create-sync';
import { createTurns } from './pacing';
import type { KeyValueStorage, SyncParts } from './parts';
import { toRead } from './reads';
import type { Write } from './store';
import { createListSelector, selectStage, type Stage } from './views';

type Platform = Pick<SyncParts, 'apiUrl' | 'WebSocket' | 'newId'>;

export interface TestApp extends Sync {
  /** Watches a read as a screen does, and resolves when its first page or its failure is in. */
  show(name: RouteName, input?: object): Promise<void>;
  list(name: ListName, filter?: object): Entity[];
  writes(): Write[];
  stage(): Stage;
  isOnline(): boolean;
}

export class TestDevice {
  readonly stored = new Map<string, string>();
  /** The addresses of the pictures that it keeps, by id. Tests give `data:` addresses. */
  readonly pictures = new Map<string, string>();
  readonly sockets: WebSocket[] = [];
  /** Each request that left the device, as `POST /api/…`. */
  readonly requests: string[] = [];
  /** In characters, as in a browser. */
  quota = 5_200_000;
  hasLocks = true;
  /** Stands between the app and the server, to delay, lose or replace answers. */
  relay = (_request: Request, forward: () => Promise<Response>): Promise<Response> => forward();
  private line: 'up' | 'no-sockets' | 'down' = 'up';
  private readonly apps: Sync[] = [];
  private readonly listeners = new Map<(key: string) => void, KeyValueStorage>();
  private readonly locks = new Map<string, ReturnType<typeof createTurns>>();

  constructor(private readonly platform: Platform) {}

  setLine(line: TestDevice['line']): void {
    this.line = line;
    if (line === 'up') for (const app of this.apps) app.wake();
    else for (const socket of this.sockets.splice(0)) socket.close();
  }

  /** Kills every running copy of the app. */
  close(): void {
    for (const app of this.apps.splice(0)) app.stop();
  }

  /** Starts the app, or one more tab of it. */
  async open(): Promise<TestApp> {
    const sync = createSync(this.parts());
    this.apps.push(sync);
    await sync.start();
    return {
      ...sync,
      async show(name, input = {}) {
        const read = toRead(name, input);
        sync.watch(read);
        if (!sync.store.getState().cache.lists[read.key]) await sync.load(read);
      },
      list: (name, filter = {}) => createListSelector(toRead(name, filter))(sync.store.getState()),
      writes: () => sync.store.getState().client.writes,
      stage: () => selectStage(sync.store.getState()),
      isOnline: () => sync.store.getState().client.isOnline,
    };
  }

  private parts(): SyncParts {
    const storage = this.storageOfTab();
    const opened = (socket: WebSocket): void => {
      if (this.line === 'up') this.sockets.push(socket);
      else void Promise.resolve().then(() => socket.close());
    };
    const carry = (request: Request): Promise<Response> => {
      if (this.line === 'down') return Promise.reject(new TypeError('Network request failed'));
      this.requests.push(`${request.method} ${new URL(request.url).pathname}`);
      return this.relay(request, () => fetch(request));
    };
    return {
      ...this.platform,
      storage,
      secrets: {
        ...storage,
        set: (key, value) => storage.set([[key, value]]),
        remove: (key) => storage.remove([key]),
      },
      locks: {
        hold: (name, work) => {
          const inTurn = this.locks.get(name) ?? createTurns();
          this.locks.set(name, inTurn);
          return this.hasLocks ? inTurn(work) : work();
        },
      },
      pictureShelf: {
        put: (id, uri) => soon(() => void this.pictures.set(id, uri)),
        find: (id) => soon(() => this.pictures.get(id)),
        remove: (id) => soon(() => void this.pictures.delete(id)),
        forgetShown: () => Promise.resolve(),
      },
      network: { onChange: () => () => undefined },
      fetch: (input) => carry(input as Request),
      async postFile({ uri, name }, { url, headers, signal, onProgress }) {
        const body = new FormData();
        body.append('file', await (await fetch(uri)).blob(), name);
        onProgress?.(0.5);
        const response = await carry(new Request(url, { method: 'POST', headers, body, signal }));
        return { status: response.status, body: await response.text() };
      },
      WebSocket: class extends this.platform.WebSocket {
        constructor(url: string) {
          super(url);
          opened(this);
        }
      },
    };
  }

  private storageOfTab(): KeyValueStorage {
    const { stored, listeners } = this;
    const change = (key: string, value?: string): void => {
      const others = [...stored].reduce(
        (sum, [name, text]) => sum + (name === key ? 0 : text.length),
        0,
      );
      if (value && others + value.length > this.quota) throw new Error('QuotaExceededError');
      if (value) stored.set(key, value);
      else if (!stored.delete(key)) return;
      for (const [listener, tab] of listeners) if (tab !== storage) setTimeout(() => listener(key));
    };
    const storage: KeyValueStorage = {
      keys: () => soon(() => [...stored.keys()]),
      get: (key) => soon(() => stored.get(key) ?? null),
      set: (entries) => soon(() => entries.forEach(([key, value]) => change(key, value))),
      remove: (keys) => soon(() => keys.forEach((key) => change(key))),
      onChange(listener) {
        listeners.set(listener, storage);
        return () => void listeners.delete(listener);
      },
    };
    return storage;
  }
}

/** A phone's storage answers later, which gives races their chance. */
function soon<Result>(work: () => Result): Promise<Result> {
  return new Promise<void>((resume) => setTimeout(resume)).then(work);
}
