import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme } from '@/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

export function Skeleton({
  height,
  width = '100%',
  radius = 'skeleton',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.track },
        pulseStyle,
      ]}
    />
  );
}
