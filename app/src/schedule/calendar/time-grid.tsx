import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSync } from '@/sync';
import { Divider, Inline, useIsDesk } from '@/ui';
import { minuteOfDay } from '../days';
import { BandGrid, HourGutter } from './band-grid';
import { offsetOf, type Band, type Lane } from './bands';
import type { Drag } from './drag';
import { AssigneeHeading, DayHeading } from './headings';
import { PinnedScroll } from './pinned-scroll';
import { WORKING_DAY } from './placement';

const LEAST_WIDTH = { lane: 148, track: 76, unused: 116 };
/** How far below the grid's top the work at hand may stand, in points. */
const LEAD_IN = { desk: 380, phone: 200 };

function widthOf({ placed, assignee }: Lane): number {
  if (!assignee.id && placed.length === 0) return LEAST_WIDTH.unused;
  return Math.max(LEAST_WIDTH.lane, ...placed.map(({ tracks }) => tracks * LEAST_WIDTH.track));
}

/** Opens on the first job. Today it goes on as far as it must to show the work at hand. */
function openingTop({ ruler, lanes }: Band, today: string, now: number, leadIn: number): number {
  const placed = lanes.flatMap((lane) => lane.placed);
  const starts = placed.map(({ from }) => from);
  // What runs on from last night comes first only on a day with nothing else.
  const ownStarts = starts.some(Boolean) ? starts.filter(Boolean) : starts;
  const first = placed.length > 0 ? Math.min(...ownStarts) : WORKING_DAY.from;
  const [day] = lanes.map((lane) => lane.day);
  const isToday = day && lanes.every((lane) => lane.day.date === today);
  const lastStart = placed.length > 0 ? Math.max(...starts) : ruler.to;
  const atHand = isToday ? Math.min(minuteOfDay(now, day.timeZone), lastStart) : 0;
  const top = Math.max(
    offsetOf(ruler, Math.max(first, atHand)) - leadIn,
    offsetOf(ruler, Math.min(first, WORKING_DAY.from) - 30),
  );
  return Math.max(0, top);
}

interface TimeGridProps {
  band: Band;
  headings: 'days' | 'assignees' | 'none';
  today: string;
  drag: Drag | undefined;
  /** The grid scrolls to the day's work when this changes, and never as jobs do. */
  page: string;
}

/** Whole days, with a column for each member or for each day. */
export function TimeGrid({ band, headings, today, drag, page }: TimeGridProps): ReactNode {
  const { now } = useSync();
  const leadIn = LEAD_IN[useIsDesk() ? 'desk' : 'phone'];
  const [opened, setOpened] = useState({ page: '', top: 0 });
  if (opened.page !== page) setOpened({ page, top: openingTop(band, today, now(), leadIn) });

  function headingOf({ day, assignee, placed }: Lane): ReactNode {
    const jobs = placed.map(({ job }) => job);
    return headings === 'days' ? (
      <DayHeading day={day} today={today} jobs={jobs} />
    ) : (
      <AssigneeHeading assignee={assignee} jobs={jobs} />
    );
  }

  return (
    <PinnedScroll
      top={opened.top}
      minWidth={band.lanes.reduce((sum, lane) => sum + widthOf(lane), 0)}
      gutter={<HourGutter ruler={band.ruler} />}
      header={
        headings !== 'none' && (
          <>
            <Inline align="stretch">
              {band.lanes.map((lane) => (
                <View key={lane.key} style={{ flex: widthOf(lane) }}>
                  {headingOf(lane)}
                </View>
              ))}
            </Inline>
            <Divider />
          </>
        )
      }
    >
      <BandGrid band={band} today={today} drag={drag} weightOf={widthOf} />
    </PinnedScroll>
  );
}
