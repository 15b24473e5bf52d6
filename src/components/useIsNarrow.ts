import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True when a line holds few characters: on a small phone, or on any phone with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
