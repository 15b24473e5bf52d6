import { useDevice } from '@/device';
import { useOnlineMutation } from '@/hooks/useOnlineMutation';
import { t } from '@/i18n';

const MAX_FILE_NAME_LENGTH = 40;

export interface ReportPeriod {
  fromDate: string;
  toDate: string;
}

/** Downloads a route's PDF and opens the share sheet. */
export function useShareReport(
  routeId: string,
  routeName: string,
): (period: ReportPeriod) => Promise<void> {
  const { fileStore } = useDevice();
  const { mutateAsync: downloadReport } = useOnlineMutation({
    collections: [],
    send: (api, period: ReportPeriod) =>
      api.GET('/exports/patrol-report', {
        params: { query: { routeId, ...period } },
        parseAs: 'arrayBuffer',
      }),
  });
  return async (period) => {
    const bytes = new Uint8Array(await downloadReport(period));
    const name = Array.from(routeName).slice(0, MAX_FILE_NAME_LENGTH).join('');
    await fileStore.shareFile({
      name: `${t('patrols.report.fileName', { name, ...period })}.pdf`,
      mimeType: 'application/pdf',
      bytes,
    });
  };
}
