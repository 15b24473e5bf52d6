import type { EmployeeSummary } from '@/services/generated/api';

/** "Security Officer · Operations". Empty when the employee has neither. */
export function describeJob({ titleName, departmentName }: EmployeeSummary): string {
  return [titleName, departmentName].filter(Boolean).join(' · ');
}
