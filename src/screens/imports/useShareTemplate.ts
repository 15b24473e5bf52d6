import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showToast';
import { useDevice } from '@/device';
import { useOnlineMutation } from '@/hooks/useOnlineMutation';
import { t } from '@/i18n';
import { XLSX_MIME_TYPE } from '@/services/files';

export function useShareTemplate(): { shareTemplate(): void; isBusy: boolean } {
  const { fileStore } = useDevice();
  const download = useOnlineMutation<void, ArrayBuffer>({
    collections: [],
    send: (api) => api.GET('/imports/staff/template', { parseAs: 'arrayBuffer' }),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      fileStore.shareFile({
        name: t('imports.start.templateFileName'),
        mimeType: XLSX_MIME_TYPE,
        bytes: new Uint8Array(await download.mutateAsync()),
      }),
    onError: showErrorToast,
  });
  return { shareTemplate: () => mutate(), isBusy: isPending };
}
