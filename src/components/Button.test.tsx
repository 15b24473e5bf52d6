import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a press calls onPress without arguments', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
