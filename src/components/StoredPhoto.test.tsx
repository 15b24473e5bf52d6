import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { StoredPhoto } from './StoredPhoto';

jest.mock('@/hooks/useServices', () => ({
  useConfig: () => ({ apiUrl: 'http://api.test' }),
  useServices: () => ({ token: 'token' }),
}));

beforeEach(() => {
  jest.useFakeTimers();
  render(<StoredPhoto fileUrl="/files/1" />);
});

async function failDownload(): Promise<void> {
  fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'status=503' } });
  await act(() => jest.advanceTimersByTimeAsync(5000));
}

test('a failed download is repeated by a new image', async () => {
  const firstImage = screen.getByLabelText('Photo');

  await failDownload();

  expect(screen.getByLabelText('Photo')).not.toBe(firstImage);
});

test('the third failed download offers Retry', async () => {
  await failDownload();
  await failDownload();

  await failDownload();

  expect(screen.getByText('Retry')).toBeOnTheScreen();
});
