import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ReportBucket } from '@/services/generated/api';
import { spacing, textStyles, useTheme } from '@/theme';

import { METRICS, type Metric } from './metrics';
import { formatAxisLabel, formatBucket, type PeriodUnit } from './periods';

const CHART_HEIGHT = 180;
/** A zero keeps a sliver, so that the bars still read as a time axis. */
const MIN_BAR_HEIGHT = 2;

interface MetricChartProps {
  buckets: ReportBucket[];
  metric: Metric;
  unit: PeriodUnit;
}

function describeChart(title: string, { buckets, metric, unit }: MetricChartProps): string {
  const values = buckets
    .filter((bucket) => bucket[metric] > 0)
    .map((bucket) =>
      t('components.labelWithValue', {
        label: formatBucket(bucket.date, unit),
        value: METRICS[metric].formatValue(bucket[metric]),
      }),
    );
  const key = values.length < buckets.length ? 'reports.chartLabel' : 'reports.fullChartLabel';
  return t(key, { title, values: values.join('; ') });
}

/** The tallest bar is highlighted until another is tapped. */
export function MetricChart(props: MetricChartProps): ReactElement {
  const { buckets, metric, unit } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [tappedDate, setTappedDate] = useState<string>();

  const bars = buckets.map((bucket) => ({ date: bucket.date, value: bucket[metric] }));
  const tallestBar = bars.reduce((tallest, bar) => (bar.value > tallest.value ? bar : tallest));
  const selectedBar = bars.find((bar) => bar.date === tappedDate) ?? tallestBar;
  const title = t(`reports.chartTitles.${unit}`, { metric: t(`reports.metrics.${metric}.label`) });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {`${formatBucket(selectedBar.date, unit)} · ${METRICS[metric].formatFigure(selectedBar.value)}`}
        </Text>
      </View>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={bars}
            xKey="date"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            yDomain={[0, tallestBar.value]}
            barWidthRatio={0.86}
            labelStrategy="show"
            selectionAnimation={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            // Hidden labels would still reserve their width.
            formatYLabel={() => ''}
            formatXLabel={(date) => formatAxisLabel(String(date), unit)}
            accessibilityLabel={describeChart(title, props)}
            interaction={{ onSelect: ({ raw }) => setTappedDate(raw?.date) }}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              mutedText: colors.secondaryText,
              typography: {
                fontFamily: textStyles.caption.fontFamily,
                axisLabelSize: textStyles.caption.fontSize,
              },
            }}
            renderBar={({ bar, radius }) => {
              const height = Math.max(bar.height, MIN_BAR_HEIGHT);
              const restingFill = bar.value > 0 ? colors.graphics.accentMuted : colors.track;
              return (
                <Rect
                  x={bar.x}
                  y={bar.baselineY - height}
                  width={bar.width}
                  height={height}
                  rx={radius}
                  fill={bar.xValue === selectedBar.date ? colors.accent : restingFill}
                />
              );
            }}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
  // The chart has its own padding, which takes the place of the card's.
  chart: { height: CHART_HEIGHT, marginLeft: -spacing.md, marginRight: -spacing.lg },
});
