import { SECOND, socketCloseCodes } from '@sbm/contract';
import type { WebSocket } from 'ws';
import type { Logger } from '../core/logger.ts';
import { startLoop } from '../core/loop.ts';
import type { Wakeups } from '../database/wakeups.ts';

const ROUND = 30 * SECOND;

/** Closes the sockets whose session has ended, or whose peer has vanished. */
export interface SocketWatch {
  add(socket: WebSocket, sessionId: string, businessId: string): Promise<void>;
  stop(): Promise<void>;
}

interface Watched {
  socket: WebSocket;
  sessionId: string;
  businessId: string;
  hasAnswered: boolean;
}

export function startSocketWatch(
  liveSessions: (ids: string[]) => Promise<string[]>,
  wakeups: Wakeups,
  logger: Logger,
): SocketWatch {
  const everyone = new Set<Watched>();
  const report = (err: unknown): void =>
    logger.warn({ err }, 'Could not check the sessions of sockets');

  async function closeSignedOut(some: Watched[]): Promise<void> {
    if (some.length === 0) return;
    const live = new Set(await liveSessions(some.map(({ sessionId }) => sessionId)));
    for (const { socket, sessionId } of some) {
      if (!live.has(sessionId)) socket.close(socketCloseCodes.signedOut, 'Sign in to continue.');
    }
  }

  const rounds = startLoop(async () => {
    await closeSignedOut([...everyone]).catch(report);
    for (const watched of everyone) {
      if (watched.hasAnswered) watched.socket.ping();
      else watched.socket.terminate();
      watched.hasAnswered = false;
    }
    return ROUND;
  }, report);

  wakeups.on('sessions', (businessId) => {
    closeSignedOut([...everyone].filter((watched) => watched.businessId === businessId)).catch(
      report,
    );
  });

  return {
    async add(socket, sessionId, businessId) {
      const watched = { socket, sessionId, businessId, hasAnswered: true };
      everyone.add(watched);
      socket.on('pong', () => (watched.hasAnswered = true));
      socket.once('close', () => everyone.delete(watched));
      // The session may have ended while the socket was being let in.
      await closeSignedOut([watched]);
    },
    stop: () => rounds.stop(),
  };
}
