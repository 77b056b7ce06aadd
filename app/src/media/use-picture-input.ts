import {
  fileTooLarge,
  MAX_FILE_BYTES,
  MAX_PICTURES,
  NOT_A_PICTURE,
  PICTURE_SIDE,
  TOO_MANY_PICTURES,
} from '@sbm/contract';
import { useState } from 'react';
import type { LocalFile } from '@/device/file-types';
import { pickPictures, type PictureSource } from '@/device/pick-pictures';
import { shrinkPicture } from '@/device/shrink-picture';
import { useFileDrop } from '@/device/use-file-drop';
import { SyncError, useSync } from '@/sync';

const NO_CAMERA = "To take a photo, allow the camera for this app in your phone's settings.";

interface PictureInputOptions {
  /** Hears the ids of the pictures, which any write can then use. */
  onAdd: (ids: string[]) => void;
  /** How many more may be added. */
  room?: number;
}

export interface PictureInput {
  pick: (source: PictureSource) => Promise<void>;
  /** True while chosen pictures are being shrunk and stored. */
  isBusy: boolean;
  /** True while files hover over the page. */
  isDropping: boolean;
  /** Why the last pictures, or some of them, were not added. */
  refusal: string | undefined;
  clearRefusal: () => void;
}

/** Takes pictures from the camera, the library, or a drop or paste anywhere on the screen. */
export function usePictureInput({ onAdd, room = MAX_PICTURES }: PictureInputOptions): PictureInput {
  const { keepPicture } = useSync();
  const [preparing, setPreparing] = useState(0);
  const [refusal, setRefusal] = useState<string>();

  async function prepare(file: LocalFile): Promise<{ id?: string; problem?: string }> {
    if ((file.size ?? 0) > MAX_FILE_BYTES) return { problem: fileTooLarge(MAX_FILE_BYTES) };
    try {
      // Shrunk here too, so that a tenth of the bytes cross a weak signal.
      return { id: await keepPicture(await shrinkPicture(file, PICTURE_SIDE)) };
    } catch (error) {
      return { problem: error instanceof SyncError ? error.message : NOT_A_PICTURE };
    }
  }

  async function add(files: LocalFile[]): Promise<void> {
    if (files.length + preparing > room) return setRefusal(TOO_MANY_PICTURES);
    setPreparing((count) => count + files.length);
    const ids: string[] = [];
    const problems: string[] = [];
    for (const file of files) {
      const { id, problem } = await prepare(file);
      if (id) ids.push(id);
      else problems.push(`${file.name} was not added. ${problem}`);
    }
    if (ids.length > 0) onAdd(ids);
    setRefusal(problems.join('\n') || undefined);
    setPreparing((count) => count - files.length);
  }

  return {
    refusal,
    clearRefusal: () => setRefusal(undefined),
    isBusy: preparing > 0,
    isDropping: useFileDrop((files) => void add(files)),
    async pick(source) {
      if (room <= preparing) return setRefusal(TOO_MANY_PICTURES);
      const picked = await pickPictures(source, room - preparing).catch(() => undefined);
      if (Array.isArray(picked)) void add(picked);
      else setRefusal(picked === 'denied' ? NO_CAMERA : NOT_A_PICTURE);
    },
  };
}
