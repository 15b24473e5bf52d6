/**
 * Dates and times are strings in company time, whatever the phone's zone: an instant is RFC 3339
 * with the company's offset, a date is `yyyy-MM-dd` and a time is `HH:mm`.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { t } from '@/i18n';
import { useCompanyClockStore } from '@/stores/companyClockStore';

export const MS_PER_MINUTE = 60_000;

function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE).toISOString();
  return `${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes.slice(11, 16)}`;
}

export function toCompanyInstant(epochMs: number): string {
  const { utcOffsetMinutes } = useCompanyClockStore.getState();
  const wallClock = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  return wallClock.replace('Z', formatUtcOffset(utcOffsetMinutes));
}

export function getNow(): string {
  return toCompanyInstant(Date.now());
}

export function getToday(): string {
  return getDatePart(getNow());
}

export function getDatePart(instant: string): string {
  return instant.slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Whole minutes from `start` to `end`, rounded toward zero. */
export function countMinutesBetween(start: string, end: string): number {
  return Math.trunc((Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE);
}

/** "09:00" */
export function formatTime(instant: string): string {
  return instant.slice(11, 16);
}

/** "09:00 – 17:00" */
export function formatTimeRange(start: string, end: string): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "Fri 22 Jan", or "22 Jan 2025" in another year. */
export function formatDate(date: string): string {
  const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
  return format(parseISO(date), isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Tuesday 12 January" */
export function formatLongDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

/** "January 2027" */
export function formatMonth(date: string): string {
  return format(parseISO(date), 'MMMM yyyy');
}

/** "Today", "Tomorrow", "Yesterday", or the result of `formatDate`. */
export function formatRelativeDate(date: string): string {
  switch (differenceInCalendarDays(parseISO(date), parseISO(getToday()))) {
    case -1:
      return t('dates.yesterday');
    case 0:
      return t('dates.today');
    case 1:
      return t('dates.tomorrow');
    default:
      return formatDate(date);
  }
}

/** "Fri 22 Jan 16:00", for text that is stored and read on later days. */
export function formatAbsoluteDateTime(instant: string): string {
  return `${formatDate(getDatePart(instant))} ${formatTime(instant)}`;
}

/** "Today 16:00" */
export function formatDateTime(instant: string): string {
  return `${formatRelativeDate(getDatePart(instant))} ${formatTime(instant)}`;
}

/** "9h 48m", "8h" or "30m" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('dates.minutes', { minutes });
  if (minutes === 0) return t('dates.hours', { hours });
  return t('dates.hoursAndMinutes', { hours, minutes });
}
