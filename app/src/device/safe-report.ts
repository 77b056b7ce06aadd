import { maskPrivate } from '@sbm/contract';
import type { ErrorEvent } from '@sentry/react-native';

/** Keeps what says where and on what a crash happened, and nothing that the app was showing. */
export function toSafeReport(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const { app, os } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment },
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, os },
    tags: { businessId: event.tags?.businessId },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: maskPrivate(exception.value ?? ''),
      })),
    },
  };
}
