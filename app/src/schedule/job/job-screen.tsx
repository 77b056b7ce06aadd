import { isAhead, nextStatus, SECOND, type Job, type JobStatus } from '@sbm/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  useDebounced,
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
  /** Stand under the notes, or beside them at a desk. */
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

/** Each step's button takes the place of the last, so it waits this long for a second tap to pass. */
const DOUBLE_TAP = 0.6 * SECOND;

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
  const hasJustMovedOn = useDebounced(job.status, DOUBLE_TAP) !== job.status;
  const overlaps = useOverlaps(isAhead(job) ? [job] : []);

  async function change(changes: JobChanges): Promise<void> {
    close();
    const isSaved = await attempt(enqueue('updateJob', toChange(job, changes)));
    if (!isSaved || changes.status !== 'completed') return;
    setTimeout(() => slots.onCompleted?.({ ...job, status: 'completed' }), DOUBLE_TAP);
  }

  function afterDecision(decided: Job): void {
    if (sheet !== 'Delete') return;
    toast('Job deleted');
    leave();
    slots.onDeleted?.(decided);
  }

  function stepTo(status: JobStatus): ReactNode {
    if (status === 'en_route' && slots.onMyWay) return slots.onMyWay(job);
    return <StatusButton status={status} onPress={() => change({ status })} />;
  }

  const step = next ? stepTo(next) : slots.lastStep?.(job);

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
        aside={
          <>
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
          </>
        }
        footer={step && <View style={hasJustMovedOn && styles.untouchable}>{step}</View>}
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

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
