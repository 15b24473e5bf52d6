import { act, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { BYTES_PER_MB } from '@/utils/fileSizes';
import { PDF_LIMIT_MB } from '@/validators/announcement';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const ANNOUNCEMENT = {
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  title: 'Winter safety rules',
  fileUrl: '/files/16fd2706-8baf-433b-82eb-8c7fada847da',
  sizeBytes: 4000,
  uploadedAt: '2027-01-11T09:15:00+01:00',
  authorName: 'Daniel Okafor',
  isRead: false,
  readCount: null,
};
const BANNER_NAME = /New: Winter safety rules/;

async function renderOfflineHome({ isDownloaded }) {
  const server = new InMemoryServer();
  if (isDownloaded) server.setResponse('get', '/files/{id}', undefined);
  const app = await renderApp({ server, home: { announcements: { unread: [ANNOUNCEMENT] } } });
  act(() => app.device.setAirplaneMode(true));
  return app;
}

async function renderFormWithFile(file) {
  const server = new InMemoryServer();
  // The empty state would add a second button of the same name.
  server.addRecords('/announcements', [ANNOUNCEMENT]);
  const app = await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressButton(/Announcements/);
  await pressButton('New announcement');
  app.device.presentFile(file);
  await pressButton(/Choose a PDF/);
  return app;
}

test('an announcement opened offline stays read after a restart', async () => {
  const { restartApp } = await renderOfflineHome({ isDownloaded: true });
  await pressButton(BANNER_NAME);

  await restartApp();

  expect(screen.getByText('1 record is waiting to be sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
});

test('an announcement that could not be shown stays unread', async () => {
  await renderOfflineHome({ isDownloaded: false });
  await pressButton(BANNER_NAME);
  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
});

test('a PDF that could not be downloaded offline loads on reconnect', async () => {
  const { server, device } = await renderOfflineHome({ isDownloaded: false });
  await pressButton(BANNER_NAME);
  await screen.findByText('Not on this phone yet');
  server.setResponse('get', '/files/{id}', undefined);

  await act(async () => device.setAirplaneMode(false));

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen(),
  );
});

test('a PDF that needs a password is refused with that reason, and the title is kept', async () => {
  const { server } = await renderFormWithFile(new File(['%PDF-'], 'Winter_rules.pdf'));
  server.setRefusal('post', '/files', { code: 'pdf_password' });

  await pressButton('Publish');

  expect(screen.getByText(/This PDF needs a password/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Winter rules');
});

test('a submit with a PDF over the limit scrolls to the error', async () => {
  const content = new Uint8Array(PDF_LIMIT_MB * BYTES_PER_MB + 1);
  await renderFormWithFile(new File([content], 'Winter_rules.pdf'));
  const measureLayout = jest.mocked(View.prototype.measureLayout).mockClear();

  await pressButton('Publish');

  await waitFor(() => expect(measureLayout).toHaveBeenCalled());
});
