// Sends this device's location. It needs no screen and no socket: behind a navigation app, the
// server's refusal of a point is what stops the GPS.
import { REPORT_EVERY, type TrackingSession } from '@sbm/contract';
import { isInFront, storage } from '@/device';
import { gps } from '@/device/gps';
import type { Fix } from '@/device/gps-types';
import { failureOf } from '@/sync/api';
import { senderFor } from '@/sync/background';
import { parseJson } from '@/sync/folder';
import { createTurns } from '@/sync/pacing';

export interface Trip extends Pick<TrackingSession, 'id' | 'memberId' | 'expiresAt'> {
  /** The server's clock less the device's. */
  clockOffset: number;
}

const TRIP_KEY = 'trip';
const TRIP_IS_OVER = [401, 403, 404, 409];
const METRES_PER_DEGREE = 111_195;

const inTurn = createTurns();
const listeners = new Set<() => void>();
let lastSent: (Fix & { tripId: string }) | undefined;
let isSending = false;

async function storedTrip(): Promise<Trip | undefined> {
  return parseJson(await storage.get(TRIP_KEY));
}

function change(work: () => Promise<void>): Promise<void> {
  return inTurn(work).finally(() => listeners.forEach((listener) => listener()));
}

/** The trip that this device reports on, once any start or stop is through. */
export function readTrip(): Promise<Trip | undefined> {
  return inTurn(storedTrip);
}

export function onTripChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The GPS starts first: by the time the server answers, the member may be in a navigation app. */
export function startReporting(begin: () => Promise<Trip>): Promise<void> {
  return change(async () => {
    await gps.start().catch((cause: unknown) => {
      throw new Error('Your location could not be turned on. Keep the app open and try again.', {
        cause,
      });
    });
    try {
      await storage.set([[TRIP_KEY, JSON.stringify(await begin())]]);
    } finally {
      if (!(await storedTrip())) await gps.stop();
    }
  });
}

/** Takes a trip up again after the app was closed, if it was this device's. */
export function resumeReporting(tripId: string): Promise<void> {
  return change(async () => {
    if ((await storedTrip())?.id !== tripId) return;
    // Android refuses any start from the background, which says nothing of a GPS that runs already.
    await gps.start().catch(() => (isInFront() ? storage.remove([TRIP_KEY]) : undefined));
  });
}

/** Does nothing if another trip has begun since. */
export function stopReporting(tripId: string | undefined): Promise<void> {
  return change(async () => {
    if ((await storedTrip())?.id !== tripId) return;
    await storage.remove([TRIP_KEY]);
    await gps.stop();
  });
}

function metresBetween(a: Fix, b: Fix): number {
  const east = (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(a.lat - b.lat, east) * METRES_PER_DEGREE;
}

function isDue(trip: Trip, fix: Fix): boolean {
  // A phone first hands over its last known place, which may be another customer's home.
  if (isSending || Date.now() - fix.at > REPORT_EVERY.milliseconds) return false;
  return (
    lastSent?.tripId !== trip.id ||
    Math.abs(fix.at - lastSent.at) >= REPORT_EVERY.milliseconds ||
    metresBetween(fix, lastSent) >= REPORT_EVERY.metres
  );
}

async function report(fix: Fix): Promise<void> {
  const trip = await readTrip();
  const send = trip && (await senderFor(trip.memberId));
  if (!send || Date.now() + trip.clockOffset >= Date.parse(trip.expiresAt)) {
    return stopReporting(trip?.id);
  }
  if (!isDue(trip, fix)) return;
  isSending = true;
  try {
    const at = new Date(fix.at + trip.clockOffset).toISOString();
    await send('reportPoint', { ...fix, at, sessionId: trip.id });
    lastSent = { ...fix, tripId: trip.id };
  } catch (error) {
    // A point that found no signal is not kept, since the next is worth more.
    if (TRIP_IS_OVER.includes(failureOf(error).status ?? 0)) await stopReporting(trip.id);
  } finally {
    isSending = false;
  }
}

gps.deliverTo(report);
