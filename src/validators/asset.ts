import { z } from 'zod';

import { t } from '@/i18n';
import type { AssetSummary } from '@/services/generated/api';

import { choiceField, nameField, optionalNameField } from './fields';
import { referenceField, type Reference } from './references';

export const assetSchema = z
  .object({
    employee: referenceField,
    item: nameField,
    serial: optionalNameField,
    givenAt: choiceField,
    returnedAt: z.string(),
  })
  .refine(({ givenAt, returnedAt }) => returnedAt === '' || returnedAt >= givenAt, {
    path: ['returnedAt'],
    error: t('errors.returned_before_given'),
  })
  .transform(({ employee, serial, returnedAt, ...fields }) => ({
    ...fields,
    employeeId: employee.id,
    serial: serial || null,
    returnedAt: returnedAt || null,
  }));

export type AssetValues = z.input<typeof assetSchema>;
export type AssetFields = z.output<typeof assetSchema>;

export function buildNewAssetValues(givenAt: string, employee: Reference | null): AssetValues {
  return { employee, item: '', serial: '', givenAt, returnedAt: '' };
}

export function toAssetValues(asset: AssetSummary): AssetValues {
  return {
    employee: { id: asset.employeeId, name: asset.employeeName },
    item: asset.item,
    serial: asset.serial ?? '',
    givenAt: asset.givenAt,
    returnedAt: asset.returnedAt ?? '',
  };
}
