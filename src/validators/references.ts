import { z } from 'zod';

import { t } from '@/i18n';

const referenceSchema = z.object({ id: z.string(), name: z.string() });

/** A picked record. It carries its name, so that a field shows it without a request. */
export type Reference = z.infer<typeof referenceSchema>;

export const optionalReferenceField = referenceSchema.nullable();

export const referenceField = optionalReferenceField.pipe(
  z.object(referenceSchema.shape, t('forms.choiceRequired')),
);

export function toReference(id: string | null, name: string | null): Reference | null {
  return id === null || name === null ? null : { id, name };
}
