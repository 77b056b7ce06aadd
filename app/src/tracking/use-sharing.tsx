import { travellerName, type Job, type TrackingSession } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { gps } from '@/device/gps';
import type { Obstacle } from '@/device/gps-types';
import { customerOf } from '@/schedule/names';
import { useList, useMe, useSync } from '@/sync';
import { useAction, useAttempt, useConfirm } from '@/ui';
import { PermissionSheet } from './permission-sheet';
import { startReporting } from './reporter';

interface Sharing {
  /** Runs the work once the location can be had, and otherwise explains why it cannot. */
  withLocation: (work: () => Promise<unknown>) => Promise<unknown>;
  /** Asks first about a colleague's job, since the text and the map would be this member's. */
  isMeGoing: (job: Job) => Promise<boolean>;
  reportOn: (open: () => Promise<TrackingSession>) => Promise<void>;
  share: (job: Job) => Promise<void>;
  isBusy: boolean;
  sheet: ReactNode;
}

export function useSharing(goWithoutMap?: () => Promise<unknown>): Sharing {
  const sync = useSync();
  const me = useMe();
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

  async function isMeGoing(job: Job): Promise<boolean> {
    if (!job.assigneeId || job.assigneeId === me.id) return true;
    const assignee = members.find(({ id }) => id === job.assigneeId);
    return confirm({
      title: `This job is assigned to ${assignee?.name ?? 'a colleague'}`,
      message: `${customerOf(job)} would get a text that ${travellerName(me)} is on the way. Are you the one going?`,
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
