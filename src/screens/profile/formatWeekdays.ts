import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';

/** "Mon, Wed, Fri" for the ISO weekday numbers 1, 3 and 5. */
export function formatWeekdays(weekdays: number[]): string {
  return weekdays.map((weekday) => format(setISODay(new Date(), weekday), 'EEE')).join(', ');
}
