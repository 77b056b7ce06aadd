import { isPromotable, type Job } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { useSync, useTimeView } from '@/sync';
import { Button, Column, Notice, Sheet, Text, useAction } from '@/ui';
import { toChange } from '../changes';
import { formatPeriod } from '../days';
import { titleOf } from '../names';
import { OverlapNotice, useOverlaps } from '../overlap-notice';
import { ReachField } from '../reach-field';
import { TextOffer, useTextOffer } from '../text-offer';

export type Decision = 'Cancel' | 'Delete' | 'Restore';

interface DecisionSheetProps {
  job: Job;
  decision: Decision;
  onClose: () => void;
  /** Takes the job with its new status. */
  onDone: (job: Job) => void;
  onPromote?: (job: Job) => void;
}

/** Asks before a job is taken off the schedule or put back on, and offers to tell the customer. */
export function DecisionSheet({
  decision,
  onClose,
  onDone,
  onPromote,
  ...props
}: DecisionSheetProps): ReactNode {
  const [job] = useState(props.job);
  const sync = useSync();
  const timeView = useTimeView();
  const { run, running, failure } = useAction<Decision | 'Promote'>();
  const [following, setFollowing] = useState(false);
  const status = decision === 'Restore' ? 'scheduled' : 'cancelled';
  const offer = useTextOffer(job, job.status === 'completed' ? undefined : { ...job, status }, {
    following,
  });
  const overlaps = useOverlaps(decision === 'Restore' ? [{ ...job, status }] : []);
  const freesSlot =
    decision === 'Cancel' && isPromotable({ ...job, status }, new Date(timeView.now).toISOString());

  async function save(): Promise<void> {
    const choices = { following, textCustomer: offer.sends };
    await (decision === 'Delete'
      ? sync.call('deleteJob', { jobId: job.id, ...choices })
      : sync.enqueue('updateJob', { ...toChange(job, { status }), ...choices }));
    onClose();
    onDone({ ...job, status });
  }

  return (
    <Sheet
      title={`${decision} this job?`}
      onClose={onClose}
      footer={
        <>
          {!freesSlot && <Button label="Go back" variant="secondary" onPress={onClose} />}
          <Button
            label={`${decision} ${following ? 'jobs' : 'job'}`}
            variant={decision === 'Restore' ? 'primary' : 'danger'}
            busy={running === decision}
            onPress={() => run(decision, save)}
          />
          {freesSlot && onPromote && (
            <Button
              label="Cancel and promote this slot"
              busy={running === 'Promote'}
              onPress={() => run('Promote', () => save().then(() => onPromote(job)))}
            />
          )}
        </>
      }
    >
      <Column gap="xxs">
        <Text variant="strong">{titleOf(job)}</Text>
        <Text color="muted">{formatPeriod(job, timeView)}</Text>
      </Column>
      {decision === 'Delete' && (
        <Text>It leaves the customer’s history, and can’t be restored.</Text>
      )}
      {!!job.seriesId && decision !== 'Restore' && (
        <ReachField label="This job repeats" following={following} onChange={setFollowing} />
      )}
      <OverlapNotice overlaps={overlaps} />
      <TextOffer offer={offer} />
      {freesSlot && (
        <Text variant="small" color="muted">
          Promoting the slot texts it to customers you choose. The first to say yes is booked.
        </Text>
      )}
      {decision === 'Delete' && !failure && <NeedsConnection to="delete a job" />}
      {!!failure && <Notice tone="danger" message={failure} />}
    </Sheet>
  );
}
