import { z } from 'zod';

import { t } from '@/i18n';

import { buildNumberField, choiceField, freeTextField, nameField } from './fields';

const MAX_ADJUSTED_DAYS = 366;

export const ADJUSTMENT_DIRECTIONS = ['add', 'deduct'] as const;

type AdjustmentDirection = (typeof ADJUSTMENT_DIRECTIONS)[number];

const adjustedDaysField = buildNumberField(0.5, MAX_ADJUSTED_DAYS).refine(
  (days) => Number.isInteger(days * 2),
  t('leave.adjustments.invalidDays'),
);

function applyDirection(direction: AdjustmentDirection, days: number): number {
  return direction === 'add' ? days : -days;
}

/** The signed number of days, or 0 while `daysText` is invalid. */
export function getDayChange(direction: AdjustmentDirection, daysText: string): number {
  return applyDirection(direction, adjustedDaysField.safeParse(daysText).data ?? 0);
}

export const adjustmentSchema = z
  .object({
    direction: z.enum(ADJUSTMENT_DIRECTIONS),
    days: adjustedDaysField,
    year: choiceField,
    reason: freeTextField,
  })
  .transform(({ direction, days, year, reason }) => ({
    days: applyDirection(direction, days),
    year: Number(year),
    reason,
  }));

export const holidaySchema = z.object({ date: choiceField, name: nameField });
