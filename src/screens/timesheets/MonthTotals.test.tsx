import { render, screen } from '@testing-library/react-native';

import type { TimesheetSummary } from '@/services/generated/api';

import { MonthTotals } from './MonthTotals';

const SUMMARY: TimesheetSummary = {
  id: 'maya',
  employeeName: 'Maya Demir',
  departmentName: null,
  plannedMinutes: 960,
  workedMinutes: 900,
  breakMinutes: 60,
  workedCount: 2,
  missedCount: 0,
  lateCount: 0,
  lateMinutes: 0,
  unreviewedCount: 0,
  overtimeMinutes: 0,
  weekdayOvertimeMinutes: 0,
  weekendOvertimeMinutes: 0,
  holidayOvertimeMinutes: 0,
  nightOvertimeMinutes: 0,
  leaveDays: 0,
  annualLeaveDays: 0,
  sickLeaveDays: 0,
  unpaidLeaveDays: 0,
  otherLeaveDays: 0,
  reportDays: 0,
};

test('the worked time is compared with the planned time', () => {
  render(<MonthTotals summary={SUMMARY} />);

  expect(screen.getByRole('progressbar', { name: '15h of 16h planned' })).toBeOnTheScreen();
});

test('only the exceptions that occurred are listed', () => {
  render(<MonthTotals summary={{ ...SUMMARY, lateCount: 2, lateMinutes: 35 }} />);

  expect(screen.getByText('2 times, 35m in all')).toBeOnTheScreen();
  expect(screen.queryByText('Shifts missed')).toBeNull();
});

test('a month without shifts says so', () => {
  render(
    <MonthTotals summary={{ ...SUMMARY, plannedMinutes: 0, workedMinutes: 0, workedCount: 0 }} />,
  );

  expect(screen.getByText('No shifts')).toBeOnTheScreen();
});
