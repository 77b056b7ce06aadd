import { addDays, formatCount, fromWallClock, toWallClock, type Job } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useBusiness } from '@/sync';
import {
  Button,
  DateTimeField,
  Notice,
  Picker,
  Sheet,
  Text,
  useAction,
  useAttempt,
  useToast,
} from '@/ui';
import { minutesBetween, shiftPeriod } from '../days';
import { customerOf } from '../names';
import { OverlapNotice, useOverlaps } from '../overlap-notice';
import { TextOffer, useTextOffer } from '../text-offer';
import { toAssigneeId, useCrew } from '../use-crew';
import { DayChoices } from './day-choices';
import { useMoves } from './use-moves';

const outcomes = { Move: 'moved', Reassign: 'reassigned', Cancel: 'cancelled' };

export type SeveralAction = keyof typeof outcomes;

interface SeveralSheetProps {
  action: SeveralAction;
  /** Earliest first. */
  jobs: [Job, ...Job[]];
  onClose: () => void;
  onDone: () => void;
}

/** A rainy day: one change to all the selected jobs. */
export function SeveralSheet({ action, jobs, onClose, onDone }: SeveralSheetProps): ReactNode {
  const { timeZone } = useBusiness();
  const crew = useCrew();
  const { save, undo } = useMoves();
  const { run, running, failure } = useAction<SeveralAction>();
  const attempt = useAttempt();
  const toast = useToast();
  const firstStart = toWallClock(jobs[0].start, timeZone);
  const [start, setStart] = useState({ ...firstStart, date: addDays(firstStart.date, 1) });
  const [assignee, setAssignee] = useState<string>();
  const counted = formatCount(jobs.length, 'job');
  const isOne = jobs.length === 1;

  /** Nothing until the sheet is filled in. */
  function changed(job: Job): Job | undefined {
    if (action === 'Cancel') return { ...job, status: 'cancelled' };
    if (action === 'Reassign')
      return assignee ? { ...job, assigneeId: toAssigneeId(assignee) } : undefined;
    if (!fromWallClock(start, timeZone)) return undefined;
    return { ...job, ...shiftPeriod(job, minutesBetween(firstStart, start), timeZone) };
  }

  const moves = jobs.flatMap((before) => {
    const after = changed(before);
    return after ? { before, after } : [];
  });
  const overlaps = useOverlaps(moves.map(({ after }) => after));
  const offer = useTextOffer(moves.at(-1)?.before, moves.at(-1)?.after, { isExample: !isOne });

  async function saveAll(): Promise<void> {
    await save(moves, offer.sends);
    onDone();
    // A text cannot be taken back, so neither is what it told.
    const undoing = offer.sends
      ? undefined
      : { label: 'Undo', onPress: () => attempt(undo(moves)) };
    toast(`${counted} ${outcomes[action]}`, { action: undoing });
  }

  return (
    <Sheet
      title={`${action} ${counted}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Go back" variant="secondary" onPress={onClose} />
          <Button
            label={`${action} ${counted}`}
            variant={action === 'Cancel' ? 'danger' : 'primary'}
            disabled={moves.length === 0}
            busy={!!running}
            onPress={() => run(action, saveAll)}
          />
        </>
      }
    >
      <Text color="muted" numberOfLines={2}>
        {[...new Set(jobs.map(customerOf))].join(', ')}
      </Text>
      {action === 'Move' && (
        <DayChoices
          moving={jobs}
          value={start.date}
          onChange={(date) => setStart({ ...start, date })}
        />
      )}
      {action === 'Move' && (
        <DateTimeField
          label={isOne ? 'New start' : 'The first one starts'}
          hint={isOne ? undefined : 'The others move by as much.'}
          value={start}
          onChange={setStart}
        />
      )}
      {action === 'Reassign' && (
        <Picker label="Assign to" options={crew.options} value={assignee} onChange={setAssignee} />
      )}
      <OverlapNotice overlaps={overlaps} />
      {jobs.some(({ seriesId }) => seriesId) && (
        <Text variant="small" color="muted">
          Other visits of repeating jobs stay as they are.
        </Text>
      )}
      <TextOffer
        offer={offer}
        label={isOne ? undefined : 'Text the customers'}
        hint={isOne ? undefined : 'Each gets their own, unless they have opted out.'}
      />
      {!!failure && <Notice tone="danger" message={failure} />}
    </Sheet>
  );
}
