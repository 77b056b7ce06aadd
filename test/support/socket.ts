import { once } from 'node:events';
import { SOCKET_PATH, type LogEvent } from '@sbm/contract';
import { WebSocket } from 'ws';
import type { Client } from './client.ts';

export interface Listener {
  socket: WebSocket;
  events: LogEvent[];
  /** Resolves with the close code. */
  closed: Promise<number>;
}

export async function openSocket(url: string): Promise<Listener> {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const events: LogEvent[] = [];
  socket.on('message', (data: Buffer) => {
    const frame = JSON.parse(data.toString()) as LogEvent;
    if ('seq' in frame) events.push(frame);
  });
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return { socket, events, closed };
}

/** Resolves once the server follows the log for this socket, or has closed it. */
export async function listen(client: Client, after?: number): Promise<Listener> {
  const listener = await openSocket(client.url);
  const { socket, closed } = listener;
  const answered = new Promise<void>((resolve) => {
    socket.on(
      'message',
      (data: Buffer) => data.toString().startsWith('{"type":"pong"') && resolve(),
    );
  });
  socket.send(JSON.stringify({ token: client.token, after }));
  socket.send(JSON.stringify({ type: 'ping' }));
  await Promise.race([answered, closed]);
  return listener;
}
