import { SECOND, SOCKET_PATH, type LogEvent, type SocketPong } from '@sbm/contract';
import { backOff } from './pacing';
import type { SyncParts } from './parts';

const PING_EVERY = 20 * SECOND;
const SILENCE_LIMIT = 10 * SECOND;
const PING = JSON.stringify({ type: 'ping' });

/** An event of the log or, without a `seq`, a passing one such as a colleague typing. */
export type Frame = Omit<LogEvent, 'seq'> & { seq?: number };

export interface Socket {
  /** Connects now if it is down, and otherwise asks whether the line is still alive. */
  check(): void;
  isLive(): boolean;
}

interface SocketOptions {
  signal: AbortSignal;
  hello(): { token: string; after: number };
  onFrame(frame: Frame): void;
  onPong(serverTime: string): void;
  /** Called when the line is lost or turned down, but not for each failed try to get it back. */
  onLost(code?: number): void;
}

export function createSocket(parts: SyncParts, options: SocketOptions): Socket {
  let line: WebSocket | undefined;
  let isLive = false;
  let failures = 0;
  // It waits for one thing at a time: the next try, the next ping, or an answer.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(wait: number, step: () => void): void {
    clearTimeout(timer);
    if (!options.signal.aborted) timer = setTimeout(step, wait);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (line) line.onopen = line.onmessage = line.onclose = null;
    line?.close();
    line = undefined;
    isLive = false;
  }

  function lose(code?: number): void {
    hangUp();
    if (failures === 0 || (code ?? 0) >= 4000) options.onLost(code);
    after(backOff(failures++), connect);
  }

  function ping(): void {
    line?.send(PING);
    after(SILENCE_LIMIT, () => lose());
  }

  function receive({ data }: { data: unknown }): void {
    const frame = JSON.parse(String(data)) as Frame;
    if (frame.type !== 'pong') return options.onFrame(frame);
    isLive = true;
    failures = 0;
    after(PING_EVERY, ping);
    options.onPong((frame as SocketPong).data.serverTime);
  }

  function connect(): void {
    if (options.signal.aborted) return;
    line = new parts.WebSocket(parts.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    line.onopen = () => {
      line?.send(JSON.stringify(options.hello()));
      ping();
    };
    line.onmessage = receive;
    line.onclose = ({ code }) => lose(code);
    // A close follows every error.
    line.onerror = () => undefined;
    after(SILENCE_LIMIT, () => lose());
  }

  options.signal.addEventListener('abort', hangUp);
  return {
    isLive: () => isLive,
    check() {
      if (isLive) return ping();
      hangUp();
      connect();
    },
  };
}
