import { showErrorToast } from '@/components/showToast';
import { t } from '@/i18n';
import type { PageNotificationSummary, ReadReceipt } from '@/services/generated/api';
import { markNotificationRead } from '@/services/operations/notifications';

import { usePagedQuery, type PagedQuery } from './useApiQuery';
import { useOutbox } from './useOutbox';

export function useNotifications(): PagedQuery<PageNotificationSummary> {
  return usePagedQuery({
    queryKey: ['notifications'],
    collections: ['notifications'],
    fetchPage: (api, cursor) => api.GET('/notifications', { params: { query: { cursor } } }),
  });
}

export function useMarkRead(): (id: string, body?: ReadReceipt) => void {
  const outbox = useOutbox();
  return (id, body = {}) => {
    outbox
      .submitEntry(markNotificationRead, { id, body }, { title: t('notifications.markedRead') })
      .catch(showErrorToast);
  };
}
