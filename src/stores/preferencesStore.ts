import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Role, VerificationMethod } from '@/services/generated/api';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Preferences {
  themePreference: ThemePreference;
  seenWelcomeRoles: Role[];
  lastPunchMethod: VerificationMethod | null;
}

/** Settings of this phone. They survive sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ themePreference: 'system', seenWelcomeRoles: [], lastPunchMethod: null }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
