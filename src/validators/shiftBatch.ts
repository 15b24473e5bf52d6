import { z } from 'zod';

import { t } from '@/i18n';
import type { CopyWeekPlan, RepeatPlan } from '@/services/generated/api';
import { WEEKDAYS } from '@/utils/weekdays';
import { getWeekStart } from '@/utils/weeks';

import { choiceField } from './fields';
import { optionalReferenceField, referenceField } from './references';
import type { ShiftValues } from './shift';

export const MAX_ROTATION_DAYS = 31;
export const AUDIENCES = ['people', 'department', 'everyone'] as const;
export const PATTERNS = ['once', 'weekdays', 'rotation'] as const;

const repeatFields = z.object({
  audience: z.enum(AUDIENCES),
  employees: z.array(optionalReferenceField.unwrap()),
  department: optionalReferenceField,
  point: referenceField,
  startTime: choiceField,
  endTime: choiceField,
  pattern: z.enum(PATTERNS),
  weekdays: z.array(z.number()),
  daysOn: choiceField,
  daysOff: choiceField,
  date: choiceField,
  lastDate: z.string(),
});

/** `when` makes the rule run beside other fields' errors, so that all of them show at once. */
function buildRuleOptions(field: string, error: string): z.core.$ZodCustomParams {
  return { path: [field], error, when: () => true };
}

function buildPattern(fields: z.output<typeof repeatFields>): RepeatPlan['pattern'] {
  if (fields.pattern === 'rotation') {
    return { type: 'rotation', daysOn: Number(fields.daysOn), daysOff: Number(fields.daysOff) };
  }
  return { type: 'weekdays', weekdays: fields.pattern === 'once' ? WEEKDAYS : fields.weekdays };
}

export const repeatSchema = repeatFields
  .refine(
    ({ audience, employees }) => audience !== 'people' || employees.length > 0,
    buildRuleOptions('employees', t('schedule.repeat.peopleRequired')),
  )
  .refine(
    ({ audience, department }) => audience !== 'department' || department !== null,
    buildRuleOptions('department', t('forms.choiceRequired')),
  )
  .refine(
    ({ pattern, weekdays }) => pattern !== 'weekdays' || weekdays.length > 0,
    buildRuleOptions('weekdays', t('schedule.repeat.weekdaysRequired')),
  )
  .refine(
    ({ pattern, date, lastDate }) => pattern === 'once' || lastDate >= date,
    buildRuleOptions('lastDate', t('schedule.repeat.lastDateRequired')),
  )
  .transform((fields): RepeatPlan => ({
    action: 'repeat',
    employeeIds: fields.audience === 'people' ? fields.employees.map(({ id }) => id) : null,
    departmentId: fields.audience === 'department' ? (fields.department?.id ?? null) : null,
    pointId: fields.point.id,
    firstDate: fields.date,
    lastDate: fields.pattern === 'once' ? fields.date : fields.lastDate,
    startTime: fields.startTime,
    endTime: fields.endTime,
    pattern: buildPattern(fields),
  }));

export type RepeatValues = z.input<typeof repeatSchema>;

export function buildRepeatValues({ employee, ...sharedValues }: ShiftValues): RepeatValues {
  return {
    ...sharedValues,
    audience: 'people',
    employees: employee ? [employee] : [],
    department: null,
    pattern: 'weekdays',
    weekdays: [1, 2, 3, 4, 5],
    daysOn: '4',
    daysOff: '2',
    lastDate: '',
  };
}

export const copyWeekSchema = z
  .object({
    sourceDate: choiceField,
    targetDate: choiceField,
    department: optionalReferenceField,
    point: optionalReferenceField,
  })
  .refine(
    ({ sourceDate, targetDate }) => getWeekStart(sourceDate) !== getWeekStart(targetDate),
    buildRuleOptions('targetDate', t('schedule.copy.sameWeek')),
  )
  .transform((fields): CopyWeekPlan => ({
    action: 'copyWeek',
    sourceDate: getWeekStart(fields.sourceDate),
    targetDate: getWeekStart(fields.targetDate),
    departmentId: fields.department?.id,
    pointId: fields.point?.id,
  }));

export type CopyWeekValues = z.input<typeof copyWeekSchema>;
