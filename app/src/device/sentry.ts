import { init } from '@sentry/react-native';
import { toSafeReport } from './safe-report';

export { captureException, setTag } from '@sentry/react-native';

init({
  dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  beforeSend: toSafeReport,
  // A crash of native code passes no hook of ours, and breadcrumbs hold addresses and taps.
  maxBreadcrumbs: 0,
  enableAutoSessionTracking: false,
  sendClientReports: false,
});
