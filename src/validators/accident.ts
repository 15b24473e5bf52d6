import { z } from 'zod';

import { t } from '@/i18n';
import type { AccidentCreate, AccidentSeverity, AccidentStatus } from '@/services/generated/api';
import { formatTime, getDatePart, getNow } from '@/utils/dates';

import { choiceField, freeTextField, nameField, optionalFreeTextField } from './fields';
import { referenceField, type Reference } from './references';

const MAX_WITNESS_COUNT = 20;

export const SEVERITIES = ['minor', 'lostTime', 'serious'] as const satisfies AccidentSeverity[];
export const STATUSES = ['open', 'investigating', 'closed'] as const satisfies AccidentStatus[];

/** One name per line. */
const witnessesField = z
  .string()
  .transform((text) =>
    text
      .split('\n')
      .map((line) => line.replace(/\s+/g, ' ').trim())
      .filter(Boolean),
  )
  .refine(
    (names) => names.length <= MAX_WITNESS_COUNT,
    t('accidents.tooManyWitnesses', { max: MAX_WITNESS_COUNT }),
  )
  .refine(
    (names) => names.every((name) => nameField.safeParse(name).success),
    t('accidents.witnessTooLong'),
  );

export const accidentSchema = z
  .object({
    employee: referenceField,
    date: choiceField,
    time: choiceField,
    location: nameField,
    description: freeTextField,
    severity: z.string().pipe(z.enum(SEVERITIES, t('forms.choiceRequired'))),
    witnesses: witnessesField,
  })
  // The server checks this too, but a queued report would be refused only much later.
  .refine(({ date, time }) => `${date}T${time}` <= getNow(), {
    path: ['time'],
    message: t('errors.accident_in_future'),
  })
  .transform(({ employee, ...fields }) => ({ ...fields, employeeId: employee.id }));

export const accidentUpdateSchema = z.object({
  status: z.enum(STATUSES),
  note: optionalFreeTextField,
});

export type AccidentValues = z.input<typeof accidentSchema>;

export function buildNewAccidentValues(employee: Reference | null, now: string): AccidentValues {
  return {
    employee,
    date: getDatePart(now),
    time: formatTime(now),
    location: '',
    description: '',
    severity: '',
    witnesses: '',
  };
}

export function toAccidentValues(body: AccidentCreate, employeeName: string): AccidentValues {
  const { employeeId, date, time, location, description, severity, witnesses } = body;
  const employee = { id: employeeId, name: employeeName };
  return { employee, date, time, location, description, severity, witnesses: witnesses.join('\n') };
}
