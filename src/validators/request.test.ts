import { advanceSchema, offlineOvertimeSchema } from './request';

function parseAmount(amount: string) {
  return advanceSchema.safeParse({ amount, currency: 'EUR', reason: 'Car repair' }).data?.amount;
}

test('an amount with a decimal comma is sent as exact text', () => {
  expect(parseAmount('99,50')).toBe('99.50');
});

test.each(['0', '0.00', '-5', '1.234', ''])('the amount "%s" is refused', (amount) => {
  expect(parseAmount(amount)).toBeUndefined();
});

test.each([
  ['08:00', true],
  ['08:01', false],
  ['20:00', false],
])('offline, overtime from 20:00 to %s is valid: %s', (endTime, isValid) => {
  const employee = { id: 'maya', name: 'Maya Demir' };
  const values = { employee, date: '2027-03-01', startTime: '20:00', endTime, note: '' };

  expect(offlineOvertimeSchema.safeParse(values).success).toBe(isValid);
});
