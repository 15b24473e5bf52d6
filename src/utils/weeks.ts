import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, getToday } from './dates';

export const DAYS_PER_WEEK = 7;

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getISODay(parseISO(date)));
}

export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(weekStart, index));
}

/** "8 – 14 Mar", "29 Mar – 4 Apr", and with the year if the week ends in another one. */
export function formatWeek(date: string): string {
  const first = getWeekStart(date);
  const last = addDaysToDate(first, DAYS_PER_WEEK - 1);
  const firstPattern = first.slice(0, 7) === last.slice(0, 7) ? 'd' : 'd MMM';
  const lastPattern = last.slice(0, 4) === getToday().slice(0, 4) ? 'd MMM' : 'd MMM yyyy';
  return `${format(parseISO(first), firstPattern)} – ${format(parseISO(last), lastPattern)}`;
}
