import { MINUTE, SECOND } from '@sbm/contract';
import { useEffect } from 'react';

const LOOK_EVERY = 10 * MINUTE;
const IDLE_AFTER = MINUTE;
const IN_USE_LOCK = 'app in use';

/** Gives a function that says whether a reload would interrupt the member, or lose their typing. */
function watchUse(signal: AbortSignal): () => boolean {
  const typedIn = new WeakSet<EventTarget>();
  let lastUsedAt = 0;
  function note({ type, target }: Event): void {
    lastUsedAt = Date.now();
    if (type === 'input' && target) typedIn.add(target);
  }
  for (const type of ['pointerdown', 'keydown', 'wheel', 'input']) {
    window.addEventListener(type, note, { signal, capture: true, passive: true });
  }
  return () =>
    Date.now() - lastUsedAt < IDLE_AFTER ||
    document.querySelector('[aria-modal=true]') !== null ||
    [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(
      (field) => typedIn.has(field) && field.value !== '',
    );
}

async function keepCurrent(signal: AbortSignal): Promise<void> {
  const isInUse = watchUse(signal);
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  let version = registration.active;
  let release: (() => void) | undefined;

  // A new version removes the old one's files, so it waits until no tab is in use.
  function step(): void {
    version ??= registration.active;
    if (isInUse()) {
      if (release) return;
      const released = new Promise<void>((resolve) => (release = resolve));
      void navigator.locks.request(IN_USE_LOCK, { mode: 'shared' }, () => released);
      return;
    }
    release?.();
    release = undefined;
    if (registration.active !== version) {
      version = registration.active;
      location.reload();
    } else if (registration.waiting) {
      void navigator.locks.request(IN_USE_LOCK, { ifAvailable: true }, (lock) => {
        if (lock) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
      });
    }
  }

  // Offline the look fails, and the next one makes up for it.
  const look = (): void => void registration.update().catch(() => undefined);
  if (signal.aborted) return;
  for (const type of ['focus', 'online']) window.addEventListener(type, look, { signal });
  const timers = [setInterval(step, SECOND), setInterval(look, LOOK_EVERY)];
  signal.addEventListener('abort', () => {
    timers.forEach(clearInterval);
    release?.();
  });
}

/** Keeps the app in the browser for offline use, and moves to a new version at a quiet moment. */
export function useAppUpdates(): void {
  useEffect(() => {
    // Metro serves no service worker, and plain-http addresses allow none.
    if (__DEV__ || !('serviceWorker' in navigator)) return undefined;
    const life = new AbortController();
    keepCurrent(life.signal).catch((error) => console.warn('The app cannot load offline.', error));
    return () => life.abort();
  }, []);
}
