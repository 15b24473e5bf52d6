/** Field rules shared by the forms. The limits are the server's. */
import { z } from 'zod';

import { t } from '@/i18n';

const MAX_NAME_LENGTH = 200;
const MAX_FREE_TEXT_LENGTH = 5000;

/** The server refuses control characters in a name, and pasted text can contain them. */
export function toSingleLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}

function limitLength(field: z.ZodString, max: number): z.ZodString {
  return field.max(max, t('forms.tooLong', { max }));
}

export const optionalNameField = limitLength(z.string().overwrite(toSingleLine), MAX_NAME_LENGTH);
export const nameField = optionalNameField.min(1, t('forms.required'));
export const optionalFreeTextField = limitLength(z.string().trim(), MAX_FREE_TEXT_LENGTH);
export const freeTextField = optionalFreeTextField.min(1, t('forms.required'));

/** A picked id, date or time, which is the empty string until chosen. */
export const choiceField = z.string().min(1, t('forms.choiceRequired'));

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('forms.invalidEmail'));

/** Typed digits with a decimal point or a decimal comma, whichever the keypad offers. */
export function buildNumberField(min: number, max: number): z.ZodType<number, string> {
  const message = t('forms.invalidNumber', { min, max });
  return z
    .string()
    .trim()
    .regex(/^-?\d+([.,]\d+)?$/, message)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(min, message).max(max, message));
}
