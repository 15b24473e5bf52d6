import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Select } from './Select';

const options = [
  { value: 'operations', label: 'Operations' },
  { value: 'facilities', label: 'Facilities' },
];

function renderSelect() {
  const onChange = jest.fn();
  render(<Select label="Department" options={options} value="" onChange={onChange} />);
  return onChange;
}

function pickValue(value: string) {
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
}

if (Platform.OS === 'ios') {
  test('Done chooses the first option when the wheel was not moved', async () => {
    const onChange = renderSelect();
    await userEvent.press(screen.getByRole('button', { name: 'Department' }));

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([['operations']]);
  });

  test('closing the sheet drops the position of the wheel', async () => {
    const onChange = renderSelect();
    await userEvent.press(screen.getByRole('button', { name: 'Department' }));
    pickValue('facilities');

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test('a choice in the dialog applies at once', () => {
    const onChange = renderSelect();

    pickValue('facilities');

    expect(onChange.mock.calls).toEqual([['facilities']]);
  });
}
