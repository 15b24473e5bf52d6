import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

test.each([
  ['employee', 'Clock in within seconds'],
  ['manager', 'Bring your team in'],
] as const)('a new %s sees the pages of that role', async (role, title) => {
  await renderApp({ account: buildAccount({ role }), hasSeenWelcome: false });
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('skipped pages stay away after a restart', async () => {
  const { restartApp } = await renderApp({ hasSeenWelcome: false });
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  await restartApp();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the button of the last page opens Home', async () => {
  await renderApp({ hasSeenWelcome: false });
  // The event bubbles from the page to the pager.
  fireEvent.scroll(screen.getByText('Clock in within seconds'), {
    nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
