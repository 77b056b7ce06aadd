// What surrounds the app. A phone has no tab title, no page to unload and no focus ring.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type RefCallback, type RefObject } from 'react';
import { useColors } from '../theme';

export function usePageColors(): void {
  const { background } = useColors();
  useEffect(() => void setBackgroundColorAsync(background), [background]);
}

export const usePageTitle: (title: string | null) => void = () => {};

export const useUnreadInTitle: (unread: number) => void = () => {};

export const useUnloadWarning: (warn: boolean) => void = () => {};

export const useFocusReturn: () => void = () => {};

export const useWayToList: (listPane: RefObject<unknown>) => void = () => {};

export const tooltip: (title: string) => RefCallback<unknown> | undefined = () => undefined;

export function startOver(redraw: () => unknown): void {
  redraw();
}

export const leavesFocusAlone: object = {};
