// Follows the business's event log. The socket brings events quickly; anything else (a gap, a
// reconnect, the poll) is the same catch-up over HTTP, whose answer also says whether we are online.
import { RELOAD_EVENT, SECOND, socketCloseCodes, type LogEvent } from '@sbm/contract';
import { failureOf } from './api';
import { eventsArrived } from './cache';
import type { MemberContext } from './membership';
import { ignore, inBatches, persistently } from './pacing';
import { createSocket } from './socket';
import { clientChanged, setClock } from './store';

const POLL_EVERY = 30 * SECOND;
const BURST_WAIT = 20;
/** Further behind than this, loading afresh is quicker than catching up. */
const MOST_PAGES = 10;

export interface Feed {
  /** Finds out now whether the server can be reached, and what is new. */
  check: () => void;
  catchUp: () => Promise<void>;
  /** Brings in the events of a write just made, unless the socket does. */
  settle: () => Promise<void>;
}

export function createFeed(context: MemberContext, reload: (seq: number) => Promise<void>): Feed {
  const { parts, store, send, signal, token, emit, refreshAccount } = context;
  const seq = (): number => store.getState().cache.seq;

  function reached(serverTime: string): void {
    setClock(store, serverTime);
    store.dispatch(clientChanged({ isOnline: true }));
  }

  function apply(events: LogEvent[]): void {
    const from = seq();
    store.dispatch(eventsArrived(events));
    events.filter((event) => event.seq > from && event.seq <= seq()).forEach(emit);
  }

  /** Says whether there may be more. */
  async function readPage(): Promise<boolean> {
    const { items, nextCursor, serverTime } = await send('listEvents', { after: seq() });
    reached(serverTime);
    const reloadAt = items.findIndex(isReload);
    apply(reloadAt < 0 ? items : items.slice(0, reloadAt));
    if (reloadAt < 0) return nextCursor !== null;
    await skip(items.slice(reloadAt));
    return true;
  }

  async function skip(events: LogEvent[]): Promise<void> {
    await reload(events.at(-1)?.seq ?? seq());
    if (!signal.aborted) events.forEach(emit);
  }

  async function readToEnd(): Promise<void> {
    for (let pages = 1; await readPage(); pages++) {
      if (pages % MOST_PAGES > 0) continue;
      const account = await send('getAccount', {});
      await skip([{ seq: account.seq, type: RELOAD_EVENT, data: {} }]);
    }
  }

  const catchUp = persistently(async () => {
    try {
      await readToEnd();
    } catch (error) {
      if (signal.aborted) return;
      if (failureOf(error).status === 403) void refreshAccount().catch(ignore);
      else store.dispatch(clientChanged({ isOnline: false }));
      throw error;
    }
  }, signal);

  const receive = inBatches(BURST_WAIT, (events: LogEvent[]) => {
    if (signal.aborted) return;
    apply(events.filter((event) => !isReload(event)));
    if (events.some((event) => isReload(event) || event.seq > seq())) void catchUp();
  });

  const socket = createSocket(parts, {
    signal,
    hello: () => ({ token, after: seq() }),
    onFrame: (frame) => (frame.seq === undefined ? emit(frame) : receive(frame as LogEvent)),
    onPong: reached,
    onLost(code) {
      const { signedOut, noBusiness } = socketCloseCodes;
      if (code === signedOut || code === noBusiness) void refreshAccount().catch(ignore);
      else void catchUp();
    },
  });

  async function settle(): Promise<void> {
    if (!socket.isLive()) await catchUp();
  }

  const poll = setInterval(() => void settle(), POLL_EVERY);
  signal.addEventListener('abort', () => clearInterval(poll));

  return {
    catchUp,
    settle,
    check() {
      socket.check();
      void catchUp();
    },
  };
}

function isReload(event: LogEvent): boolean {
  return event.type === RELOAD_EVENT;
}
