import Constants from 'expo-constants';

import type { CrashReporter } from '../system';
import { loadCrashlytics } from './lazyModules';

export const crashReporter: CrashReporter = {
  recordError(error) {
    // Metro treats a module that throws while loading as fatal, even inside `try`.
    if (!Constants.expoConfig?.extra?.hasFirebase) return;
    try {
      const { getCrashlytics, recordError } = loadCrashlytics();
      // Crashlytics ignores values that are not instances of Error.
      recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)));
    } catch {
      // A report that cannot be delivered is dropped.
    }
  },
};
