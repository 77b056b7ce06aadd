import type { Writable } from 'node:stream';
import {
  memberKind,
  SECOND,
  SOCKET_PATH,
  socketCloseCodes,
  socketHello,
  socketPing,
  type Entity,
  type SocketPong,
} from '@sbm/contract';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Clock } from '../core/clock.ts';
import type { Transact } from '../database/tx.ts';
import type { Authenticate } from '../http/handler.ts';
import type { Feeds, Follower } from './feeds.ts';
import { latestSeq, reloadAt } from './log.ts';
import type { SocketWatch } from './socket-watch.ts';

const HELLO_WITHIN = 10 * SECOND;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
/** Past this many events, loading afresh is quicker than catching up. */
const MAX_BEHIND = 3000;
const SERVER_ERROR = 1011;

interface SocketParts {
  authenticate: Authenticate;
  transact: Transact;
  feeds: Feeds;
  watch: SocketWatch;
  clock: Clock;
}

function readFrame<Frame>(
  socket: WebSocket,
  data: Buffer,
  shape: z.ZodType<Frame>,
): Frame | undefined {
  try {
    return shape.parse(JSON.parse(data.toString()));
  } catch {
    socket.close(socketCloseCodes.badFrame, 'This frame could not be read.');
    return undefined;
  }
}

function followerFor(socket: WebSocket, wire: Writable, memberId: string, after: number): Follower {
  return {
    after,
    deliver(json, event) {
      if (socket.readyState !== socket.OPEN) return;
      if (event?.type === memberKind.events.deleted && (event.data as Entity).id === memberId) {
        socket.close(socketCloseCodes.signedOut, 'You are no longer a member.');
      } else if (socket.bufferedAmount > MAX_UNREAD_BYTES) {
        socket.terminate();
      } else {
        // The events of one read leave in one packet.
        wire.cork();
        socket.send(json);
        process.nextTick(() => wire.uncork());
      }
    },
  };
}

async function greet(
  parts: SocketParts,
  socket: WebSocket,
  wire: Writable,
  data: Buffer,
): Promise<void> {
  const hello = readFrame(socket, data, socketHello);
  if (!hello) return;
  const session = await parts.authenticate(hello.token);
  if (!session) return socket.close(socketCloseCodes.signedOut, 'Sign in to continue.');
  if (!session.member) return socket.close(socketCloseCodes.noBusiness, 'Join a business first.');

  const { businessId } = session.member;
  const latest = await parts.transact({ businessId }, latestSeq);
  if (socket.readyState !== socket.OPEN) return;

  let after = hello.after ?? latest;
  if (latest - after > MAX_BEHIND) {
    after = latest;
    socket.send(JSON.stringify(reloadAt(latest)));
  }
  socket.once(
    'close',
    parts.feeds.follow(businessId, followerFor(socket, wire, session.member.id, after)),
  );
  await parts.watch.add(socket, session.id, businessId);
}

function answerPing({ clock }: SocketParts, socket: WebSocket, data: Buffer): void {
  if (!readFrame(socket, data, socketPing)) return;
  const pong: SocketPong = { type: 'pong', data: { serverTime: clock.now().toISOString() } };
  socket.send(JSON.stringify(pong));
}

export function serveSocket(http: FastifyInstance, parts: SocketParts): void {
  http.get(SOCKET_PATH, { websocket: true }, (socket, request) => {
    const silence = setTimeout(
      () => socket.close(socketCloseCodes.badFrame, 'No token came.'),
      HELLO_WITHIN,
    );
    socket.once('close', () => clearTimeout(silence));

    socket.once('message', (hello: Buffer) => {
      clearTimeout(silence);
      const greeted = greet(parts, socket, request.socket, hello).catch((err: unknown) => {
        http.log.error({ err }, 'Could not open a socket');
        socket.close(SERVER_ERROR);
      });
      socket.on(
        'message',
        (data: Buffer) => void greeted.then(() => answerPing(parts, socket, data)),
      );
    });
  });
}
