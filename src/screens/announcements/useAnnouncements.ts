import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, usePagedQuery, type PagedQuery } from '@/hooks/useApiQuery';
import { useHome } from '@/hooks/useHome';
import type {
  AnnouncementDetail,
  AnnouncementSummary,
  PageAnnouncementReader,
  PageAnnouncementSummary,
} from '@/services/generated/api';

export function useAnnouncements(): PagedQuery<PageAnnouncementSummary> {
  return usePagedQuery({
    queryKey: ['announcements'],
    collections: ['announcements'],
    isPersisted: true,
    fetchPage: (api, cursor) => api.GET('/announcements', { params: { query: { cursor } } }),
  });
}

export function useAnnouncementDetail(
  id: string,
  { isEnabled = true } = {},
): UseQueryResult<AnnouncementDetail> {
  return useApiQuery({
    queryKey: ['announcement', id],
    collections: ['announcements'],
    isEnabled,
    fetchData: (api) =>
      api.GET('/announcements/{id}', { params: { path: { id }, query: { includeReadBy: false } } }),
  });
}

/** Looks in the two persisted queries. Loading the list here keeps it reachable offline later. */
export function useCachedAnnouncement(id: string): AnnouncementSummary | undefined {
  const listed = useAnnouncements().data?.pages.flatMap((page) => page.items) ?? [];
  const unread = useHome().data?.announcements.unread ?? [];
  return [...listed, ...unread].find((announcement) => announcement.id === id);
}

export function useAnnouncementReaders(
  id: string,
  hasRead: boolean,
): PagedQuery<PageAnnouncementReader> {
  return usePagedQuery({
    queryKey: ['announcementReaders', id, hasRead],
    collections: ['announcements', 'employees'],
    fetchPage: (api, cursor) =>
      api.GET('/announcements/{id}/readers', {
        params: { path: { id }, query: { cursor, hasRead } },
      }),
  });
}
