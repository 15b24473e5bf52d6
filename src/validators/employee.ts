import { z } from 'zod';

import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';

import { buildNumberField, choiceField, emailField, nameField } from './fields';
import { optionalReferenceField, toReference } from './references';

export const employeeSchema = z
  .object({
    fullName: nameField,
    email: emailField,
    role: z.enum(['employee', 'manager']),
    department: optionalReferenceField,
    title: optionalReferenceField,
    hireDate: choiceField,
    annualLeaveDays: buildNumberField(0, 366).pipe(
      z.number().multipleOf(0.5, t('staff.invalidLeaveDays')),
    ),
    workingDays: z.array(z.number()).min(1, t('staff.workingDaysRequired')),
    worksOnHolidays: z.boolean(),
    sendInvitation: z.boolean().optional(),
  })
  .transform(({ department, title, ...fields }) => ({
    ...fields,
    departmentId: department?.id ?? null,
    titleId: title?.id ?? null,
  }));

export type EmployeeValues = z.input<typeof employeeSchema>;
export type EmployeeFields = z.output<typeof employeeSchema>;

export function buildNewEmployeeValues(hireDate: string): EmployeeValues {
  return {
    fullName: '',
    email: '',
    role: 'employee',
    department: null,
    title: null,
    hireDate,
    // The allowance depends on the country and the contract, so it has no default.
    annualLeaveDays: '',
    workingDays: [1, 2, 3, 4, 5],
    worksOnHolidays: false,
    sendInvitation: true,
  };
}

export function toEmployeeValues(employee: EmployeeDetail): EmployeeValues {
  return {
    fullName: employee.fullName,
    email: employee.email,
    role: employee.role,
    department: toReference(employee.departmentId, employee.departmentName),
    title: toReference(employee.titleId, employee.titleName),
    hireDate: employee.hireDate,
    annualLeaveDays: String(employee.annualLeaveDays),
    workingDays: employee.workingDays,
    worksOnHolidays: employee.worksOnHolidays,
  };
}
