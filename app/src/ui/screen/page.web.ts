import { PRODUCT_NAME } from '@sbm/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type RefCallback, type RefObject } from 'react';
import { useColors } from '../theme';
import './page.css';

export function usePageColors(): void {
  const { background, accent, danger } = useColors();
  useEffect(() => {
    document.documentElement.style.setProperty('--background', background);
    document.documentElement.style.setProperty('--accent', accent);
    document.documentElement.style.setProperty('--danger', danger);
  }, [background, accent, danger]);
}

const titleParts = { screen: '', unread: 0 };

function retitle(changes: Partial<typeof titleParts>): void {
  const { screen, unread } = Object.assign(titleParts, changes);
  const name = screen ? `${screen} · ${PRODUCT_NAME}` : PRODUCT_NAME;
  document.title = unread > 0 ? `(${unread}) ${name}` : name;
}

export function useUnreadInTitle(unread: number): void {
  useEffect(() => {
    retitle({ unread });
    return () => retitle({ unread: 0 });
  }, [unread]);
}

/** Names the browser's tab while the screen is in front. Null leaves that to another screen. */
export function usePageTitle(title: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !title) return;
    retitle({ screen: title });
    return () => retitle({ screen: '' });
  }, [isFocused, title]);
}

export function useUnloadWarning(warn: boolean): void {
  useEffect(() => {
    if (!warn) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [warn]);
}

/** Gives the focus back to what opened a dialog. Modal loses track of it when a field takes it first. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}

/** Escape in either pane, and the down arrow in the search field, lead back to the list's rows. */
export function useWayToList(listPane: RefObject<unknown>): void {
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      const { key, target, isComposing } = event;
      const pane = listPane.current;
      if (!(pane instanceof HTMLElement && target instanceof HTMLElement) || isComposing) return;
      const leavesSearch = key === 'ArrowDown' && target.role === 'searchbox';
      if ((key !== 'Escape' && !leavesSearch) || !pane.parentElement?.contains(target)) return;
      event.preventDefault();
      pane.querySelector<HTMLElement>('[data-list]')?.focus();
    }
    // Text fields keep their keys from bubbling.
    document.addEventListener('keydown', onKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', onKeyDown, { capture: true });
  }, [listPane]);
}

/** A ref that names its element under the mouse pointer. */
export function tooltip(title: string): RefCallback<unknown> {
  return (element) => {
    if (element instanceof HTMLElement) element.title = title;
  };
}

/** A browser moves the focus to whatever is pressed, unless it has these props. */
export const leavesFocusAlone: object = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

/** Only a reload asks again for a part of the app that failed to load. */
export function startOver(): void {
  window.location.reload();
}
