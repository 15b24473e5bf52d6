import { act, fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/userActions';

const TOTALS = { leaveDays: 4.5, overtimeMinutes: 0, lateCount: 0, accidentCount: 0 };

async function renderReports(totals = TOTALS) {
  const server = new InMemoryServer();
  server.setResponse('get', '/reports', {
    totals,
    buckets: [{ ...TOTALS, date: '2027-01-04' }],
    departments: [
      { ...TOTALS, id: 'facilities', name: 'Facilities', leaveDays: 0.5 },
      { ...TOTALS, id: 'reception', name: 'Reception', leaveDays: 0 },
      { ...TOTALS, id: null, name: null, leaveDays: 4 },
    ],
  });
  const app = await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressControl('tab', 'Reports');
  return app;
}

test('the breakdown lists the departments that have a share, largest first', async () => {
  await renderReports();

  const labels = screen.getAllByRole('progressbar').map((bar) => bar.props['aria-label']);

  expect(labels).toEqual(['No department, 4 days', 'Facilities, 0.5 days']);
});

test('a metric without records has an empty state in place of its chart', async () => {
  await renderReports();
  await pressControl('radio', 'Year');

  await pressButton('Accidents, 0');

  expect(screen.getByText('No accidents in 2027')).toBeOnTheScreen();
});

test('an export that the share sheet refuses says so', async () => {
  const { adapters } = await renderReports();
  jest.spyOn(adapters.fileStore, 'shareFile').mockRejectedValue(new Error('No space left'));
  await pressButton('Export for payroll');

  await pressButton('Export and share');

  expect(await screen.findByText("The file couldn't be shared. Try again.")).toBeOnTheScreen();
});

test('an export is not shared once its sheet has been closed', async () => {
  const { adapters } = await renderReports();
  const shareFile = jest.spyOn(adapters.fileStore, 'shareFile');
  await pressButton('Export for payroll');
  fireEvent.press(screen.getByRole('button', { name: 'Export and share' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(shareFile).not.toHaveBeenCalled();
});

test('a large total has thousands separators', async () => {
  await renderReports({ ...TOTALS, leaveDays: 12480.5 });

  expect(screen.getByRole('button', { name: 'Leave days, 12,480.5' })).toBeOnTheScreen();
});
