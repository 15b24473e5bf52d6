import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusPill } from '@/components/StatusPill';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { AnnouncementSummary } from '@/services/generated/api';
import { createAnnouncement, deleteAnnouncement } from '@/services/operations/announcements';
import { formatMonth, formatRelativeDate, getDatePart } from '@/utils/dates';

import { useAnnouncements } from './useAnnouncements';
import { useReadState } from './useReadState';

function AnnouncementRow({ announcement }: { announcement: AnnouncementSummary }): ReactElement {
  const { navigate } = useNavigation();
  const isNew = !useReadState().isRead(announcement);
  const { id, title, uploadedAt, authorName, readCount } = announcement;
  const detail =
    readCount === null ? authorName : t('announcements.readCount', { count: readCount });
  return (
    <ListRow
      leading={
        <IconSquare
          icon={isNew ? 'megaphone-outline' : 'document-text-outline'}
          tone={isNew ? 'accent' : 'info'}
        />
      }
      title={title}
      subtitle={`${formatRelativeDate(getDatePart(uploadedAt))} · ${detail}`}
      trailing={isNew && <StatusPill tone="accent" label={t('announcements.newPill')} />}
      onPress={() => navigate('AnnouncementViewer', { announcementId: id })}
    />
  );
}

export function AnnouncementsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const isManager = useIsManager();
  const query = useAnnouncements();
  const addAction = isManager
    ? { label: t('announcements.new'), onPress: () => navigate('AnnouncementForm') }
    : undefined;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('announcements.title')}
          subtitle={t('announcements.subtitle')}
          trailing={addAction && <IconButton variant="primary" icon="add" {...addAction} />}
        />
      }
    >
      <PagedList
        query={query}
        header={<UnsentEntries operations={[createAnnouncement, deleteAnnouncement]} />}
        getSectionLabel={({ uploadedAt }) => formatMonth(getDatePart(uploadedAt))}
        renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t('announcements.emptyTitle')}
            message={t(
              isManager ? 'announcements.emptyForManager' : 'announcements.emptyForEmployee',
            )}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
