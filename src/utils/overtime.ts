import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import type { Holiday, OvertimeInput, OvertimeType } from '@/services/generated/api';

import { endsNextDay } from './plannedTimes';

const NIGHT_START = '22:00';
const NIGHT_END = '06:00';

export function suggestOvertimeType(
  { date, startTime, endTime }: Pick<OvertimeInput, 'date' | 'startTime' | 'endTime'>,
  holidays: readonly Holiday[],
): OvertimeType {
  if (holidays.some((holiday) => holiday.date === date)) return 'holiday';
  if (isWeekend(parseISO(date))) return 'weekend';
  const touchesNight =
    endsNextDay(startTime, endTime) || startTime < NIGHT_END || endTime > NIGHT_START;
  return touchesNight ? 'night' : 'weekday';
}
