import { isAhead, nextStatus, type Job, type JobStatus } from '@sbm/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useSync } from '@/sync';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Notice,
  Row,
  Screen,
  ScrollScreen,
  Section,
  useAttempt,
  useGoBack,
  useToast,
} from '@/ui';
import { toChange, type JobChanges } from '../changes';
import { EditSheet } from '../form/edit-sheet';
import { answerMarks, statusMarks } from '../marks';
import { OverlapNotice, useOverlaps } from '../overlap-notice';
import { useJob } from '../use-jobs';
import { DecisionSheet, type Decision } from './decision-sheet';
import { JobDetails, JobFacts } from './job-facts';
import { JobMenu } from './job-menu';
import { RefusedChanges } from './refused-changes';

/** Where later features plug in. A toast that a reaction shows replaces the screen's own. */
export interface JobSlots {
  /** Stand under the notes. */
  sections?: (job: Job) => ReactNode;
  /** Replaces the large button while the next status is en route. See `StatusButton`. */
  onMyWay?: (job: Job) => ReactNode;
  /** Takes the large button's place once the job is completed or cancelled. */
  lastStep?: (job: Job) => ReactNode;
  /** These two run once the change is in the outbox, which may be before the server has it. */
  onCompleted?: (job: Job) => void;
  onPromote?: (job: Job) => void;
  /** Runs once the server has deleted the job, and its screen has been left. */
  onDeleted?: (job: Job) => void;
}

const stepLabels: Partial<Record<JobStatus, string>> = {
  en_route: 'On my way',
  in_progress: 'Start job',
  completed: 'Complete job',
};

interface StatusButtonProps {
  status: JobStatus;
  onPress: () => unknown;
  busy?: boolean;
}

/** The large button that leads to a status. */
export function StatusButton({ status, ...button }: StatusButtonProps): ReactNode {
  const { label, icon } = statusMarks[status];
  return (
    <Button label={stepLabels[status] ?? label} icon={icon} style={{ minHeight: 60 }} {...button} />
  );
}

function OpenJob({ job, ...slots }: JobSlots & { job: Job }): ReactNode {
  const { enqueue } = useSync();
  const attempt = useAttempt();
  const toast = useToast();
  const leave = useGoBack('/schedule');
  const [sheet, setSheet] = useState<'menu' | 'edit' | Decision>();
  const close = (): void => setSheet(undefined);
  const next = nextStatus(job);
  const overlaps = useOverlaps(isAhead(job) ? [job] : []);

  async function change(changes: JobChanges): Promise<void> {
    close();
    const isSaved = await attempt(enqueue('updateJob', toChange(job, changes)));
    if (isSaved && changes.status === 'completed')
      slots.onCompleted?.({ ...job, status: 'completed' });
  }

  function afterDecision(decided: Job): void {
    if (sheet !== 'Delete') return;
    toast('Job deleted');
    leave();
    slots.onDeleted?.(decided);
  }

  const step =
    next === 'en_route' && slots.onMyWay
      ? slots.onMyWay(job)
      : next && <StatusButton status={next} onPress={() => change({ status: next })} />;

  return (
    <>
      <ScrollScreen
        sunken
        title="Job"
        back="/schedule"
        actions={
          <>
            <Button
              compact
              variant="quiet"
              label="Edit"
              icon={Pencil}
              onPress={() => setSheet('edit')}
            />
            <IconButton label="More actions" icon={Ellipsis} onPress={() => setSheet('menu')} />
          </>
        }
        footer={step ?? slots.lastStep?.(job)}
      >
        <RefusedChanges job={job} />
        {job.answer === 'may_want_to_cancel' && isAhead(job) && (
          <Notice
            tone="warning"
            icon={answerMarks.may_want_to_cancel.icon}
            title="They texted CANCEL"
            message="That stops our texts, but they may have meant this job. Call them to find out."
          >
            <Button
              compact
              variant="quiet"
              label="Keep job"
              onPress={() => change({ answer: null })}
            />
            <Button compact variant="quiet" label="Cancel job" onPress={() => setSheet('Cancel')} />
          </Notice>
        )}
        {job.status === 'cancelled' && (
          <Notice message="This job is off the schedule.">
            <Button compact variant="quiet" label="Restore" onPress={() => setSheet('Restore')} />
          </Notice>
        )}
        <JobFacts job={job} />
        <OverlapNotice overlaps={overlaps} />
        {slots.sections?.(job)}
        <JobDetails job={job} />
        {isAhead(job) && (
          <Section>
            <Row
              danger
              icon={statusMarks.cancelled.icon}
              title="Cancel job"
              onPress={() => setSheet('Cancel')}
            />
          </Section>
        )}
      </ScrollScreen>
      {sheet === 'menu' && (
        <JobMenu
          job={job}
          onChange={(changes) => void change(changes)}
          onDecide={setSheet}
          onClose={close}
        />
      )}
      {sheet === 'edit' && <EditSheet job={job} onClose={close} />}
      {sheet && sheet !== 'menu' && sheet !== 'edit' && (
        <DecisionSheet
          job={job}
          decision={sheet}
          onClose={close}
          onDone={afterDecision}
          onPromote={slots.onPromote}
        />
      )}
    </>
  );
}

export function JobScreen({ id, ...slots }: JobSlots & { id: string }): ReactNode {
  const { entity: job, status, error, retry } = useJob(id);
  const leave = useGoBack('/schedule');
  if (job) return <OpenJob key={id} job={job} {...slots} />;
  return (
    <Screen sunken title="Job" back="/schedule">
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <ErrorState error={error} onRetry={retry} />}
      {status === 'gone' && (
        <EmptyState
          icon={CalendarX}
          title="This job no longer exists"
          message="It was deleted, or its repeat has changed."
        >
          <Button label="Open the Schedule" variant="secondary" onPress={leave} />
        </EmptyState>
      )}
    </Screen>
  );
}
