import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type ListName, type RouteInput, type RouteName, type RouteOutput } from '@sbm/contract';
import { WebSocket } from 'ws';
import { isRefusal, type SyncError } from '../../app/src/sync/api.ts';
import type { SyncParts } from '../../app/src/sync/parts.ts';
import { isList, toRead, type Read } from '../../app/src/sync/reads.ts';
import { TestDevice, type TestApp } from '../../app/src/sync/test-device.ts';
import { selectEntity, selectIsOutdated } from '../../app/src/sync/views.ts';
import { exchange } from './exchange.ts';
import type { Weather } from './weather.ts';

const LONG_OUTBOX = 4;

type ItemOf<Name extends ListName> =
  RouteOutput<Name> extends { items: (infer Item)[] } ? Item : never;

/** A member's phone, with the app's real store and outbox. */
export class Phone {
  app!: TestApp;
  hasSignal = true;
  private readonly device: TestDevice;
  /** What the member did, and the server did not refuse, by its key. */
  private readonly done = new Map<string, { name: RouteName; input: unknown }>();
  private readonly screens = new Map<RouteName, { read: Read; leave: () => void }>();
  private isOff = false;
  private restarting?: Promise<void>;

  /** `overhear` gets every answer and every frame that reaches the phone. */
  constructor(apiUrl: string, weather: Weather, overhear: (text: string) => void) {
    class OverheardSocket extends WebSocket {
      constructor(url: string) {
        super(url);
        this.on('message', (frame: Buffer) => overhear(frame.toString()));
      }
    }
    this.device = new TestDevice({
      apiUrl,
      newId: randomUUID,
      WebSocket: OverheardSocket as unknown as SyncParts['WebSocket'],
    });
    this.device.relay = (request) =>
      weather.carry('a server', async () => {
        const { text, status } = await exchange(weather, {
          url: request.url,
          method: request.method,
          headers: Object.fromEntries(request.headers),
          body: await request.text(),
        });
        overhear(text);
        return new Response(text, { status });
      });
  }

  async signIn(email: string): Promise<void> {
    this.app = await this.device.open();
    await this.app.signIn({ email, code: 'any' });
  }

  /** Watches a read, in place of the last one of the same name. */
  show<Name extends RouteName>(name: Name, input: RouteInput<Name>): void {
    this.screens.get(name)?.leave();
    const read = toRead(name, input);
    this.screens.set(name, { read, leave: this.app.watch(read) });
  }

  sees<Name extends ListName>(name: Name): ItemOf<Name>[] {
    const read = this.screens.get(name)?.read;
    return (read ? this.app.list(name, read.input) : []) as ItemOf<Name>[];
  }

  /** Presses Retry on each screen that shows nothing but an error. */
  retryFailedLoads(): void {
    const state = this.app.store.getState();
    for (const read of this.unloaded())
      if (state.client.outcomes[read.key]?.failure && !selectIsOutdated(state, read))
        void this.app.load(read);
  }

  /** What is on screen, and still shows a spinner, an error or an old copy. */
  unloaded(): Read[] {
    const state = this.app.store.getState();
    const isLoaded = (read: Read): unknown =>
      isList(read)
        ? state.cache.lists[read.key]
        : selectEntity(state, read) && !selectIsOutdated(state, read);
    return [...this.screens.values()].flatMap(({ read }) => (isLoaded(read) ? [] : read));
  }

  /** Through the outbox. With a signal, it waits while that is long. */
  async write<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<void> {
    await this.restarting;
    const id = await this.app.enqueue(name, input);
    this.done.set(id, { name, input });
    while (this.hasSignal && !this.isOff && this.unsent().length > LONG_OUTBOX) await sleep(25);
  }

  /** Presses the button again until the server says yes or no. */
  async call<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<void> {
    const key = randomUUID();
    while (!this.isOff) {
      try {
        await this.app.call(name, input, { key });
        return void this.done.set(key, { name, input });
      } catch (error) {
        if (isRefusal((error as SyncError).failure)) return;
        await sleep(100);
      }
    }
  }

  accepted<Name extends RouteName>(name: Name): RouteInput<Name>[] {
    const writes = [...this.done.values()].filter((write) => write.name === name);
    return writes.map(({ input }) => input as RouteInput<Name>);
  }

  unsent(): string[] {
    return this.app.writes().flatMap(({ id, refusal }) => (refusal ? [] : id));
  }

  async discardRefused(): Promise<void> {
    for (const { id } of this.app.writes().filter(({ refusal }) => refusal)) {
      this.done.delete(id);
      await this.app.discardWrite(id);
    }
  }

  setSignal(hasSignal: boolean): void {
    this.hasSignal = hasSignal;
    this.device.setLine(hasSignal ? 'up' : 'down');
  }

  /** Kills the app, and opens it on what it had stored. */
  restart(): Promise<void> {
    return (this.restarting ??= this.reopen().finally(() => (this.restarting = undefined)));
  }

  close(): void {
    this.isOff = true;
    this.device.close();
  }

  private async reopen(): Promise<void> {
    this.device.close();
    this.app = await this.device.open();
    for (const screen of this.screens.values()) screen.leave = this.app.watch(screen.read);
  }
}
