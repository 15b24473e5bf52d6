import { z } from 'zod';

import { t } from '@/i18n';
import type { Attachment } from '@/services/files';
import { countPlannedMinutes } from '@/utils/plannedTimes';

import {
  buildNumberField,
  choiceField,
  freeTextField,
  nameField,
  optionalFreeTextField,
} from './fields';
import { referenceField } from './references';

const MAX_OVERTIME_MINUTES = 12 * 60;
const MAX_REPORT_DAYS = 366;

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid', 'other'] as const;
export const HALF_DAYS = ['am', 'pm'] as const;

export const leaveSchema = z
  .object({
    employee: referenceField,
    leaveType: z.enum(LEAVE_TYPES),
    startDate: choiceField,
    endDate: choiceField,
    isHalfDay: z.boolean(),
    half: z.enum(HALF_DAYS),
    note: optionalFreeTextField,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: t('errors.leave_range'),
  });

/** The server checks the length, which daylight saving can change. */
export const overtimeSchema = z.object({
  employee: referenceField,
  date: choiceField,
  startTime: choiceField,
  endTime: choiceField,
  note: optionalFreeTextField,
});

/** A queued request would be refused only later, so its wall-clock length is checked at once. */
export const offlineOvertimeSchema = overtimeSchema.refine(
  ({ startTime, endTime }) => countPlannedMinutes(startTime, endTime) <= MAX_OVERTIME_MINUTES,
  { path: ['endTime'], message: t('errors.overtime_duration') },
);

export const advanceSchema = z.object({
  // It stays text, so that no binary fraction reaches the server.
  amount: z
    .string()
    .trim()
    .regex(/^\d{1,12}([.,]\d{1,2})?$/, t('requests.form.invalidAmount'))
    .transform((text) => text.replace(',', '.'))
    .refine((text) => Number(text) > 0, t('requests.form.invalidAmount')),
  currency: z.string(),
  reason: freeTextField,
});

export const visitSchema = z.object({
  date: choiceField,
  clinicName: nameField,
  reportDays: buildNumberField(0, MAX_REPORT_DAYS).refine(
    Number.isInteger,
    t('requests.form.invalidReportDays'),
  ),
  photo: z.custom<Attachment | null>(),
});

export const resignationSchema = z.object({ lastWorkingDay: choiceField, reason: freeTextField });

export const reasonSchema = z.object({ reason: freeTextField });
