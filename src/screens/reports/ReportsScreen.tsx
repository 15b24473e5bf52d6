import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';
import { PayrollExport } from '@/screens/timesheets/PayrollExport';
import type { Reference } from '@/validators/references';

import { DepartmentBreakdown } from './DepartmentBreakdown';
import { DepartmentHeader } from './DepartmentHeader';
import { MetricChart } from './MetricChart';
import { METRICS, type Metric } from './metrics';
import { MetricTiles } from './MetricTiles';
import { formatPeriod, getCurrentMonth, type PeriodUnit } from './periods';
import { PeriodStepper } from './PeriodStepper';
import { ReportSkeleton } from './ReportSkeleton';
import { useReport } from './useReport';

const UNITS: PeriodUnit[] = ['month', 'year'];

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [month, setMonth] = useState(getCurrentMonth);
  const [department, setDepartment] = useState<Reference | null>(null);
  const [metric, setMetric] = useState<Metric>('leaveDays');
  const query = useReport({ unit, month }, department?.id);
  const periodName = formatPeriod({ unit, month });
  const clearFilter = {
    label: t('reports.showAllDepartments'),
    onPress: () => setDepartment(null),
  };

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <DepartmentHeader
          title={t('reports.title')}
          department={department}
          onChange={setDepartment}
          trailing={<PayrollExport month={month} />}
        />
      }
    >
      <SegmentedControl<PeriodUnit>
        label={t('reports.period')}
        options={UNITS.map((value) => ({ value, label: t(`reports.periods.${value}.label`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PeriodStepper unit={unit} month={month} onChange={setMonth} />
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {(report) => (
          <>
            <MetricTiles totals={report.totals} selectedMetric={metric} onSelect={setMetric} />
            {report.totals[metric] > 0 ? (
              <>
                <MetricChart
                  key={`${metric} ${periodName}`}
                  buckets={report.buckets}
                  metric={metric}
                  unit={unit}
                />
                <DepartmentBreakdown report={report} metric={metric} />
              </>
            ) : (
              <ListCard>
                <EmptyState
                  icon={METRICS[metric].icon}
                  tone={METRICS[metric].tone}
                  title={t(`reports.metrics.${metric}.empty`, { period: periodName })}
                  message={t('reports.emptyMessage')}
                  action={department ? clearFilter : undefined}
                />
              </ListCard>
            )}
          </>
        )}
      </QueryContent>
      <ListCard>
        <ListRow
          leading={<IconSquare icon="calendar-number-outline" tone="success" />}
          title={t('timesheets.title')}
          subtitle={t('reports.timesheetsHint')}
          onPress={() => navigation.navigate('Timesheets', { month, department })}
        />
      </ListCard>
    </Screen>
  );
}
