import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { useTheme } from '@/theme';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.accent },
  };
}
