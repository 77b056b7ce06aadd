import { isAhead, type Conversation, type Job, type TimeView } from '@sbm/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/inbox';
import { dateOf } from '@/schedule/days';
import { BookSheet } from '@/schedule/form/book-sheet';
import { JobRow } from '@/schedule/job-row';
import { byStart } from '@/schedule/use-jobs';
import { useMe, useSync, useTimeView } from '@/sync';
import { Sheet, useConfirm } from '@/ui';
import { useSharing } from './use-sharing';

/** Soonest first. A job that is running late counts, and of a series only its next visit. */
function jobsToComeTo(jobs: Job[], { now, timeZone }: TimeView): Job[] {
  const today = dateOf(now, timeZone);
  const ahead = jobs
    .filter((job) => isAhead(job) && dateOf(job.end, timeZone) >= today)
    .sort(byStart);
  return ahead.filter(
    (job) => !job.seriesId || job === ahead.find(({ seriesId }) => seriesId === job.seriesId),
  );
}

/** For a conversation's action bar. */
export function ShareLocationAction({ conversation }: { conversation: Conversation }): ReactNode {
  const { contactId } = conversation;
  const { call } = useSync();
  const me = useMe();
  const timeView = useTimeView();
  const confirm = useConfirm();
  const { withLocation, share, sheet } = useSharing();
  const [choices, setChoices] = useState<Job[]>();
  const [isBooking, setIsBooking] = useState(false);

  async function findJob(): Promise<void> {
    const { items } = await call('listContactJobs', { contactId, limit: 200 });
    const jobs = jobsToComeTo(items, timeView);
    if (jobs.length > 1) return setChoices(jobs);
    if (jobs[0]) return share(jobs[0]);
    setIsBooking(
      await confirm({
        title: 'Book a job first',
        message:
          'You share your location on the way to a job, and this customer has none coming up.',
        confirmLabel: 'Book',
        cancelLabel: 'Not now',
      }),
    );
  }

  async function choose(job: Job): Promise<void> {
    await share(job);
    setChoices(undefined);
  }

  return (
    <>
      <ActionButton
        label="Share location"
        caption="Location"
        icon={LocateFixed}
        onPress={() => withLocation(findJob)}
      />
      {sheet ??
        (choices && (
          <Sheet
            title="Which job are you going to?"
            content="rows"
            onClose={() => setChoices(undefined)}
          >
            {choices.map((job) => (
              <JobRow
                key={job.id}
                job={job}
                note={job.address}
                onPress={() => void withLocation(() => choose(job))}
              />
            ))}
          </Sheet>
        ))}
      {isBooking && (
        <BookSheet known={{ contactId, assigneeId: me.id }} onClose={() => setIsBooking(false)} />
      )}
    </>
  );
}
