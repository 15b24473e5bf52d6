import { accidentSchema } from './accident';

const VALUES = {
  employee: { id: 'maya', name: 'Maya Demir' },
  date: '2020-03-01',
  time: '08:30',
  location: 'Loading dock',
  description: 'Slipped on ice',
  severity: 'minor',
  witnesses: '',
};

test('each line that is not blank is one witness', () => {
  const { witnesses } = accidentSchema.parse({
    ...VALUES,
    witnesses: ' Lena\r\n\nHaddad,\tOmar\n',
  });

  expect(witnesses).toEqual(['Lena', 'Haddad, Omar']);
});

test('a time in the future is refused beside the time field', () => {
  const { error } = accidentSchema.safeParse({ ...VALUES, date: '2099-01-01' });

  expect(error?.issues).toMatchObject([{ path: ['time'] }]);
});
