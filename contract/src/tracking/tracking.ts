import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { defineList, pageOf } from '../core/list.ts';
import { patch, seen } from '../core/offline.ts';
import { answersWith, answersWithMore, defineRoute, nothing } from '../core/route.ts';
import { addTime, HOUR, SECOND } from '../core/time.ts';
import { jobKind } from '../schedule/job.ts';
import { firstName } from '../templates/first-name.ts';
import { linkPlaceholder } from '../templates/placeholders.ts';
import { defineTemplate } from '../templates/template.ts';

export const TRACKING_HOURS = 3;
/** An “On my way” text that cannot leave within this long is dropped. */
export const ON_MY_WAY_MINUTES = 15;
/** A phone reports after this long, or this far, whichever comes first. */
export const REPORT_EVERY = { milliseconds: 30 * SECOND, metres: 100 };

/** When a session that starts at this time ends, at the latest. */
export function trackingEnd(start: string): string {
  return addTime(start, TRACKING_HOURS * HOUR);
}

/** Its position is never logged: each new point is a passing socket frame. */
export const trackingKind = defineKind(
  'tracking',
  {
    jobId: z.guid(),
    memberId: z.guid(),
    url: z.string(),
    token: z.string().describe('The last part of `url`.'),
    active: z.boolean(),
    expiresAt: z.iso.datetime(),
  },
  { noun: 'tracking session', parent: { kind: jobKind, field: 'jobId' } },
);

export type TrackingSession = EntityOf<typeof trackingKind>;

export const POINT_FRAME = 'tracking.point';

const BAD_PLACE = 'These coordinates are not a place on Earth.';
const point = z.object({
  sessionId: field.id,
  lat: z.number(BAD_PLACE).min(-90, BAD_PLACE).max(90, BAD_PLACE),
  lng: z.number(BAD_PLACE).min(-180, BAD_PLACE).max(180, BAD_PLACE),
  at: field.instant,
});

export type TrackingPoint = z.output<typeof point>;

/** What a member is called in “… is on the way”. */
export function travellerName(member: { name: string } | undefined): string {
  return firstName(member?.name ?? '', 'Someone');
}

const memberName = { name: 'member_name', label: 'Your first name', example: 'Luis' };

export const trackingText = defineTemplate({
  name: 'trackingText',
  title: 'On my way, with a map',
  when: 'Goes when you share your location.',
  initial:
    'Hi {first_name}, {member_name} from {business_name} is on the way. Follow along here: {link}',
  placeholders: [memberName, linkPlaceholder],
  needs: ['link'],
});

export const onMyWayText = defineTemplate({
  name: 'onMyWayText',
  title: 'On my way, without a map',
  when: 'Goes when you set off without sharing your location.',
  initial: 'Hi {first_name}, {member_name} from {business_name} is on the way.',
  placeholders: [memberName],
});

const withLastPoint = answersWithMore(trackingKind, {
  lastLat: z.number().nullish(),
  lastLng: z.number().nullish(),
  lastAt: z.iso.datetime().nullish(),
});

export const trackingRoutes = {
  listTrackingSessions: defineList({
    summary: 'List the sessions that are active',
    path: '/api/tracking',
    kind: trackingKind,
    filter: {},
    order: { field: 'expiresAt', direction: 'asc' },
    matches: ({ active }) => active,
  }),
  listLastPoints: defineRoute({
    summary: 'Read when each active session last reported. Later points come as socket frames',
    method: 'GET',
    path: '/api/tracking-points',
    access: 'member',
    input: nothing,
    output: pageOf(z.object({ sessionId: z.guid(), at: z.iso.datetime() })),
    outdatedBy: [trackingKind],
  }),
  startTracking: defineRoute({
    summary: 'Share your location, and text the link. Your session for any other job ends',
    method: 'POST',
    path: '/api/jobs/:jobId/tracking',
    access: 'member',
    input: z.object({
      jobId: field.id,
      id: field.id.optional(),
      onMyWay: z.boolean().default(false).describe('Also sets the job to en route.'),
    }),
    ...answersWith(trackingKind),
  }),
  reportPoint: defineRoute({
    summary: 'Report where you are. Once the session has ended this is refused',
    method: 'POST',
    path: '/api/tracking/:sessionId/points',
    access: 'member',
    keyless: true,
    // 0, 0 is what a receiver with no fix reports.
    input: point.partial({ at: true }).refine(({ lat, lng }) => lat !== 0 || lng !== 0, BAD_PLACE),
    ...withLastPoint,
  }),
  stopTracking: defineRoute({
    summary: 'Stop sharing',
    method: 'POST',
    path: '/api/tracking/:sessionId/stop',
    access: 'member',
    input: z.object({ sessionId: field.id }),
    ...answersWith(trackingKind),
    apply: ({ sessionId }) => [patch(trackingKind, sessionId, () => ({ active: false }))],
  }),
  setOffWithoutMap: defineRoute({
    summary: 'Set a job to en route, and text the customer if that can leave within 15 minutes',
    method: 'POST',
    path: '/api/jobs/:jobId/on-my-way',
    access: 'member',
    input: z.object({ jobId: field.id, seen: seen(jobKind) }),
    ...answersWith(jobKind),
    apply: ({ jobId }) => [
      patch(jobKind, jobId, ({ status }) =>
        status === 'scheduled' ? { status: 'en_route' as const } : {},
      ),
    ],
  }),
};
