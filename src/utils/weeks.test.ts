import { formatWeek, getWeekStart } from './weeks';

test.each([
  ['2027-03-08', '2027-03-08'],
  ['2027-03-14', '2027-03-08'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test.each([
  ['2020-03-11', '9 – 15 Mar 2020'],
  ['2020-03-31', '30 Mar – 5 Apr 2020'],
])('the week of %s reads "%s"', (date, expected) => {
  expect(formatWeek(date)).toBe(expected);
});
