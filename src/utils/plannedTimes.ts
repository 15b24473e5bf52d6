import { countMinutesBetween } from './dates';

const MINUTES_PER_DAY = 24 * 60;

/** For `HH:mm` values. An `endTime` that is not after `startTime` is on the next day. */
export function endsNextDay(startTime: string, endTime: string): boolean {
  return endTime <= startTime;
}

/** Wall-clock minutes. Only the server accounts for a daylight-saving change in between. */
export function countPlannedMinutes(startTime: string, endTime: string): number {
  const minutes = countMinutesBetween(`2000-01-01T${startTime}Z`, `2000-01-01T${endTime}Z`);
  return endsNextDay(startTime, endTime) ? minutes + MINUTES_PER_DAY : minutes;
}
