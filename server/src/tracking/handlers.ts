import { jobKind, onMyWayText, trackingRoutes } from '@sbm/contract';
import type { NotNull } from 'kysely';
import { refuseIfStale } from '../core/stale.ts';
import { isOneOf } from '../database/entity-table.ts';
import { readPage } from '../database/paging.ts';
import type { Handlers } from '../http/handler.ts';
import { lockJobAhead, ON_MY_WAY_TOPIC, setEnRoute, textOnMyWay } from './on-my-way.ts';
import { endSessions, reportPoint, startTracking, trackingSessions } from './sessions.ts';

export const trackingHandlers: Handlers<typeof trackingRoutes> = {
  listTrackingSessions: (tx, _actor, page) =>
    readPage(
      trackingSessions.select(tx).where('active', '=', true),
      trackingRoutes.listTrackingSessions,
      page,
    ),
  listLastPoints: async (tx) => ({
    items: await tx.db
      .selectFrom('trackingSessions')
      .select(['id as sessionId', 'lastAt as at'])
      .where('active', '=', true)
      .where('lastAt', 'is not', null)
      .$narrowType<{ at: NotNull }>()
      .execute(),
    nextCursor: null,
  }),
  startTracking,
  reportPoint,
  async stopTracking(tx, _actor, { sessionId }) {
    await endSessions(tx, isOneOf('id', [sessionId]));
    return trackingSessions.get(tx, sessionId);
  },
  async setOffWithoutMap(tx, actor, { jobId, seen }) {
    const before = await lockJobAhead(tx, jobId);
    // A phone falls back on this when it hears no answer to a start, which may have texted already.
    if (before.status === 'en_route') return before;
    refuseIfStale(jobKind, before, { seen, changes: { status: 'en_route' } });
    const job = await setEnRoute(tx, actor, before);
    await textOnMyWay(tx, actor, job, { template: onMyWayText, topic: ON_MY_WAY_TOPIC });
    return job;
  },
};
