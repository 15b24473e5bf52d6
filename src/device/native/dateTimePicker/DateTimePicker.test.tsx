import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createProps(props) {
  return { title: 'Start', onConfirm: jest.fn(), onDismiss: jest.fn(), ...props };
}

function pickDate(date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  } else {
    fireEvent(screen.UNSAFE_getByType('SystemPicker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test.each([
  ['date', '2027-01-12', '2027-03-05'],
  ['time', '09:00', '23:45'],
])('a picked %s is confirmed as wall-clock text', (mode, value, expected) => {
  const props = createProps({ mode, value });
  render(<DateTimePicker {...props} />);
  pickDate(new Date(2027, 2, 5, 23, 45));
  expect(props.onConfirm).toHaveBeenCalledWith(expected);
});

if (Platform.OS === 'android') {
  test('a render does not reopen the dialog', () => {
    DateTimePickerAndroid.open.mockClear();
    render(<DateTimePicker {...createProps({ mode: 'time', value: '09:00' })} />);
    screen.rerender(<DateTimePicker {...createProps({ mode: 'time', value: '09:00' })} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
