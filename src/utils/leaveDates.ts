import { addBusinessDays } from 'date-fns/addBusinessDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { t } from '@/i18n';

import { getToday } from './dates';

export function getYear(date: string = getToday()): number {
  return Number(date.slice(0, 4));
}

/** The next Monday to Friday. Only the server knows an employee's own working days. */
export function getNextWeekday(date: string): string {
  return format(addBusinessDays(parseISO(date), 1), 'yyyy-MM-dd');
}

/** "0.5 days", "1 day" or "3 days" */
export function formatDays(days: number): string {
  const isSingular = Math.abs(days) === 1;
  return t(isSingular ? 'leave.singleDay' : 'leave.severalDays', { days });
}

/** "+2 days" or "-0.5 days" */
export function formatDayChange(days: number): string {
  return `${days > 0 ? '+' : ''}${formatDays(days)}`;
}

/** "2 Feb", "1 – 3 Feb" or "28 Jan – 3 Feb", with the year if it ends in another one. */
export function formatDateSpan(startDate: string, endDate: string = startDate): string {
  const end = format(parseISO(endDate), getYear(endDate) === getYear() ? 'd MMM' : 'd MMM yyyy');
  if (startDate === endDate) return end;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${format(parseISO(startDate), isSameMonth ? 'd' : 'd MMM')} – ${end}`;
}
