import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';

export interface ProgressSegment {
  value: number;
  /** A theme color, such as `colors.graphics.success`. Defaults to the accent. */
  color?: string;
}

interface ProgressBarProps {
  /** What the bar shows, in words: "3 of 6 checkpoints". */
  label: string;
  segments: readonly ProgressSegment[];
  /** The value of a full bar. Segments that exceed it are scaled to fit. */
  total: number;
  trackColor?: string;
}

export function ProgressBar({
  label,
  segments,
  total,
  trackColor,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const sum = visibleSegments.reduce((subtotal, segment) => subtotal + segment.value, 0);
  const toPercent = (value: number): number => (value && value / Math.max(total, sum)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercent(sum))}
      style={[styles.track, { backgroundColor: trackColor ?? colors.track }]}
    >
      {visibleSegments.map(({ value, color = colors.accent }, index) => (
        <View key={index} style={{ width: `${toPercent(value)}%`, backgroundColor: color }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.round },
});
