import { act, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { confirmAction } from './confirmAction';
import { OverlayHost } from './OverlayHost';
import { showToast } from './showToast';

function createApp(...openSheets: string[]) {
  return (
    <>
      {['First', 'Second'].map((title) => (
        <BottomSheet
          key={title}
          title={title}
          isVisible={openSheets.includes(title)}
          onClose={jest.fn()}
        >
          {null}
        </BottomSheet>
      ))}
      <OverlayHost />
    </>
  );
}

async function openConfirmation(title = 'Delete this task?') {
  const onAnswer = jest.fn();
  await act(async () => {
    void confirmAction({ title, confirmLabel: 'Delete' }).then(onAnswer);
  });
  return onAnswer;
}

// The toast library animates on timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves the confirmation to %s', async (name, expected) => {
  render(createApp());
  const onAnswer = await openConfirmation();

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

test('a second confirmation cancels the first', async () => {
  render(createApp());
  const onAnswer = await openConfirmation();

  await openConfirmation('Delete this route?');

  expect(onAnswer.mock.calls).toEqual([[false]]);
});

test('a confirmation is presented from the open sheet', async () => {
  render(createApp('First'));
  const sheetModal = screen.UNSAFE_getByType(Modal);

  await openConfirmation();

  expect(within(sheetModal).getByText('Delete this task?')).toBeOnTheScreen();
});

test('on iOS, a sheet and its confirmation share one native modal', async () => {
  render(createApp('First'));

  await openConfirmation();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('a closing sheet stays presented under its confirmation', async () => {
  render(createApp('First'));
  await openConfirmation();

  screen.rerender(createApp());

  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('a closing sheet is dismissed after its confirmation', async () => {
  render(createApp('First'));
  await openConfirmation();
  screen.rerender(createApp());

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a toast outlives the sheet that raised it', async () => {
  render(createApp('First'));
  act(() => showToast({ tone: 'success', message: 'Saved' }));

  screen.rerender(createApp());

  await waitFor(() => expect(screen.queryByText('First')).toBeNull());
  expect(screen.getByRole('alert', { name: 'Saved' })).toBeOnTheScreen();
});

test('a sibling sheet waits while another is open', () => {
  render(createApp('First', 'Second'));

  expect(screen.queryByText('Second')).toBeNull();
});

test('a sibling sheet opens once the other has closed', async () => {
  render(createApp('First'));

  screen.rerender(createApp('Second'));

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});
