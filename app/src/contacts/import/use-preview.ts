import type { ImportReport, RouteInput } from '@sbm/contract';
import { useEffect, useState } from 'react';
import type { LocalFile } from '@/device/file-types';
import type { SyncError } from '@/sync';
import { useFiles } from '@/sync/use-files';
import { useDebounced } from '@/ui';

type ImportOptions = RouteInput<'importContacts'>;

/** The server keeps no file, so each change uploads it again: wait for the last key. */
const CHANGE_WAIT = 500;

export interface Preview {
  /** The last answer, which stays on screen while the next is on its way. */
  report: ImportReport | undefined;
  error: SyncError | undefined;
  /** How much of the file has left, while an answer is awaited. */
  progress: number | undefined;
  retry: () => void;
}

export function usePreview(file: LocalFile, options: ImportOptions): Preview {
  const { upload } = useFiles();
  const [round, setRound] = useState(0);
  const [progress, setProgress] = useState(0);
  const [answer, setAnswer] = useState<{ to: string; report?: ImportReport; error?: SyncError }>();
  const wanted = JSON.stringify([options, round]);
  const asked = useDebounced(wanted, CHANGE_WAIT);

  useEffect(() => {
    const [input] = JSON.parse(asked) as [ImportOptions];
    const request = new AbortController();
    const { signal } = request;
    void upload('importContacts', { ...input, preview: true }, file, {
      signal,
      onProgress: setProgress,
    })
      .then(
        (report) => ({ report }),
        (error: SyncError) => ({ error }),
      )
      .then((outcome) => {
        if (!signal.aborted) setAnswer((last) => ({ to: asked, report: last?.report, ...outcome }));
      });
    return () => request.abort();
  }, [upload, file, asked]);

  const isCurrent = answer?.to === wanted;
  return {
    report: answer?.report,
    error: isCurrent ? answer.error : undefined,
    progress: isCurrent ? undefined : progress,
    retry: () => setRound(round + 1),
  };
}
