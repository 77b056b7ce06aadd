import type { LocalFile } from './file-types';

/** Nothing is dropped on a phone. */
export const useFileDrop: (onDrop: (files: LocalFile[]) => void) => boolean = () => false;
