import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import { ApiError } from '@/services/errors';
import { formatDateTime } from '@/utils/dates';

import { ManagerActions } from './ManagerActions';
import { PageSkeleton, PdfDocument } from './PdfDocument';
import { useAnnouncementDetail, useCachedAnnouncement } from './useAnnouncements';

export function AnnouncementViewerScreen({
  route,
}: StaticScreenProps<{ announcementId: string }>): ReactElement {
  const { announcementId } = route.params;
  const isManager = useIsManager();
  const cached = useCachedAnnouncement(announcementId);
  const query = useAnnouncementDetail(announcementId, { isEnabled: !cached });
  const announcement = cached ?? query.data;
  const isRemoved = query.error instanceof ApiError && query.error.code === 'not_found';

  if (!announcement || isRemoved) {
    return (
      <Screen
        isScrollable={false}
        header={<ScreenHeader title={t('announcements.viewer.title')} />}
      >
        {isRemoved ? (
          <EmptyState
            icon="megaphone-outline"
            tone="neutral"
            title={t('announcements.viewer.removedTitle')}
            message={t('announcements.viewer.removedMessage')}
          />
        ) : (
          <QueryFallback query={query} skeleton={<PageSkeleton />} />
        )}
      </Screen>
    );
  }
  const subtitle = `${formatDateTime(announcement.uploadedAt)} · ${announcement.authorName}`;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={announcement.title} subtitle={subtitle} />}
      footer={isManager && <ManagerActions announcement={announcement} />}
    >
      <PdfDocument key={announcement.id} announcement={announcement} />
    </Screen>
  );
}
