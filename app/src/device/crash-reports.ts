import { useEffect } from 'react';

// The bundler writes the setting in, so a build without one leaves Sentry out altogether.
const sentry = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? import('./sentry').catch(() => undefined)
  : undefined;

/** For an error that a boundary caught. Uncaught ones are reported by themselves. */
export function useCrashReport(error: Error): void {
  useEffect(() => void sentry?.then((loaded) => loaded?.captureException(error)), [error]);
}

export function useBusinessInReports(businessId: string): void {
  useEffect(
    () => void sentry?.then((loaded) => loaded?.setTag('businessId', businessId)),
    [businessId],
  );
}
