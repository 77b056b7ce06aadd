import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import type { LocalPicture } from '@/device/file-types';
import { useSelect, useSync } from '@/sync/use-sync';

/** The member's own copy of a picture that they chose on this device. */
export function useKeptPicture(id: string): LocalPicture | undefined {
  return useSelect(({ client }) => client.pictures[id]);
}

export function usePictureSource(id: string, thumbnail: boolean): ImageSource {
  const { addressOf } = useSync();
  const uri = useKeptPicture(id)?.uri;
  return useMemo(
    () => (uri ? { uri } : addressOf('getMedia', { mediaId: id, thumbnail })),
    [addressOf, id, thumbnail, uri],
  );
}

/** From 0 to 1 while the picture waits in the outbox. */
export function useUploadProgress(id: string): number | undefined {
  return useSelect(({ client: { writes, uploading } }) => {
    if (!writes.some(({ uploads, refusal }) => !refusal && uploads?.includes(id))) return undefined;
    return uploading?.id === id ? uploading.fraction : 0;
  });
}
