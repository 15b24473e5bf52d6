import { suggestOvertimeType } from './overtime';

const HOLIDAYS = [{ date: '2027-05-01', name: 'Labor Day' }];

test.each([
  ['2027-05-01', '22:00', '02:00', 'holiday'],
  ['2027-05-02', '22:00', '02:00', 'weekend'],
  ['2027-05-03', '20:00', '02:00', 'night'],
  ['2027-05-03', '05:00', '08:00', 'night'],
  ['2027-05-03', '17:00', '22:00', 'weekday'],
])('%s from %s to %s suggests %s', (date, startTime, endTime, expectedType) => {
  expect(suggestOvertimeType({ date, startTime, endTime }, HOLIDAYS)).toBe(expectedType);
});
