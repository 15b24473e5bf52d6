import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';

/** ISO weekday numbers: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** "Mon" */
export function formatWeekday(weekday: number): string {
  return format(setISODay(0, weekday), 'EEE');
}

/** "Mon – Fri" for three or more consecutive days, otherwise "Mon, Wed". Expects sorted input. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const names = weekdays.map(formatWeekday);
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isConsecutive && names.length >= 3 ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}
