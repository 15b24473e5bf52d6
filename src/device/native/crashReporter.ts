import Constants from 'expo-constants';

import type { CrashReporter } from '../system';
import { loadCrashlytics } from './lazyModules';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** Check it before loading: Metro treats a module that throws as fatal, even inside `try`. */
function hasFirebase(): boolean {
  return Boolean(Constants.expoConfig?.extra?.hasFirebase);
}

export const crashReporter: CrashReporter = {
  recordError(error) {
    if (!hasFirebase()) return;
    try {
      const { getCrashlytics, recordError } = loadCrashlytics();
      // Crashlytics ignores values that are not instances of Error.
      recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)));
    } catch {
      // A report that cannot be delivered is dropped.
    }
  },
};

/** Reports uncaught errors and unhandled promise rejections. Call it once, at launch. */
export function startCrashReporting(): void {
  if (!hasFirebase()) return;
  // The first call installs Crashlytics' global error handler.
  loadCrashlytics().getCrashlytics();
  // Crashlytics tracks rejections only in the `promise` package, which Hermes does not use.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_id, error) {
      crashReporter.recordError(error);
      // This tracker replaces the one that logs rejections in a development build.
      console.error(error);
    },
  });
}
