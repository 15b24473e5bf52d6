import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormScreen } from '../FormScreen';
import { ChipsField } from './ChipsField';
import { SearchableSelectField } from './SearchableSelectField';
import { SelectField } from './SelectField';

const FIELD_TOP = 900;
const OPTIONS = [{ value: 'day', label: 'Day' }];
const schema = z.object({ kind: z.string().min(1) });

type BoundField = typeof SelectField | typeof SearchableSelectField | typeof ChipsField;

function SheetForm({ KindField, kind }: { KindField: BoundField; kind: string }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { kind } });
  return (
    <BottomSheet
      isVisible
      title="Shift"
      onClose={jest.fn()}
      footer={<Button label="Save" onPress={form.handleSubmit(jest.fn())} />}
    >
      <KindField control={form.control} name="kind" label="Kind" options={OPTIONS} />
    </BottomSheet>
  );
}

function ScreenForm() {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { kind: '' } });
  return (
    <FormScreen submitLabel="Save" onSubmit={form.handleSubmit(jest.fn())}>
      <SelectField control={form.control} name="kind" label="Kind" options={OPTIONS} />
    </FormScreen>
  );
}

async function submitForm(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.runAllTimersAsync());
}

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => {
  jest.useFakeTimers();
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, FIELD_TOP, 358, 76));
});

test.each([SelectField, SearchableSelectField, ChipsField])(
  'a failed submit scrolls a sheet to an invalid %p',
  async (KindField) => {
    render(<SheetForm KindField={KindField} kind="" />);

    await submitForm();

    expect(scrollTo).toHaveBeenLastCalledWith({ y: FIELD_TOP - 16 });
  },
);

test('a failed submit scrolls a form screen to an invalid field', async () => {
  render(<ScreenForm />);

  await submitForm();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: FIELD_TOP - 16 });
});

test('a valid submit does not scroll', async () => {
  render(<SheetForm KindField={SelectField} kind="day" />);

  await submitForm();

  expect(scrollTo).not.toHaveBeenCalled();
});
