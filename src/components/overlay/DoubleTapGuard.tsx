import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Just over the longest interval that iOS and Android count as a double tap. */
const GUARD_DURATION_MS = 350;

const useGuardStore = create<{ isActive: boolean }>(() => ({ isActive: false }));

/** Ignores touches briefly, so that a second tap cannot press what replaces the first's button. */
export function startDoubleTapGuard(): void {
  useGuardStore.setState({ isActive: true });
  setTimeout(stopDoubleTapGuard, GUARD_DURATION_MS);
}

export function stopDoubleTapGuard(): void {
  useGuardStore.setState({ isActive: false });
}

/** Covers its layer while the guard is active. Render it last in each layer. */
export function DoubleTapGuard(): ReactElement | null {
  const isActive = useGuardStore((state) => state.isActive);
  if (!isActive) return null;
  // A flattened view would take no touches.
  return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
