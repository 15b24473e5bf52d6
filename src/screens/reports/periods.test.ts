import { getDateRange, stepMonth } from './periods';

test.each([
  ['month', '2027-01', -1, '2026-12'],
  ['month', '2026-12', 1, '2027-01'],
  ['year', '2027-03', -1, '2026-03'],
] as const)('stepping the %s of %s by %d gives %s', (unit, month, stepCount, expected) => {
  expect(stepMonth({ unit, month }, stepCount)).toBe(expected);
});

test.each([
  ['month', '2028-02', '2028-02-01', '2028-02-29'],
  ['year', '2027-03', '2027-01-01', '2027-12-31'],
] as const)('the %s of %s runs from %s to %s', (unit, month, fromDate, toDate) => {
  expect(getDateRange({ unit, month })).toEqual({ fromDate, toDate });
});
