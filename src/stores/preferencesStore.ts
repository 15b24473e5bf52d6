import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Preferences {
  themePreference: ThemePreference;
}

/** Settings of this phone. They survive sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ themePreference: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
