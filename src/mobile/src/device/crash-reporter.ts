import { captureException, init } from '@sentry/react-native'
import type { CrashReporter } from '@/services/system'
import { scrubCrash } from './scrub-crash'

/** Never add `Sentry.wrap`: it records the text of whatever is tapped. */
export function createCrashReporter(dsn: string): CrashReporter {
  if (!dsn) return { report: () => undefined }

  // Sentry takes the release from the native build, as app.hearleaf@VERSION+BUILD.
  init({
    dsn,
    beforeSend: scrubCrash,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // The native SDKs would send these by themselves, past `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  })

  return { report: (error) => void captureException(error) }
}
