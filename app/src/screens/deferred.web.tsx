import { SECOND } from '@sbm/contract';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { LoadingState } from '@/ui';
import type { Screens } from './deferred';

let loaded: Screens | undefined;

async function load(): Promise<Screens> {
  return (loaded ??= await import('./deferred-screens'));
}

/** Not by `lazy`, which keeps its fallback up for 300 ms even when the screen is at hand. */
export function deferred(name: keyof Screens): ComponentType {
  return function Deferred(): ReactNode {
    const [screens, setScreens] = useState(loaded);
    const [error, setError] = useState<Error>();
    useEffect(() => void load().then(setScreens, setError), []);
    if (error) throw error;
    const Screen = screens?.[name] ?? LoadingState;
    return <Screen />;
  };
}

/** Once the first screen is drawn. After a failure, the screen that is opened tries again. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timer = setTimeout(() => void load().catch(() => undefined), SECOND);
    return () => clearTimeout(timer);
  }, []);
}
