import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom safe area of a screen: 0 inside the tabs, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : insets.bottom;
}
