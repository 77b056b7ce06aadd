import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LocalFile } from './file-types';

/** Takes files dropped anywhere on the page while this screen is open. True while some hover. */
export function useFileDrop(onDrop: (files: LocalFile[]) => void): boolean {
  const isFocused = useIsFocused();
  const [isOver, setIsOver] = useState(false);

  const hear = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    // Leaving one element for another is not leaving the page.
    setIsOver(event.type === 'dragover' || !!event.relatedTarget);
    if (event.type !== 'drop') return;
    onDrop(
      [...event.dataTransfer.files].map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type,
        size: file.size,
      })),
    );
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      document.addEventListener(type, (event) => hear(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, [isFocused]);

  return isOver;
}
