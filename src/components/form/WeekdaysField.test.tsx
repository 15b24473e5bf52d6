import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { WeekdaysField } from './WeekdaysField';

test.each([
  ['Tue', [1, 2, 5]],
  ['Mon', [5]],
])('pressing %s changes Monday and Friday to %p', (name, expected) => {
  const form = renderHook(() => useForm({ defaultValues: { days: [1, 5] } })).result.current;
  render(<WeekdaysField control={form.control} name="days" label="Days" />);

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(form.getValues('days')).toEqual(expected);
});
