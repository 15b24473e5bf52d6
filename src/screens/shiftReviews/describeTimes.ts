import { t } from '@/i18n';
import type { ShiftReviewEntryDetail } from '@/services/generated/api';
import { formatDuration, formatTime, formatTimeRange } from '@/utils/dates';

/** "09:00 – 17:00 · 30m break", "From 09:00", or null for an entry without times. */
export function describeTimes(entry: ShiftReviewEntryDetail): string | null {
  const { clockInAt, clockOutAt, breakMinutes } = entry;
  if (!clockInAt) return null;
  if (!clockOutAt) return t('shiftReviews.from', { time: formatTime(clockInAt) });
  const range = formatTimeRange(clockInAt, clockOutAt);
  if (breakMinutes === 0) return range;
  return `${range} · ${t('shifts.breakTotal', { duration: formatDuration(breakMinutes) })}`;
}
