import { render, screen, userEvent } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const renderError = new Error('render failed');

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) throw renderError;
  return <Text>Home</Text>;
}

function createBoundary(shouldThrow: boolean, onError = jest.fn()) {
  return (
    <ErrorBoundary onError={onError}>
      <Content shouldThrow={shouldThrow} />
    </ErrorBoundary>
  );
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a render error is reported', () => {
  const onError = jest.fn();

  render(createBoundary(true, onError));

  expect(onError.mock.calls).toEqual([[renderError]]);
});

test('Retry renders the children again', async () => {
  render(createBoundary(true));
  screen.rerender(createBoundary(false));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
