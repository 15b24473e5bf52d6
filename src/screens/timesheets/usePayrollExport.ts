import { useMutation } from '@tanstack/react-query';

import { useDevice } from '@/device';
import { useOnlineMutation } from '@/hooks/useOnlineMutation';
import { t } from '@/i18n';
import type { Api } from '@/services/api';
import { describeError } from '@/services/errors';
import { XLSX_MIME_TYPE } from '@/services/files';
import type { PayrollTable } from '@/services/generated/api';

/** The workbook, or one of its tables as CSV. */
export type PayrollFile = 'xlsx' | PayrollTable;

interface PayrollSelection {
  month: string;
  file: PayrollFile;
}

function requestFile(api: Api, { month, file }: PayrollSelection): Promise<{ data?: ArrayBuffer }> {
  const parseAs = 'arrayBuffer';
  return file === 'xlsx'
    ? api.GET('/exports/payroll.xlsx', { params: { query: { month } }, parseAs })
    : api.GET('/exports/payroll.csv', { params: { query: { month, table: file } }, parseAs });
}

function describeFile({ month, file }: PayrollSelection): { name: string; mimeType: string } {
  return file === 'xlsx'
    ? { name: `payroll-${month}.xlsx`, mimeType: XLSX_MIME_TYPE }
    : { name: `payroll-${month}-${file}.csv`, mimeType: 'text/csv' };
}

interface PayrollExport {
  shareFile(selection: PayrollSelection): void;
  /** Ignores a download in progress, so that no share sheet appears unasked. */
  cancelExport(): void;
  isBusy: boolean;
  errorMessage: string | null;
}

export function usePayrollExport(): PayrollExport {
  const { fileStore } = useDevice();
  const sharing = useMutation({
    mutationFn: ({ selection, content }: { selection: PayrollSelection; content: ArrayBuffer }) =>
      fileStore.shareFile({ ...describeFile(selection), bytes: new Uint8Array(content) }),
  });
  const download = useOnlineMutation({ collections: [], send: requestFile });
  const sharingMessage = sharing.isError ? t('timesheets.export.shareFailed') : null;
  return {
    shareFile(selection) {
      sharing.reset();
      download.mutate(selection, {
        onSuccess: (content) => sharing.mutate({ selection, content }),
      });
    },
    cancelExport: download.reset,
    isBusy: download.isPending || sharing.isPending,
    errorMessage: download.isError ? describeError(download.error) : sharingMessage,
  };
}
