// What is watched is loaded, kept current by events, and is the first to be stored.
import { addDays, type Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useLiveDoc } from '@/live-docs/use-live-doc';
import { dateOf, periodOfDays } from '@/schedule/days';
import { useJob, useJobs } from '@/schedule/use-jobs';
import { useEntity, useList, useMe, useTimeView } from '@/sync';

function Visit({ job }: { job: Job }): ReactNode {
  const { id: jobId, contactId, conversationId } = job;
  useJob(jobId);
  useEntity('getContact', { contactId });
  useEntity('getConversation', { conversationId });
  useLiveDoc(job);
  useList('listPayments', { jobId });
  useList('listPaymentRequests', { jobId });
  return null;
}

function RecentTexts({ job: { conversationId } }: { job: Job }): ReactNode {
  useList('listMessages', { conversationId });
  return null;
}

/** Draws nothing. It puts the member's jobs of today and tomorrow on the device before they are opened. */
export function VisitsAhead(): ReactNode {
  const me = useMe();
  const { now, timeZone } = useTimeView();
  const today = dateOf(now, timeZone);
  const jobs = useJobs(periodOfDays(today, addDays(today, 1), timeZone)).items.filter(
    ({ assigneeId, status }) => assigneeId === me.id && status !== 'cancelled',
  );
  useList('listMembers', {});
  useList('listSavedReplies', jobs.length > 0 ? {} : null);
  // Texts come last, so that they are what goes where storage runs short.
  return (
    <>
      {jobs.map((job) => (
        <Visit key={job.id} job={job} />
      ))}
      {jobs.map((job) => (
        <RecentTexts key={job.id} job={job} />
      ))}
    </>
  );
}
