import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { t } from '@/i18n';
import type { ReportTotals } from '@/services/generated/api';
import { spacing } from '@/theme';

import { METRICS, type Metric } from './metrics';

interface MetricTilesProps {
  totals: ReportTotals;
  selectedMetric: Metric;
  onSelect(metric: Metric): void;
}

export function MetricTiles({ totals, selectedMetric, onSelect }: MetricTilesProps): ReactElement {
  function renderTile(metric: Metric): ReactElement {
    const { icon, tone, formatFigure } = METRICS[metric];
    return (
      <StatTile
        isHorizontal
        icon={icon}
        tone={tone}
        figure={formatFigure(totals[metric])}
        label={t(`reports.metrics.${metric}.label`)}
        isSelected={metric === selectedMetric}
        onPress={() => onSelect(metric)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <Row>
        {renderTile('leaveDays')}
        {renderTile('overtimeMinutes')}
      </Row>
      <Row>
        {renderTile('lateCount')}
        {renderTile('accidentCount')}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { gap: spacing.sm + 2 } });
