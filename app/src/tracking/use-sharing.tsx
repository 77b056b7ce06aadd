import {
  formatAppointment,
  HOUR,
  TRACKING_HOURS,
  travellerName,
  type Job,
  type TrackingSession,
} from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { gps } from '@/device/gps';
import type { Obstacle } from '@/device/gps-types';
import { dateOf } from '@/schedule/days';
import { customerOf } from '@/schedule/names';
import { useList, useMe, useSync, useTimeView } from '@/sync';
import { useAction, useAttempt, useConfirm } from '@/ui';
import { PermissionSheet } from './permission-sheet';
import { startReporting } from './reporter';

interface Sharing {
  /** Runs the work once the location can be had, and otherwise explains why it cannot. */
  withLocation: (work: () => Promise<unknown>) => Promise<unknown>;
  /** Asks first about a colleague's job, or another day's, since the customer is texted at once. */
  isMeGoing: (job: Job) => Promise<boolean>;
  reportOn: (open: () => Promise<TrackingSession>) => Promise<void>;
  share: (job: Job) => Promise<void>;
  isBusy: boolean;
  sheet: ReactNode;
}

export function useSharing(goWithoutMap?: () => Promise<unknown>): Sharing {
  const sync = useSync();
  const me = useMe();
  const { now, timeZone } = useTimeView();
  const members = useList('listMembers', {}).items;
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { run, running } = useAction<'share'>();
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  async function ifAllowed(work: () => Promise<unknown>): Promise<void> {
    const found = await gps.findObstacle();
    setObstacle(found);
    if (!found) await work();
  }

  function doubtAbout({ assigneeId, start }: Job): string | undefined {
    if (assigneeId && assigneeId !== me.id) {
      const assignee = members.find(({ id }) => id === assigneeId);
      return `This job is assigned to ${assignee?.name ?? 'a colleague'}`;
    }
    const isNear = Date.parse(start) < now + TRACKING_HOURS * HOUR;
    const isAnotherDay = !isNear && dateOf(start, timeZone) > dateOf(now, timeZone);
    return isAnotherDay ? `This job is on ${formatAppointment(start, timeZone)}` : undefined;
  }

  async function isMeGoing(job: Job): Promise<boolean> {
    const title = doubtAbout(job);
    if (!title) return true;
    return confirm({
      title,
      message: `${customerOf(job)} would get a text that ${travellerName(me)} is on the way. Are you going there now?`,
      confirmLabel: 'I’m going',
    });
  }

  function reportOn(open: () => Promise<TrackingSession>): Promise<void> {
    return startReporting(async () => {
      const { id, memberId, expiresAt } = await open();
      return { id, memberId, expiresAt, clockOffset: sync.now() - Date.now() };
    });
  }

  return {
    withLocation: (work) => run('share', () => attempt(ifAllowed(work))),
    isMeGoing,
    reportOn,
    async share(job) {
      if (await isMeGoing(job)) await reportOn(() => sync.call('startTracking', { jobId: job.id }));
    },
    isBusy: !!running,
    sheet: obstacle && (
      <PermissionSheet
        obstacle={obstacle}
        onWithoutMap={goWithoutMap && (() => run('share', () => attempt(goWithoutMap())))}
        onClose={() => setObstacle(null)}
      />
    ),
  };
}
