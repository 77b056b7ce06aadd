import { PRODUCT_NAME } from '@sbm/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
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

/** Only a reload asks again for a part of the app that failed to load. */
export function startOver(): void {
  window.location.reload();
}
