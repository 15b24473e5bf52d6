import { z } from 'zod';

import { t } from '@/i18n';

const SEPARATOR_PATTERN = /[\s:-]/g;

export function normalizeTagId(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export const tagIdField = z
  .string()
  .overwrite(normalizeTagId)
  .min(1, t('points.tag.required'))
  .regex(/^([0-9A-F]{2}){4,10}$/, t('points.tag.invalid'));

/** Beacon makers print the 16 bytes with or without hyphens. The result is lowercase, with them. */
export const beaconUuidField = z
  .string()
  .overwrite((text) => text.replace(SEPARATOR_PATTERN, '').toLowerCase())
  .regex(/^[0-9a-f]{32}$/, t('points.invalidBeaconUuid'))
  .transform((hex) => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));
