import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { Report } from '@/services/generated/api';
import { spacing } from '@/theme';

import { METRICS, type Metric } from './metrics';

interface DepartmentBreakdownProps {
  report: Report;
  metric: Metric;
}

/** Each department's share of the total, largest first. */
export function DepartmentBreakdown({ report, metric }: DepartmentBreakdownProps): ReactElement {
  const departments = report.departments
    .filter((department) => department[metric] > 0)
    .sort((first, second) => second[metric] - first[metric]);
  return (
    <Card>
      {departments.map((department) => {
        const label = department.name ?? t('reports.noDepartment');
        const value = METRICS[metric].formatValue(department[metric]);
        return (
          <View key={department.id ?? label} style={styles.department}>
            <View aria-hidden style={styles.texts}>
              <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
                {label}
              </Text>
              <Text variant="detail" color="secondary">
                {value}
              </Text>
            </View>
            <ProgressBar
              label={t('components.labelWithValue', { label, value })}
              segments={[{ value: department[metric] }]}
              total={report.totals[metric]}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  department: { gap: spacing.xs + 2 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1 },
});
