import { z } from 'zod';

import { t } from '@/i18n';
import type {
  ShiftCorrectionCreate,
  ShiftReviewEntryDetail,
  ShiftSummary,
} from '@/services/generated/api';
import { countMinutesBetween, formatTime } from '@/utils/dates';
import { countBreakMinutes } from '@/utils/shiftState';

import { buildNumberField, choiceField, freeTextField } from './fields';

const MAX_BREAK_MINUTES = 1440;

export const correctionSchema = z.object({
  startTime: choiceField,
  endTime: z.string().transform((time) => time || null),
  breakMinutes: buildNumberField(0, MAX_BREAK_MINUTES).refine(
    Number.isInteger,
    t('shiftReviews.form.wholeMinutes'),
  ),
  reason: freeTextField,
});

export const declineSchema = z.object({ reason: freeTextField });

export type CorrectionValues = z.input<typeof correctionSchema>;

/** The requested times, else the recorded, else the planned. A running shift has no end. */
export function buildCorrectionValues(
  shift: ShiftSummary,
  now: string,
  request?: ShiftReviewEntryDetail | null,
): CorrectionValues {
  const isOver = countMinutesBetween(now, shift.plannedEnd) <= 0;
  const end = request?.clockOutAt ?? shift.clockOutAt ?? (isOver ? shift.plannedEnd : null);
  return {
    startTime: formatTime(request?.clockInAt ?? shift.clockInAt ?? shift.plannedStart),
    endTime: end ? formatTime(end) : '',
    breakMinutes: String(
      request?.clockOutAt ? request.breakMinutes : countBreakMinutes(shift, now),
    ),
    reason: '',
  };
}

export function toCorrectionValues(body: ShiftCorrectionCreate): CorrectionValues {
  const { startTime, endTime, breakMinutes = 0, reason } = body;
  return { startTime, endTime: endTime ?? '', breakMinutes: String(breakMinutes), reason };
}
