import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

import { LayerContext } from './layers';

interface BottomBar {
  layerId: string | null;
  height: number;
}

/** The footers and the tab bar of the focused screen and of its sheets. */
const useBottomBarStore = create<{ bars: BottomBar[] }>(() => ({ bars: [] }));

/** Unlike `useIsFocused`, it also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Returns the `onLayout` handler of a view at the bottom edge that a toast must not cover. */
export function useBottomBarLayout(): (event: LayoutChangeEvent) => void {
  const layerId = useContext(LayerContext);
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const bar = { layerId, height };
    useBottomBarStore.setState(({ bars }) => ({ bars: [...bars, bar] }));
    return () =>
      useBottomBarStore.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
  }, [isFocused, layerId, height]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

/** The total height of the enclosing layer's bars, which includes the bottom safe area. */
export function useBottomBarHeight(): number {
  const layerId = useContext(LayerContext);
  return useBottomBarStore(({ bars }) =>
    bars.filter((bar) => bar.layerId === layerId).reduce((sum, bar) => sum + bar.height, 0),
  );
}
