/** Four hours apart, and none has daylight saving. */
const FIXED_OFFSET_TIME_ZONES = [
  'Pacific/Pitcairn',
  'America/La_Paz',
  'Africa/Abidjan',
  'Asia/Dubai',
  'Asia/Singapore',
  'Pacific/Tarawa',
];

/** The date (`2027-03-01`) and time (`09:00`) in `timeZone`, `offsetMinutes` from now. */
export function getLocalTime(timeZone: string, offsetMinutes = 0): { date: string; time: string } {
  const instant = new Date(Date.now() + offsetMinutes * 60_000);
  // The Swedish locale formats as ISO 8601.
  return {
    date: instant.toLocaleDateString('sv-SE', { timeZone }),
    time: instant.toLocaleTimeString('sv-SE', { timeZone, timeStyle: 'short' }),
  };
}

/** A zone where it is now 10:00 to 13:59, so that no test meets midnight or a clock change. */
export function findMiddayTimeZone(): string {
  const timeZone = FIXED_OFFSET_TIME_ZONES.find((candidate) => {
    const { time } = getLocalTime(candidate);
    return time >= '10:00' && time < '14:00';
  });
  // No zone matches only if the hour changed during the search.
  return timeZone ?? findMiddayTimeZone();
}
