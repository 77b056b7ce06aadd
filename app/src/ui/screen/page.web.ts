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

/** Names the browser's tab while the screen is in front. Null leaves that to another screen. */
export function usePageTitle(title: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !title) return;
    document.title = `${title} · ${PRODUCT_NAME}`;
    return () => {
      document.title = PRODUCT_NAME;
    };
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
