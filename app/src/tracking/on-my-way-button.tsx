import { ON_MY_WAY_MINUTES, type Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import { StatusButton, toChange } from '@/schedule';
import { SyncError, useConnection, useSync } from '@/sync';
import { useToast } from '@/ui';
import { useSharing } from './use-sharing';

/** One tap sets the status, starts sharing and texts the link, or does as much of that as it can. */
export function OnMyWayButton({ job }: { job: Job }): ReactNode {
  const { call, enqueue } = useSync();
  const isOffline = useConnection() === 'offline';
  const toast = useToast();
  const change = toChange(job, { status: 'en_route' });
  const sharing = useSharing(async () => {
    if (await sharing.isMeGoing(job)) await setOffWithoutMap(isOffline);
  });

  async function setOffWithoutMap(mustWait: boolean): Promise<void> {
    await enqueue('setOffWithoutMap', { jobId: job.id, seen: change.seen });
    if (!mustWait) return;
    toast(
      `No signal. Your text goes without a map if you reconnect within ${ON_MY_WAY_MINUTES} minutes.`,
    );
  }

  async function setOff(): Promise<void> {
    if (!(await sharing.isMeGoing(job))) return;
    if (isOffline) return setOffWithoutMap(true);
    try {
      await sharing.reportOn(() => call('startTracking', { jobId: job.id, onMyWay: true }));
    } catch (error) {
      if (!(error instanceof SyncError)) throw error;
      if (error.code === 'no_answer') return setOffWithoutMap(true);
      if (error.code !== 'not_textable') throw error;
      await enqueue('updateJob', change);
      toast(`No text was sent. ${error.message}`, { failure: true });
    }
  }

  return (
    <>
      <StatusButton
        status="en_route"
        busy={sharing.isBusy}
        onPress={() => sharing.withLocation(setOff)}
      />
      {sharing.sheet}
    </>
  );
}
