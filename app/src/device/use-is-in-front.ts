import { useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from './front';

export function useIsInFront(): boolean {
  return useSyncExternalStore(onFrontChange, isInFront);
}
