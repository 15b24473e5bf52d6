import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/device';
import { useConfig, useServices } from '@/hooks/useServices';
import type { AnnouncementSummary } from '@/services/generated/api';

/** Resolves to the URI of the cached PDF, which is downloaded on first use. */
export function usePdfFile(
  { id, fileUrl }: AnnouncementSummary,
  { isEnabled = true } = {},
): UseQueryResult<string> {
  const { fileStore } = useDevice();
  const { apiUrl } = useConfig();
  const { token } = useServices();
  return useQuery({
    queryKey: ['announcementFile', id],
    queryFn: () =>
      fileStore.downloadFile({
        url: apiUrl + fileUrl,
        headers: { Authorization: `Bearer ${token}` },
        fileName: `announcement-${id}.pdf`,
      }),
    enabled: isEnabled,
    // The cached copy needs no connection.
    networkMode: 'always',
    retry: false,
    // The file never changes, and a refetch would reload the open document. A failed download
    // stays stale, so that it is repeated on reconnect.
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
    // The system can evict the copy, so each opening asks the file store again.
    gcTime: 0,
  });
}
