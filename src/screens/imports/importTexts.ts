import { t, type TranslationKey } from '@/i18n';
import { ApiError, describeError } from '@/services/errors';
import type { ImportColumn, ImportNewPerson, ImportProblem } from '@/services/generated/api';
import { formatDate } from '@/utils/dates';

const MAX_LISTED_NAME_COUNT = 12;

/** "10,000" */
export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** For a plural group whose texts show the count as `%{number}`. */
export function translateCount(key: TranslationKey, count: number): string {
  return t(key, { count, number: formatCount(count) });
}

export function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  if (hiddenCount <= 0) return listedNames;
  return t('imports.preview.andMore', { names: listedNames, number: formatCount(hiddenCount) });
}

function formatColumns(columns: ImportColumn[]): string {
  return columns.map((column) => t(`imports.columns.${column}`)).join(', ');
}

export function describeImportError(error: unknown): string {
  if (error instanceof ApiError && error.code === 'import_missing_columns') {
    const columns = formatColumns(error.params.columns as ImportColumn[]);
    return t('imports.start.missingColumns', { columns });
  }
  return describeError(error);
}

export function describeProblem({ cause, column, value, firstRowNumber }: ImportProblem): string {
  if (cause === 'extra_cells' || column === null) return t('imports.problems.extra_cells');
  if (cause === 'invalid') return t(`imports.problems.invalid.${column}`, { value });
  return t(`imports.problems.${cause}`, { column: formatColumns([column]), value, firstRowNumber });
}

/** "Hired 25 Feb 2024 · 26 leave days, 2.5 used" */
export function describeTerms(person: ImportNewPerson): string {
  const { hireDate, annualLeaveDays, usedLeaveDays } = person;
  const hired = t('imports.preview.hired', { date: formatDate(hireDate) });
  const leave = t('imports.preview.leaveDays', { count: annualLeaveDays });
  const used = usedLeaveDays ? `, ${t('imports.preview.usedDays', { days: usedLeaveDays })}` : '';
  return `${hired} · ${leave}${used}`;
}
