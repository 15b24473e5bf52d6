import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';
import type { ReportTotals } from '@/services/generated/api';
import type { Tone } from '@/theme';
import { formatDuration } from '@/utils/dates';
import { formatDays } from '@/utils/leaveDates';

export type Metric = keyof ReportTotals;

interface MetricStyle {
  icon: IconName;
  tone: Tone;
  /** For a tile, whose label names the unit. */
  formatFigure(value: number): string;
  formatValue(value: number): string;
}

/** "12,480.5" */
function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** "412.5h" */
export function formatHours(minutes: number): string {
  return t('dates.hours', { hours: formatNumber(Math.round(minutes / 6) / 10) });
}

export const METRICS: Record<Metric, MetricStyle> = {
  leaveDays: {
    icon: 'airplane-outline',
    tone: 'accent',
    formatFigure: formatNumber,
    formatValue: formatDays,
  },
  overtimeMinutes: {
    icon: 'time-outline',
    tone: 'info',
    formatFigure: formatHours,
    formatValue: formatDuration,
  },
  lateCount: {
    icon: 'alarm-outline',
    tone: 'warning',
    formatFigure: formatNumber,
    formatValue: (count) => t('reports.lateCount', { count }),
  },
  accidentCount: {
    icon: 'medkit-outline',
    tone: 'orange',
    formatFigure: formatNumber,
    formatValue: (count) => t('reports.accidentCount', { count }),
  },
};
