import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatMonth, getToday } from '@/utils/dates';

export type PeriodUnit = 'month' | 'year';

/** A year keeps its `month` (`yyyy-MM`), so that switching the unit returns to it. */
export interface Period {
  unit: PeriodUnit;
  month: string;
}

export function getCurrentMonth(): string {
  return getToday().slice(0, 7);
}

/** The month that is `stepCount` months or years from the period's. */
export function stepMonth({ unit, month }: Period, stepCount: number): string {
  return format(
    addMonths(parseISO(month), unit === 'year' ? stepCount * 12 : stepCount),
    'yyyy-MM',
  );
}

/** "January 2027" or "2027" */
export function formatPeriod({ unit, month }: Period): string {
  return unit === 'year' ? month.slice(0, 4) : formatMonth(month);
}

export function getDateRange({ unit, month }: Period): { fromDate: string; toDate: string } {
  if (unit === 'month') {
    return { fromDate: `${month}-01`, toDate: format(endOfMonth(parseISO(month)), 'yyyy-MM-dd') };
  }
  const year = month.slice(0, 4);
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

/** The name of a chart's bar: "Aug" in a year, "12 Aug" in a month. */
export function formatBucket(date: string, unit: PeriodUnit): string {
  return format(parseISO(date), unit === 'year' ? 'MMM' : 'd MMM');
}

/** A month's initial, or the number of every fifth day. */
export function formatAxisLabel(date: string, unit: PeriodUnit): string {
  if (unit === 'year') return format(parseISO(date), 'MMMMM');
  const day = parseISO(date).getDate();
  return day === 1 || day % 5 === 0 ? String(day) : '';
}
