import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = usePreferencesStore((state) => state.themePreference);
  // Makes the system's pickers, dialogs and keyboard follow. Not every Appearance can override.
  useEffect(() => {
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
