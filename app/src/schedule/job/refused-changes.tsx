import type { Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useOutbox, useSync } from '@/sync';
import { Button, messageOf, Notice, useAttempt } from '@/ui';
import { undone } from '../refusals';

/** What the member did to this job that the server did not take, often a change made offline. */
export function RefusedChanges({ job }: { job: Job }): ReactNode {
  const sync = useSync();
  const attempt = useAttempt();
  return useOutbox().map(
    ({ id, route, input, refusal }) =>
      refusal &&
      route === 'updateJob' &&
      input.jobId === job.id && (
        <Notice
          key={id}
          tone="danger"
          title={`This job was not ${undone(input)}`}
          message={[messageOf(refusal), input.notes && `Your notes: ${input.notes}`]
            .filter(Boolean)
            .join('\n')}
        >
          <Button
            compact
            variant="quiet"
            label={refusal.code === 'stale' ? 'Change it anyway' : 'Retry'}
            onPress={() => attempt(sync.retryWrite(id))}
          />
          <Button
            compact
            variant="quiet"
            label="Discard"
            onPress={() => attempt(sync.discardWrite(id))}
          />
        </Notice>
      ),
  );
}
