import { describeProgress, jobPath, type Job, type LiveDoc } from '@sbm/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { newId, onFrontChange } from '@/device';
import { customerOf, useJob } from '@/schedule';
import { useConnection, useSync, type EntityView } from '@/sync';
import { Button, EmptyState, ErrorState, LoadingState, Notice, Screen } from '@/ui';
import { DocBody } from './editing/doc-body';
import { DocEditor } from './editing/doc-editor';
import { ShareSheet } from './share-sheet';
import { useLiveDoc } from './use-live-doc';

const TITLE = 'Live doc';

const SHARED = {
  online: 'The customer can see this as you type, except what is team only.',
  offline: 'The customer can see this. What you change or hide reaches them once you reconnect.',
};

function useEditor(doc: LiveDoc): DocEditor {
  const sync = useSync();
  const [editor] = useState(() => new DocEditor(sync, doc, newId));
  useEffect(() => {
    const unsubscribe = onFrontChange(() => void editor.save());
    return () => {
      unsubscribe();
      void editor.save();
    };
  }, [editor]);
  return editor;
}

function OpenDoc({ job, doc }: { job: Job; doc: LiveDoc }): ReactNode {
  const editor = useEditor(doc);
  const { blocks } = useSyncExternalStore(editor.subscribe, editor.getView);
  const connection = useConnection();
  const [isSharing, setIsSharing] = useState(false);

  function share(): void {
    editor.activate(undefined);
    void editor.save().then(() => setIsSharing(!editor.getView().failure));
  }

  return (
    <Screen
      title={TITLE}
      subtitle={`${describeProgress(blocks) ?? job.service} · ${customerOf(job)}`}
      back={jobPath(job.id)}
      actions={
        <Button
          compact
          variant="quiet"
          label={doc.linkUrl ? 'Sharing' : 'Share'}
          icon={doc.linkUrl ? Eye : Send}
          onPress={share}
        />
      }
    >
      {!!doc.linkUrl && <Notice banner tone="accent" icon={Eye} message={SHARED[connection]} />}
      <DocBody editor={editor} job={job} />
      {isSharing && <ShareSheet job={job} doc={doc} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}

function Unopened({ id, status, error, retry }: EntityView<unknown> & { id: string }): ReactNode {
  return (
    <Screen title={TITLE} back={status === 'gone' ? '/schedule' : jobPath(id)}>
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <ErrorState error={error} onRetry={retry} />}
      {status === 'gone' && (
        <EmptyState
          icon={CalendarX}
          title="This job no longer exists"
          message="Its live doc went with it. Go back to the Schedule."
        />
      )}
    </Screen>
  );
}

function DocOfJob({ job }: { job: Job }): ReactNode {
  const view = useLiveDoc(job);
  return view.entity ? <OpenDoc job={job} doc={view.entity} /> : <Unopened id={job.id} {...view} />;
}

export function DocScreen({ jobId }: { jobId: string }): ReactNode {
  const view = useJob(jobId);
  return view.entity ? (
    <DocOfJob key={jobId} job={view.entity} />
  ) : (
    <Unopened id={jobId} {...view} />
  );
}
