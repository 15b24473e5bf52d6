import { friendlyFormatIBAN } from 'ibantools';

/** "DE89 3704 0044 0532 0130 00", or the empty string for null. */
export function formatIban(iban: string | null): string {
  return friendlyFormatIBAN(iban ?? '') ?? '';
}

/** "DE•• •••• 3000" */
export function maskIban(iban: string): string {
  return `${iban.slice(0, 2)}•• •••• ${iban.slice(-4)}`;
}
