import { isAhead, jobStatusLabels, type Job, type JobStatus } from '@sbm/contract';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Badge, type Glyph, type Tone } from '@/ui';

export interface Mark {
  label: string;
  icon: Glyph;
  tone: Tone;
}

export const statusMarks: Record<JobStatus, Mark> = {
  scheduled: { label: jobStatusLabels.scheduled, icon: CalendarDays, tone: 'neutral' },
  en_route: { label: jobStatusLabels.en_route, icon: Truck, tone: 'accent' },
  in_progress: { label: jobStatusLabels.in_progress, icon: Wrench, tone: 'accent' },
  completed: { label: jobStatusLabels.completed, icon: CircleCheck, tone: 'success' },
  cancelled: { label: jobStatusLabels.cancelled, icon: Ban, tone: 'danger' },
};

export const answerMarks: Record<NonNullable<Job['answer']>, Mark> = {
  confirmed: { label: 'Confirmed', icon: ThumbsUp, tone: 'success' },
  may_want_to_cancel: { label: 'May want to cancel', icon: TriangleAlert, tone: 'warning' },
};

/** What sets a job apart from one that is simply scheduled. */
export function marksOf(job: Job): Mark[] {
  return [
    ...(job.status === 'scheduled' ? [] : [statusMarks[job.status]]),
    ...(job.answer && isAhead(job) ? [answerMarks[job.answer]] : []),
  ];
}

export function JobBadges({ job }: { job: Job }): ReactNode {
  return marksOf(job).map((mark) => <Badge key={mark.label} {...mark} />);
}
