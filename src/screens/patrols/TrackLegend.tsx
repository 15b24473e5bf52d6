import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/Text';
import { getLineStyle } from '@/device';
import { t } from '@/i18n';
import { spacing, useTheme } from '@/theme';

const SAMPLE_WIDTH = 24;
const SAMPLE_HEIGHT = 4;

function LegendEntry({ variant }: { variant: 'planned' | 'track' }): ReactElement {
  const { color, width, dashPattern } = getLineStyle(variant, useTheme().colors);
  return (
    <View style={styles.entry}>
      <Svg aria-hidden width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
        <Line
          x2={SAMPLE_WIDTH}
          y1={SAMPLE_HEIGHT / 2}
          y2={SAMPLE_HEIGHT / 2}
          stroke={color}
          strokeWidth={width}
          strokeDasharray={dashPattern}
        />
      </Svg>
      <Text variant="caption" color="secondary">
        {t(`patrols.runs.legend.${variant}`)}
      </Text>
    </View>
  );
}

/** Goes directly under a `PatrolMap` that has a track. */
export function TrackLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      <LegendEntry variant="planned" />
      <LegendEntry variant="track" />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
