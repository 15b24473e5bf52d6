import * as fc from 'fast-check';

import { bankAccountSchema } from './iban';

const IBAN = 'DE89370400440532013000';

function parseIban(iban: string) {
  return bankAccountSchema.safeParse({ iban });
}

test('spaces and lower case are accepted', () => {
  expect(parseIban(' de89 3704 0044\u00a00532 0130 00').data).toEqual({ iban: IBAN });
});

test('an empty field removes the IBAN', () => {
  expect(parseIban(' ').data).toEqual({ iban: null });
});

test.each([
  ['89370400440532013000', 'An IBAN starts with a country code, like DE or GB.'],
  ['DE5137040044053201300', 'An IBAN that starts with DE has 22 characters. This one has 21.'],
  ['DE88370400440532013000', expect.stringContaining("isn't a valid IBAN")],
])('%s is refused with its cause', (iban, message) => {
  expect(parseIban(iban).error.issues).toMatchObject([{ message }]);
});

test('any one mistyped digit is refused', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 21 }), fc.integer({ min: 1, max: 9 }), (index, step) => {
      const digit = (Number(IBAN[index]) + step) % 10;
      const mistyped = `${IBAN.slice(0, index)}${digit}${IBAN.slice(index + 1)}`;
      expect(parseIban(mistyped).success).toBe(false);
    }),
    { seed: 1 },
  );
});
