import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LocalFile } from './file-types';

function filesOf({ files }: DataTransfer): LocalFile[] {
  return [...files].map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    size: file.size,
  }));
}

/** Takes files dropped or pasted on the page while this screen is open. True while some hover. */
export function useFileDrop(onDrop: (files: LocalFile[]) => void): boolean {
  const isFocused = useIsFocused();
  const [isOver, setIsOver] = useState(false);

  const hear = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    // Leaving one element for another is not leaving the page.
    setIsOver(event.type === 'dragover' || !!event.relatedTarget);
    if (event.type === 'drop') onDrop(filesOf(event.dataTransfer));
  });

  const hearPaste = useEffectEvent((event: ClipboardEvent) => {
    const pasted = event.clipboardData;
    // Word and Excel put a picture of the copied text beside the text itself.
    const isRichText = ['text/plain', 'text/html'].every((type) => pasted?.types.includes(type));
    if (!pasted?.files.length || isRichText) return;
    event.preventDefault();
    onDrop(filesOf(pasted));
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      document.addEventListener(type, (event) => hear(event), { signal: listening.signal });
    }
    document.addEventListener('paste', (event) => hearPaste(event), { signal: listening.signal });
    return () => listening.abort();
  }, [isFocused]);

  return isOver;
}
