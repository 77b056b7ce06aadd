import { SECOND, type LogEvent } from '@sbm/contract';
import type { Logger } from '../core/logger.ts';
import { startLoop, type Loop } from '../core/loop.ts';
import type { Db } from '../database/tables.ts';
import type { Transact } from '../database/tx.ts';
import type { Wakeups } from '../database/wakeups.ts';
import { readLog } from './log.ts';

const PAGE = 200;
const SLOW_POLL = 5 * SECOND;

export interface Follower {
  /** The last event that it was given. */
  after: number;
  /** A passing frame comes without an event. */
  deliver(json: string, event?: LogEvent): void;
}

export interface Feeds {
  /** Answers with the function that ends it. */
  follow(businessId: string, follower: Follower): () => void;
  stop(): Promise<void>;
}

interface Feed {
  followers: Set<Follower>;
  loop: Loop;
}

interface FeedParts {
  transact: Transact;
  ownerDb: Db;
  wakeups: Wakeups;
  logger: Logger;
}

/** Follows the log of each business that has a socket on this process, with one read for all of them. */
export function startFeeds({ transact, ownerDb, wakeups, logger }: FeedParts): Feeds {
  const feeds = new Map<string, Feed>();
  const report = (err: unknown): void => logger.warn({ err }, 'Could not read the event log');

  async function catchUp(businessId: string, followers: Set<Follower>): Promise<0 | null> {
    let hasMore = false;
    for (const after of new Set([...followers].map((follower) => follower.after))) {
      const events = await transact({ businessId }, (tx) => readLog(tx, after, PAGE));
      const waiting = [...followers].filter((follower) => follower.after === after);
      for (const event of events) {
        const json = JSON.stringify(event);
        for (const follower of waiting) {
          follower.after = event.seq;
          follower.deliver(json, event);
        }
      }
      hasMore ||= events.length === PAGE;
    }
    return hasMore ? 0 : null;
  }

  async function wakeThoseBehind(): Promise<number> {
    if (feeds.size === 0) return SLOW_POLL;
    const counters = await ownerDb
      .selectFrom('eventCounters')
      .select(['businessId', 'seq'])
      .where((eb) => eb('businessId', '=', eb.fn.any(eb.val([...feeds.keys()]))))
      .execute();
    for (const { businessId, seq } of counters) {
      const feed = feeds.get(businessId);
      if (feed && [...feed.followers].some(({ after }) => after < seq)) feed.loop.wake();
    }
    return SLOW_POLL;
  }

  wakeups.on('events', (businessId) => feeds.get(businessId)?.loop.wake());
  wakeups.on('frames', (businessId, json) => {
    for (const follower of feeds.get(businessId)?.followers ?? []) follower.deliver(json);
  });
  const poll = startLoop(wakeThoseBehind, report);

  return {
    follow(businessId, follower) {
      const followers = feeds.get(businessId)?.followers ?? new Set();
      const loop =
        feeds.get(businessId)?.loop ?? startLoop(() => catchUp(businessId, followers), report);
      feeds.set(businessId, { followers: followers.add(follower), loop });
      loop.wake();
      return () => {
        followers.delete(follower);
        if (followers.size > 0) return;
        feeds.delete(businessId);
        void loop.stop();
      };
    },
    async stop() {
      await Promise.all(
        [poll, ...[...feeds.values()].map(({ loop }) => loop)].map((loop) => loop.stop()),
      );
    },
  };
}
