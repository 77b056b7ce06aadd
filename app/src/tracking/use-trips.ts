import {
  isAhead,
  MINUTE,
  POINT_FRAME,
  trackingEnd,
  type Job,
  type Member,
  type TrackingPoint,
  type TrackingSession,
} from '@sbm/contract';
import { useEffect, useState } from 'react';
import {
  useEntity,
  useList,
  useMe,
  useOutbox,
  useQuery,
  useSync,
  useTimeView,
  type Write,
} from '@/sync';

const STALE_MINUTES = 2;

export function useActiveSessions(): TrackingSession[] {
  const { now } = useTimeView();
  const { items } = useList('listTrackingSessions', {});
  return items.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
}

function leadsElsewhere(
  { route, input, doneAt, refusal }: Write,
  session: TrackingSession,
): boolean {
  if (refusal || trackingEnd(doneAt) < session.expiresAt) return false;
  const setsOff =
    route === 'setOffWithoutMap' ||
    (route === 'updateJob' && (input.status === 'en_route' || input.status === 'in_progress'));
  return setsOff && input.jobId !== session.jobId;
}

/** It counts as over as soon as what will end it is in the outbox. */
export function useMyTrip(): { session: TrackingSession; job: Job | undefined } | undefined {
  const me = useMe();
  const writes = useOutbox();
  const session = useActiveSessions().findLast(({ memberId }) => memberId === me.id);
  const job = useEntity('getJob', session ? { jobId: session.jobId } : null).entity;
  if (!session || (job && !isAhead(job))) return undefined;
  return writes.some((write) => leadsElsewhere(write, session)) ? undefined : { session, job };
}

export interface Freshness {
  words: string;
  isStale: boolean;
}

/** How old a session's last point is. */
export function useFreshness(sessionId: string | undefined): Freshness {
  const { onEvent } = useSync();
  const { now } = useTimeView();
  const loaded = useQuery('listLastPoints', sessionId ? {} : null).data?.items;
  const [heard, setHeard] = useState<TrackingPoint>();
  useEffect(
    () =>
      onEvent(({ type, data }) => {
        const point = data as TrackingPoint;
        if (type === POINT_FRAME && point.sessionId === sessionId) setHeard(point);
      }),
    [onEvent, sessionId],
  );

  if (!sessionId) return { words: 'Location not shared', isStale: false };
  const times = [heard, ...(loaded ?? [])].flatMap((point) =>
    point?.sessionId === sessionId ? Date.parse(point.at) : [],
  );
  if (times.length === 0) return { words: 'Waiting for a location', isStale: false };
  const minutes = Math.round((now - Math.max(...times)) / MINUTE);
  return {
    words: `Location updated ${minutes < 1 ? 'just now' : `${minutes} min ago`}`,
    isStale: minutes >= STALE_MINUTES,
  };
}

interface TripView {
  session: TrackingSession | undefined;
  traveller: Member | undefined;
  freshness: Freshness;
}

export function useTripTo(job: Job): TripView {
  const session = useActiveSessions().find(({ jobId }) => jobId === job.id);
  const memberId = session?.memberId ?? job.assigneeId;
  const traveller = useList('listMembers', {}).items.find(({ id }) => id === memberId);
  return { session, traveller, freshness: useFreshness(session?.id) };
}
