import { onlineManager, QueryClient, useQuery } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { QueryContent } from './QueryContent';
import { Text } from './Text';

function renderQuery(queryFn: () => Promise<string>, initialData?: string) {
  const client = new QueryClient();
  function Content() {
    const query = useQuery(
      { queryKey: ['name'], queryFn, initialData, retry: false, gcTime: Infinity },
      client,
    );
    return (
      <>
        <Text>{query.status}</Text>
        <QueryContent query={query}>{(name) => <Text>{name}</Text>}</QueryContent>
      </>
    );
  }
  render(<Content />);
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('a first load shows the skeleton', () => {
  renderQuery(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry after a failure shows the data', async () => {
  renderQuery(jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('Maya'));

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('cached data stays when a refetch fails', async () => {
  renderQuery(() => Promise.reject(new Error('failed')), 'Maya');

  await screen.findByText('error');

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('an offline query without data shows the offline state', () => {
  onlineManager.setOnline(false);

  renderQuery(() => Promise.resolve('Maya'));

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
