import { useDevice, type LocalFile } from '@/device';
import { useOnlineMutation } from '@/hooks/useOnlineMutation';
import { usePickDocument } from '@/hooks/usePickDocument';
import { ApiError, createLocalRefusal } from '@/services/errors';
import { XLSX_MIME_TYPE } from '@/services/files';
import type { DateOrder, StaffImportPreview, StaffImportResult } from '@/services/generated/api';
import { BYTES_PER_MB } from '@/utils/fileSizes';

import { describeImportError } from './importTexts';

export const IMPORT_LIMIT_MB = 5;
/** Phones and mail apps label a CSV file in any of these ways. */
const MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

interface ImportInput {
  file: LocalFile;
  dateOrder?: DateOrder;
}

/** A hire date from the file, with its meaning in each order. */
export interface DateQuestion {
  rowNumber: number;
  value: string;
  dates: Record<DateOrder, string>;
}

export interface PreviewStep extends ImportInput {
  name: 'preview';
  preview: StaffImportPreview;
  errorMessage: string | null;
}

type ImportStep =
  | { name: 'start'; file?: LocalFile; errorMessage: string | null }
  | { name: 'checking'; file: LocalFile }
  | { name: 'dateQuestion'; file: LocalFile; question: DateQuestion }
  | PreviewStep
  | { name: 'importing'; file: LocalFile; personCount: number }
  | { name: 'done'; file: LocalFile; result: StaffImportResult };

export interface StaffImport {
  step: ImportStep;
  chooseFile(): void;
  /** Checks the file again. Without an order, the server asks for one again. */
  setDateOrder(dateOrder?: DateOrder): void;
  confirmImport(): void;
}

function findDateQuestion(error: unknown): DateQuestion | null {
  if (!(error instanceof ApiError) || error.code !== 'import_ambiguous_dates') return null;
  const { rowNumber, value, dayFirst, monthFirst } = error.params;
  return {
    rowNumber: Number(rowNumber),
    value: String(value),
    dates: { day_first: String(dayFirst), month_first: String(monthFirst) },
  };
}

/** The server keeps nothing between the preview and the import, so both send the file. */
export function useStaffImport(): StaffImport {
  const { fileStore } = useDevice();

  async function buildRequest({ file, dateOrder }: ImportInput): Promise<{
    body: { file: string };
    bodySerializer(): FormData;
  }> {
    if (file.sizeBytes > IMPORT_LIMIT_MB * BYTES_PER_MB) {
      throw createLocalRefusal('body_too_large', { limitMb: IMPORT_LIMIT_MB });
    }
    const form = new FormData();
    form.append('file', await fileStore.openFile(file));
    if (dateOrder) form.append('dateOrder', dateOrder);
    return { body: { file: file.name }, bodySerializer: () => form };
  }

  const check = useOnlineMutation<ImportInput, StaffImportPreview>({
    collections: [],
    send: async (api, input) => api.POST('/imports/staff/preview', await buildRequest(input)),
  });
  const commit = useOnlineMutation<ImportInput, StaffImportResult>({
    collections: ['departments', 'employees', 'titles'],
    send: async (api, input) => api.POST('/imports/staff', await buildRequest(input)),
  });
  const input = check.variables;

  function checkFile(nextInput: ImportInput): void {
    commit.reset();
    check.mutate(nextInput);
  }

  function getStep(): ImportStep {
    if (!input) return { name: 'start', errorMessage: null };
    const { file } = input;
    if (check.isPending) return { name: 'checking', file };
    const question = findDateQuestion(check.error);
    if (question) return { name: 'dateQuestion', file, question };
    if (!check.data) return { name: 'start', file, errorMessage: describeImportError(check.error) };
    if (commit.isPending) {
      return { name: 'importing', file, personCount: check.data.newPeople.length };
    }
    if (commit.data) return { name: 'done', file, result: commit.data };
    const errorMessage = commit.error && describeImportError(commit.error);
    return { name: 'preview', ...input, preview: check.data, errorMessage };
  }

  return {
    step: getStep(),
    chooseFile: usePickDocument(MIME_TYPES, (file) => checkFile({ file })),
    setDateOrder: (dateOrder) => input && checkFile({ file: input.file, dateOrder }),
    confirmImport: () => input && commit.mutate(input),
  };
}
