import { z } from 'zod';

import { t } from '@/i18n';

import { buildNumberField, choiceField, freeTextField, nameField } from './fields';

const MAX_ADJUSTED_DAYS = 366;

export const ADJUSTMENT_DIRECTIONS = ['add', 'deduct'] as const;

export const adjustmentSchema = z
  .object({
    direction: z.enum(ADJUSTMENT_DIRECTIONS),
    days: buildNumberField(0.5, MAX_ADJUSTED_DAYS).refine(
      (days) => Number.isInteger(days * 2),
      t('leave.adjustments.invalidDays'),
    ),
    year: choiceField,
    reason: freeTextField,
  })
  .transform(({ direction, days, year, reason }) => ({
    days: direction === 'add' ? days : -days,
    year: Number(year),
    reason,
  }));

export const holidaySchema = z.object({ date: choiceField, name: nameField });
