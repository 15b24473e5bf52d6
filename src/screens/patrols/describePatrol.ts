import { t } from '@/i18n';
import type { PatrolSchedule } from '@/services/generated/api';
import { countMinutesBetween, formatDuration, formatTimeRange } from '@/utils/dates';
import { formatWeekdays, WEEKDAYS } from '@/utils/weekdays';

/** "Every day" or "Mon – Fri" */
export function describeDays({ weekdays }: PatrolSchedule): string {
  return weekdays.length === WEEKDAYS.length
    ? t('patrols.routes.everyDay')
    : formatWeekdays(weekdays);
}

/** "14m". A clock that was set back gives "0m". */
export function describeElapsedTime(start: string, end: string): string {
  return formatDuration(Math.max(countMinutesBetween(start, end), 0));
}

/** "02:00 – 02:24 · 24m" */
export function describeRunTimes(startedAt: string, endedAt: string): string {
  return `${formatTimeRange(startedAt, endedAt)} · ${describeElapsedTime(startedAt, endedAt)}`;
}
