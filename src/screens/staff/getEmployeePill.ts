import { t } from '@/i18n';
import type { EmployeeSummary } from '@/services/generated/api';
import type { Tone } from '@/theme';
import { getToday } from '@/utils/dates';

/** What sets the employee apart from ordinary current staff, if anything does. */
export function getEmployeePill(employee: EmployeeSummary): { label: string; tone: Tone } | null {
  if (employee.status === 'exited') return { label: t('staff.exited'), tone: 'neutral' };
  if (employee.exitDate) return { label: t('staff.leaving'), tone: 'warning' };
  if (employee.hireDate > getToday()) return { label: t('staff.starting'), tone: 'info' };
  if (employee.role === 'manager') return { label: t('staff.roles.manager'), tone: 'accent' };
  return null;
}
