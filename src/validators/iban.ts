import { countrySpecs, isValidIBAN } from 'ibantools';
import { z } from 'zod';

import { t } from '@/i18n';

function describeInvalidIban(iban: string): string {
  const country = iban.slice(0, 2);
  const expectedLength = countrySpecs[country]?.chars;
  if (!expectedLength) return t('profile.iban.unknownCountry');
  if (iban.length === expectedLength) return t('errors.invalid_iban');
  return t('profile.iban.wrongLength', { country, expectedLength, length: iban.length });
}

/** An empty field becomes null, which removes the IBAN. */
export const bankAccountSchema = z.object({
  iban: z
    .string()
    .transform((text) => text.replace(/\s/g, '').toUpperCase() || null)
    .refine((iban) => iban === null || isValidIBAN(iban), {
      error: ({ input }) => describeInvalidIban(String(input)),
    }),
});
