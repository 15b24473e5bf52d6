import { countPlannedMinutes } from './plannedTimes';

test.each([
  ['09:00', '17:30', 510],
  ['22:00', '06:00', 480],
  ['08:00', '08:00', 1440],
])('%s to %s lasts %i minutes', (startTime, endTime, expected) => {
  expect(countPlannedMinutes(startTime, endTime)).toBe(expected);
});
