import type { Job } from '@sbm/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useAttempt, useIsDesk } from '@/ui';
import { toAssigneeId, type Assignee, type Crew } from '../use-crew';
import { memberBands, scales, wholeDayBand } from './bands';
import { useCalendar } from './calendar-actions';
import { droppedJob, type Drag } from './drag';
import { DragArea } from './drag-area';
import { MoveBar } from './move-bar';
import type { Day } from './placement';
import { TeamWeek } from './team-week';
import { TimeGrid } from './time-grid';
import { useMoves, type Move } from './use-moves';
import { EVERYONE } from './use-place';

/** A desk has a lane for each member. A phone has room only for those with work. */
function whoseLanes(member: string, crew: Crew, jobs: Job[], isDesk: boolean): Assignee[] {
  if (member !== EVERYONE) return [crew.find(toAssigneeId(member))];
  const busyIds = new Set(jobs.map(({ assigneeId }) => assigneeId));
  const everyone = [crew.nobody, ...crew.members];
  const worksAlone = crew.members.length === 1;
  if (isDesk && !worksAlone) return everyone;
  const busy = everyone.filter(({ id }) => busyIds.has(id) || (worksAlone && id));
  return busy.length > 0 ? busy : [crew.nobody];
}

function standsAlike(a: Job, b: Job): boolean {
  return (
    a.id === b.id && a.start === b.start && a.assigneeId === b.assigneeId && a.status === b.status
  );
}

interface CalendarProps {
  /** One day, or seven. */
  days: Day[];
  jobs: Job[];
  member: string;
  crew: Crew;
  today: string;
  isLoaded: boolean;
}

/** The time grids, on which jobs can be dragged. */
export function Calendar({ days, jobs, member, crew, today, isLoaded }: CalendarProps): ReactNode {
  const isDesk = useIsDesk();
  const isSelecting = !!useCalendar().selectedIds;
  const attempt = useAttempt();
  const { save } = useMoves();
  const [drag, setDrag] = useState<Drag>();
  const [dropped, setDropped] = useState<Move>();
  const isWeek = days.length > 1;

  const { team, whole } = useMemo(() => {
    const assignees = whoseLanes(member, crew, jobs, isDesk);
    return isWeek && assignees.length > 1
      ? { team: memberBands(days, assignees, jobs) }
      : { whole: wholeDayBand(days, assignees, jobs, isDesk ? scales.desk : scales.thumb) };
  }, [days, jobs, member, crew, isDesk, isWeek]);

  async function drop(ended: Drag): Promise<void> {
    const move = { before: ended.job, after: droppedJob(ended) };
    const isSaved = !standsAlike(move.before, move.after) && (await attempt(save([move])));
    setDrag(undefined);
    if (isSaved) setDropped(move);
  }

  // Once the job has changed again, or the move was refused, there is nothing to undo or to tell.
  const lastMove =
    dropped && jobs.some((job) => standsAlike(job, dropped.after)) ? dropped : undefined;
  const dayHeadings = isDesk || (member === EVERYONE && jobs.length > 0) ? 'assignees' : 'none';

  return (
    <>
      <DragArea
        bands={team ?? [whole]}
        drag={drag}
        onDrag={setDrag}
        onDrop={drop}
        disabled={!isDesk || isSelecting}
      >
        {team ? (
          <TeamWeek days={days} bands={team} jobs={jobs} today={today} drag={drag} />
        ) : (
          <TimeGrid
            band={whole}
            headings={isWeek ? 'days' : dayHeadings}
            today={today}
            drag={drag}
            page={[days[0]?.date, days.length, member, isLoaded, whole.ruler.hourHeight].join()}
          />
        )}
      </DragArea>
      {isDesk && !isSelecting && (
        <MoveBar
          move={drag ? { before: drag.job, after: droppedJob(drag) } : lastMove}
          isDropped={!drag}
          jobs={jobs}
          crew={crew}
          onDone={() => setDropped(undefined)}
        />
      )}
    </>
  );
}
