import { render, screen } from '@testing-library/react-native';

import { BatchSummary } from './BatchSummary';

test("a person's conflicts share one row", () => {
  const conflicts = [
    { employeeName: 'Maya Demir', date: '2094-03-01', reason: 'leave' },
    { employeeName: 'Omar Haddad', date: '2094-03-01', reason: 'overlap' },
    { employeeName: 'Maya Demir', date: '2094-03-02', reason: 'overlap' },
  ];
  const preview = { shiftCount: 1, employeeCount: 1, conflictCount: 3, conflicts };

  render(<BatchSummary preview={preview} isChange={false} />);

  expect(screen.getByText('Maya Demir')).toBeOnTheScreen();
  expect(
    screen.getByText('1 Mar 2094 · On leave 2 Mar 2094 · Has another shift'),
  ).toBeOnTheScreen();
});
