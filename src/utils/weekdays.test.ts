import { formatWeekdays } from './weekdays';

test.each([
  [[1, 2, 3, 4, 5], 'Mon – Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('%p reads as %p', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
