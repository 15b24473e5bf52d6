import * as fc from 'fast-check';

import { useCompanyClockStore } from '@/stores/companyClockStore';

import { formatDateTime, formatDuration, getToday, toCompanyInstant } from './dates';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T23:30:00Z') });
  useCompanyClockStore.setState({ utcOffsetMinutes: 60 });
});

test("today follows the company's offset", () => {
  expect(getToday()).toBe('2027-03-02');
});

test.each([
  ['2027-03-02T16:00:00+01:00', 'Today 16:00'],
  ['2027-03-03T08:00:00+01:00', 'Tomorrow 08:00'],
  ['2027-07-13T18:00:00+02:00', 'Tue 13 Jul 18:00'],
  ['2025-01-22T09:00:00+01:00', '22 Jan 2025 09:00'],
])('%s reads as %s', (instant, expectedText) => {
  expect(formatDateTime(instant)).toBe(expectedText);
});

test.each([
  [0, '0m'],
  [480, '8h'],
  [588, '9h 48m'],
])('%i minutes read as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('a company instant denotes the same moment at any offset', () => {
  const property = fc.property(
    fc.integer({ min: 1e12, max: 4e12 }),
    fc.integer({ min: -720, max: 840 }),
    (epochMs, utcOffsetMinutes) => {
      useCompanyClockStore.setState({ utcOffsetMinutes });
      expect(Date.parse(toCompanyInstant(epochMs))).toBe(epochMs);
    },
  );

  fc.assert(property, { seed: 1 });
});
