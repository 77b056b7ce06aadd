// Storage is the outbox; the store only mirrors it. Each write has a key of its own, so tabs never
// overwrite each other, and it stays there until the server has answered for it.
import {
  pathParameters,
  routes,
  type Entity,
  type RouteInput,
  type RouteName,
} from '@sbm/contract';
import { failureOf, isRefusal, notSaved, SyncError, type Failure } from './api';
import { sendAndStore } from './call';
import { openFolder } from './folder';
import type { MemberContext } from './membership';
import { createTurns, ignore, persistently } from './pacing';
import { routeOf } from './reads';
import { clientChanged, serverNow, type Write } from './store';
import { createUploader } from './uploads';

const MAX_SERVER_FAULTS = 4;

export interface Outbox {
  /** Saves the write and answers with its id, which is also the id of what it creates. */
  enqueue: <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<string>;
  /** Sends a refused write again. One that was stale now overrules what stood in its way. */
  retry: (id: string) => Promise<void>;
  discard: (id: string) => Promise<void>;
  refresh: () => Promise<Write[]>;
  drain: () => Promise<void>;
}

interface OutboxOptions {
  /** Resolves once the cache shows what the write did. */
  settle(write?: Write): Promise<void>;
  makeRoom(): Promise<void>;
}

function namedIn(input: object, ids: string[]): string[] {
  const text = JSON.stringify(input);
  return ids.filter((id) => text.includes(`"${id}"`));
}

/** The ids in its address, such as its conversation's. */
function subjectsOf({ route, input }: Write): string[] {
  return pathParameters(routeOf(route)).map((name) => String(input[name as keyof object]));
}

/**
 * The oldest write that is ready, and does not need what a held write would create. One that waits
 * for its pictures keeps its place in its own conversation or job, and lets all others pass.
 */
export function nextToSend(writes: Write[]): Write | undefined {
  const held: string[] = [];
  for (const write of writes) {
    const isUploading = !write.refusal && !!write.uploads?.length;
    if (!write.refusal && !isUploading && namedIn(write.input, held).length === 0) return write;
    held.push(write.id, ...(isUploading ? subjectsOf(write) : []));
  }
  return undefined;
}

function checkInput(name: RouteName, given: object, newId: string): Record<string, unknown> {
  const { input } = routeOf(name);
  const checked = input.safeParse(given);
  if (checked.success) {
    return 'id' in input.shape ? { ...checked.data, id: checked.data.id ?? newId } : checked.data;
  }
  const [issue] = checked.error.issues;
  const message = issue?.message ?? checked.error.message;
  throw new SyncError({ code: 'invalid', message, field: issue?.path.join('.') });
}

function withoutRefusal({ refusal, ...write }: Write): Write {
  const current = refusal?.current?.entity;
  if (!current || !('seen' in write.input) || !write.input.seen) return write;
  const seen = Object.keys(write.input.seen).map(
    (name) => [name, current[name as keyof Entity]] as const,
  );
  return { ...write, input: { ...write.input, seen: Object.fromEntries(seen) } } as Write;
}

export function createOutbox(context: MemberContext, options: OutboxOptions): Outbox {
  const { parts, store, signal, memberId } = context;
  const folder = openFolder<Write>(parts.storage, memberId, 'outbox');
  const send = sendAndStore(store, context.send);
  const inTurn = createTurns();
  const faults = new Map<string, number>();

  async function read(): Promise<Write[]> {
    return (await folder.entries())
      .map(([, write]) => write)
      .filter((write) => write.route in routes)
      .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  }

  function show(writes: Write[]): Write[] {
    const isNews = JSON.stringify(writes) !== JSON.stringify(store.getState().client.writes);
    if (isNews && !signal.aborted) store.dispatch(clientChanged({ writes }));
    return writes;
  }

  function refresh(): Promise<Write[]> {
    return inTurn(async () => show(await read()));
  }

  async function save(write: Write): Promise<void> {
    await folder.set([[write.id, write]]).catch(async () => {
      await options.makeRoom();
      await folder.set([[write.id, write]]);
    });
  }

  /** Does nothing to a write that has been sent or discarded meanwhile. */
  async function update(id: string, change: (write: Write) => Write | undefined): Promise<void> {
    await inTurn(async () => {
      const write = (await read()).find((stored) => stored.id === id);
      const changed = write && change(write);
      await (changed ? save(changed) : folder.remove(id));
      show(await read());
    }).catch(notSaved);
  }

  /** A write on which a working server keeps failing must not hold up all the others for good. */
  async function breaksServer({ id }: Write, { status }: Failure): Promise<boolean> {
    if (status !== 500) return false;
    await send('getBusiness', {});
    faults.set(id, (faults.get(id) ?? 0) + 1);
    return faults.get(id) === MAX_SERVER_FAULTS && faults.delete(id);
  }

  async function deliver(write: Write): Promise<void> {
    try {
      await send(write.route, write.input, { key: write.id, doneAt: write.doneAt });
    } catch (error) {
      const refusal = failureOf(error);
      if (!isRefusal(refusal) && !(await breaksServer(write, refusal))) throw error;
      return update(write.id, (stored) => ({ ...stored, refusal }));
    }
    await options.settle(write);
    await update(write.id, () => undefined);
  }

  async function deliverAll(): Promise<void> {
    while (!signal.aborted) {
      const write = nextToSend(await refresh());
      if (!write) return;
      await deliver(write);
    }
  }

  const deliverReady = persistently(
    () => parts.locks.hold(`outbox ${memberId}`, deliverAll),
    signal,
  );
  const upload = createUploader(context, { refresh, update, deliver: deliverReady });

  function drain(): Promise<void> {
    void upload();
    return deliverReady();
  }

  const unsubscribe = folder.onChange(() => {
    void refresh().then(() => Promise.all([options.settle(), drain()]), ignore);
  });
  signal.addEventListener('abort', unsubscribe);

  return {
    refresh,
    drain,
    async enqueue(route, given) {
      const newId = parts.newId();
      const input = checkInput(route, given, newId);
      const id = typeof input.id === 'string' ? input.id : newId;
      const doneAt = new Date(serverNow(store)).toISOString();
      const uploads = namedIn(input, Object.keys(store.getState().client.pictures));
      await inTurn(async () => {
        const writes = await read();
        if (writes.some((write) => write.id === id)) return;
        const order = (writes.at(-1)?.order ?? 0) + 1;
        const write = { id, route, input, doneAt, order, uploads } as Write;
        await save(write);
        show([...writes, write]);
      }).catch(notSaved);
      void drain();
      return id;
    },
    retry: (id) => update(id, withoutRefusal).then(() => void drain()),
    discard: (id) => update(id, () => undefined).then(() => void drain()),
  };
}
