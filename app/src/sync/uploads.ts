// Pictures leave in a line of their own, so that a slow one holds up only the writes that it must.
import { MINUTE } from '@sbm/contract';
import { asUpload, failureOf, isRefusal, SyncError, type Failure } from './api';
import type { MemberContext } from './membership';
import { persistently } from './pacing';
import { clientChanged, observe, type Write } from './store';

const STALLED_AFTER = MINUTE;

const PICTURE_LOST: Failure = {
  status: 410,
  code: 'not_found',
  message: 'A picture is no longer on this device. Add it again.',
};

interface WaitingWrites {
  refresh: () => Promise<Write[]>;
  update: (id: string, change: (write: Write) => Write) => Promise<void>;
  deliver: () => Promise<void>;
}

/** Gives the function that uploads what the outbox's writes wait for, oldest first. */
export function createUploader(context: MemberContext, writes: WaitingWrites): () => Promise<void> {
  const { parts, store, send, signal, memberId } = context;

  /** May take any time, as long as it moves and its write is still wanted. */
  async function upload(id: string, write: Write): Promise<void> {
    const uri = await parts.pictureShelf.find(id);
    if (!uri) throw new SyncError(PICTURE_LOST);

    const attempt = new AbortController();
    const stop = (): void => attempt.abort();
    let stall = setTimeout(stop, STALLED_AFTER);
    const unobserve = observe(
      store,
      ({ client }) => client.writes.some((other) => other.id === write.id),
      stop,
    );
    signal.addEventListener('abort', stop);

    function onProgress(fraction: number): void {
      clearTimeout(stall);
      stall = setTimeout(stop, STALLED_AFTER);
      store.dispatch(clientChanged({ uploading: { id, fraction } }));
    }

    const file = { uri, name: 'picture' };
    const transport = asUpload(parts.postFile, file, { onProgress, signal: attempt.signal });
    try {
      await send('uploadPicture', { id }, { key: id, transport });
    } catch (error) {
      store.dispatch(clientChanged({ uploading: undefined }));
      throw error;
    } finally {
      clearTimeout(stall);
      unobserve();
      signal.removeEventListener('abort', stop);
    }
  }

  async function uploadAll(): Promise<void> {
    while (!signal.aborted) {
      const write = (await writes.refresh()).find(
        ({ refusal, uploads }) => !refusal && uploads?.[0],
      );
      const id = write?.uploads?.[0];
      if (!id) return;
      const refusal = await upload(id, write).then(() => undefined, failureOf);
      if (refusal && !isRefusal(refusal)) throw new SyncError(refusal);
      await writes.update(write.id, (stored) =>
        refusal
          ? { ...stored, refusal }
          : { ...stored, uploads: stored.uploads?.filter((other) => other !== id) },
      );
      void writes.deliver();
    }
  }

  return persistently(() => parts.locks.hold(`uploads ${memberId}`, uploadAll), signal);
}
