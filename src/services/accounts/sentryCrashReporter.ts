import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from './accountServices';
import { scrubCrashReport } from './scrubCrashReport';

/** Starts Sentry, which also reports uncaught errors. Its native transport queues while offline. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) => scrubCrashReport(event, hint.originalException),
    // These reports are built natively: they bypass beforeSend and carry an installation id.
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return { reportError: (error) => void captureException(error) };
}
