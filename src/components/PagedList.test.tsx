import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { ListRow } from './ListRow';
import { PagedList, type Page } from './PagedList';
import { SearchField } from './SearchField';
import { Text } from './Text';

function createPage(names: string[], nextCursor: string | null = null): Page<{ id: string }> {
  return { items: names.map((id) => ({ id })), nextCursor };
}

function renderList(queryFn: () => Promise<Page<{ id: string }>>) {
  const client = new QueryClient();
  function List() {
    const query = useInfiniteQuery(
      {
        queryKey: ['staff'],
        queryFn,
        initialPageParam: '',
        getNextPageParam: (page) => page.nextCursor,
        retry: false,
        gcTime: Infinity,
      },
      client,
    );
    return (
      <PagedList
        query={query}
        header={<SearchField value="" onChangeText={jest.fn()} />}
        empty={<Text>No staff yet</Text>}
        getSectionLabel={(item) => item.id.charAt(0)}
        renderItem={(item) => <ListRow title={item.id} />}
      />
    );
  }
  render(<List />);
  return client;
}

function getCellLayoutHandler(title: string) {
  let node = screen.getByText(title);
  while (!node.props.onLayout) node = node.parent;
  return node.props.onLayout;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a page without items shows the empty state', async () => {
  renderList(async () => createPage([]));

  expect(await screen.findByText('No staff yet')).toBeOnTheScreen();
});

test('a failure is not shown as an empty list', async () => {
  renderList(() => Promise.reject(new Error('failed')));

  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.queryByText('No staff yet')).toBeNull();
});

test('adjacent items with the same label share a section', async () => {
  renderList(async () => createPage(['Lena', 'Luis', 'Maya']));

  await screen.findByText('Maya');

  expect(screen.getAllByRole('heading').map((label) => label.props.children)).toEqual(['L', 'M']);
});

test('the header stays mounted when the rows replace the skeleton', async () => {
  renderList(async () => createPage(['Maya']));
  const searchInput = screen.getByLabelText('Search');

  await screen.findByText('Maya');

  expect(screen.getByLabelText('Search') === searchInput).toBe(true);
});

test('Retry loads a next page that failed', async () => {
  renderList(
    jest
      .fn()
      .mockResolvedValueOnce(createPage(['Lena'], 'page-2'))
      .mockRejectedValueOnce(new Error('failed'))
      .mockResolvedValue(createPage(['Maya'])),
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test.each([
  ['was removed', 'Lena'],
  ['has moved up', 'Maya'],
])('a late layout event of a row that %s is ignored', async (_, remainingName) => {
  const client = renderList(
    jest
      .fn()
      .mockResolvedValueOnce(createPage(['Lena', 'Maya']))
      .mockResolvedValue(createPage([remainingName])),
  );
  await screen.findByText('Maya');
  const onLayout = getCellLayoutHandler('Maya');
  await act(() => client.refetchQueries());
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 64 } } })).not.toThrow();
});
