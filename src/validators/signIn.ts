import { z } from 'zod';

import { choiceField, emailField, nameField } from './fields';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  role: z.enum(['manager', 'employee']),
  email: emailField,
});

export type EmailFormValues = z.infer<typeof emailFormSchema>;

export const companySetupSchema = z.object({
  name: nameField,
  managerName: nameField,
  country: choiceField,
  timeZone: choiceField,
});

/** The leading digits of typed or pasted text, such as "123 456". */
export function parseCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
