import { z } from 'zod';

import type { ShiftSummary } from '@/services/generated/api';
import { formatTime } from '@/utils/dates';

import { choiceField } from './fields';
import { referenceField, type Reference } from './references';

export const shiftSchema = z
  .object({
    employee: referenceField,
    point: referenceField,
    date: choiceField,
    startTime: choiceField,
    endTime: choiceField,
  })
  .transform(({ employee, point, ...fields }) => ({
    ...fields,
    employeeId: employee.id,
    pointId: point.id,
  }));

export type ShiftValues = z.input<typeof shiftSchema>;
export type ShiftFields = z.output<typeof shiftSchema>;

export function buildNewShiftValues(date: string, employee: Reference | null = null): ShiftValues {
  return { employee, point: null, date, startTime: '09:00', endTime: '17:00' };
}

export function toShiftValues(shift: ShiftSummary): ShiftValues {
  return {
    employee: { id: shift.employeeId, name: shift.employeeName },
    point: { id: shift.pointId, name: shift.pointName },
    date: shift.date,
    startTime: formatTime(shift.plannedStart),
    endTime: formatTime(shift.plannedEnd),
  };
}
