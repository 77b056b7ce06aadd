import { randomUUID } from 'node:crypto';
import {
  isAhead,
  POINT_FRAME,
  trackingEnd,
  trackingKind,
  trackingText,
  type CheckedInput,
  type Job,
  type Member,
  type RouteOutput,
  type TrackingSession,
} from '@sbm/contract';
import { z } from 'zod';
import { current, Refusal } from '../core/refusal.ts';
import { entityTable, idsOf, isOneOf, type Where } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { refuseUnlessTextable } from '../inbox/outgoing.ts';
import { conversations } from '../inbox/tables.ts';
import { createLink, endLinks } from '../pages/links.ts';
import type { SavedJobChange } from '../schedule/rows.ts';
import { Task } from '../tasks/task.ts';
import { isAbout, withdrawTexts } from '../texting/waiting-texts.ts';
import {
  lockJobAhead,
  ON_MY_WAY_TOPIC,
  setEnRoute,
  textOnMyWay,
  TRACKING_TOPIC,
  whoSetOff,
} from './on-my-way.ts';

interface LastPoint {
  lastLat: number | null;
  lastLng: number | null;
  lastAt: string | null;
}

export type LiveSession = TrackingSession & LastPoint;

declare module '../database/tables.ts' {
  interface Tables {
    trackingSessions: EntityColumns<TrackingSession, 'token' | 'active'> & LastPoint;
  }
}

export const trackingSessions = entityTable('trackingSessions', trackingKind);

export const TRACKING_PAGE = 'track';

const endInTime = new Task('end-tracking', z.object({ sessionId: z.guid() }));

/** The last point is erased with the end. */
export async function endSessions(tx: Tx, where: Where<'trackingSessions'>): Promise<void> {
  const ended = await trackingSessions.updateWhere(
    tx,
    (eb) => eb('active', '=', true).and(where(eb)),
    {
      active: false,
      lastLat: null,
      lastLng: null,
      lastAt: null,
    },
  );
  const jobIds = ended.map(({ jobId }) => jobId);
  if (jobIds.length > 0)
    await withdrawTexts(tx, isAbout(jobIds, TRACKING_TOPIC), 'Tracking ended.');
}

export async function startTracking(
  tx: Tx,
  actor: Actor,
  { jobId, id = randomUUID(), onMyWay }: CheckedInput<'startTracking'>,
): Promise<TrackingSession> {
  const job = await lockJobAhead(tx, jobId);
  if (onMyWay) await setEnRoute(tx, actor, job);
  const running = await trackingSessions
    .select(tx)
    .where((eb) => eb.and({ jobId, memberId: actor.id, active: true }))
    .where('expiresAt', '>', tx.now)
    .executeTakeFirst();
  if (running) return running;

  refuseUnlessTextable(await conversations.lock(tx, job.conversationId));
  await endSessions(tx, (eb) => eb('memberId', '=', actor.id).or('jobId', '=', jobId));
  const session = await trackingSessions.insert(tx, {
    id,
    jobId,
    memberId: actor.id,
    url: await createLink(tx, { page: TRACKING_PAGE, subjectId: id, contactId: job.contactId }),
    expiresAt: trackingEnd(tx.now),
  });
  endInTime.enqueue(tx, { sessionId: id }, session.expiresAt);
  await textOnMyWay(tx, actor, job, {
    template: trackingText,
    topic: TRACKING_TOPIC,
    link: session.url,
  });
  return session;
}

export function findLiveSession(tx: Tx, id: string): Promise<LiveSession | undefined> {
  return trackingSessions
    .select(tx)
    .select(['lastLat', 'lastLng', 'lastAt'])
    .where((eb) => eb.and({ id, active: true }))
    .where('expiresAt', '>', tx.now)
    .executeTakeFirst();
}

export async function reportPoint(
  tx: Tx,
  actor: Actor,
  { sessionId, lat, lng, at: reportedAt = tx.now }: CheckedInput<'reportPoint'>,
): Promise<RouteOutput<'reportPoint'>> {
  const stored = await trackingSessions.lock(tx, sessionId);
  if (stored.memberId !== actor.id) {
    throw new Refusal(403, 'not_yours', 'Only the member who is sharing can report a location.');
  }
  const session = await findLiveSession(tx, sessionId);
  if (!session)
    throw new Refusal(409, 'tracking_ended', 'Tracking ended', current(trackingKind, stored));

  const at = reportedAt < tx.now ? reportedAt : tx.now;
  if (session.lastAt && at < session.lastAt) return session;
  const point = { lastLat: lat, lastLng: lng, lastAt: at };
  await tx.db.updateTable('trackingSessions').set(point).where('id', '=', sessionId).execute();
  tx.broadcast(POINT_FRAME, { sessionId, jobId: session.jobId, lat, lng, at });
  return { ...session, ...point };
}

export async function endTripsTo(tx: Tx, over: Job[]): Promise<void> {
  if (over.length === 0) return;
  await endSessions(tx, isOneOf('jobId', idsOf(over)));
  await withdrawTexts(tx, isAbout(idsOf(over), ON_MY_WAY_TOPIC), 'Nobody is on the way any more.');
}

/**
 * A trip ends when its member sets off for another job, or starts one: no customer may watch that.
 * A write that waited offline leaves alone a trip that began after it was made.
 */
async function endEarlierTrips(tx: Tx, change: SavedJobChange): Promise<void> {
  const { before, job, doneAt, memberId } = change;
  const trip = await trackingSessions
    .select(tx)
    .where((eb) => eb.and({ jobId: job.id, active: true }))
    .executeTakeFirst();
  const withoutMapId = before?.status === 'en_route' ? await whoSetOff(tx, job) : undefined;
  const travellerId = change.travellerId ?? trip?.memberId ?? withoutMapId ?? job.assigneeId;
  await endSessions(tx, (eb) =>
    eb.and([
      eb('memberId', '=', travellerId).or('memberId', '=', memberId ?? null),
      eb('jobId', '<>', job.id),
      eb('expiresAt', '<=', trackingEnd(doneAt)),
    ]),
  );
}

export async function endFinishedTrips(tx: Tx, changes: SavedJobChange[]): Promise<void> {
  for (const change of changes) {
    const { before, job } = change;
    if (!before) continue;
    const newStatus = job.status === before.status ? undefined : job.status;
    if (newStatus === 'en_route' || newStatus === 'in_progress') await endEarlierTrips(tx, change);
    const isOver = !isAhead(job) || newStatus === 'scheduled';
    if (isOver || job.assigneeId !== before.assigneeId) await endTripsTo(tx, [job]);
  }
}

export function stopSharingOf(tx: Tx, member: Pick<Member, 'id'>): Promise<void> {
  return endSessions(tx, isOneOf('memberId', [member.id]));
}

export async function endTripsShownTo(tx: Tx, contactId: string): Promise<void> {
  await endSessions(tx, isOneOf('id', await endLinks(tx, TRACKING_PAGE, [contactId])));
}

export const endExpiredSession = endInTime.runs((tx, { sessionId }) =>
  endSessions(tx, isOneOf('id', [sessionId])),
);
