import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

/** Makes the system's pickers, dialogs and keyboard follow the chosen theme. */
export function useAppearanceOverride(): void {
  const preference = usePreferencesStore((state) => state.themePreference);
  useEffect(() => {
    // Not every implementation of Appearance has the override.
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
}
