import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { AnnouncementDetail, AnnouncementReader } from '@/services/generated/api';
import { useTheme } from '@/theme';
import { formatDateTime } from '@/utils/dates';

import { useAnnouncementDetail, useAnnouncementReaders } from './useAnnouncements';

const SEGMENTS = ['read', 'unread'] as const;
type Segment = (typeof SEGMENTS)[number];

function ReadProgress({ announcement }: { announcement: AnnouncementDetail }): ReactElement | null {
  const { colors } = useTheme();
  const readCount = announcement.readCount ?? 0;
  const total = readCount + (announcement.unreadCount ?? 0);
  if (total === 0) return null;
  const label = t('announcements.readers.progress', { readCount, total });
  return (
    <Card>
      <Text variant="rowTitle">{label}</Text>
      <ProgressBar
        label={label}
        segments={[{ value: readCount, color: colors.graphics.success }]}
        total={total}
      />
    </Card>
  );
}

function renderReader({ fullName, titleName, readAt }: AnnouncementReader): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={titleName}
      trailing={
        readAt && (
          <Text variant="detail" color="secondary" align="right" isTabular>
            {formatDateTime(readAt)}
          </Text>
        )
      }
    />
  );
}

export function AnnouncementReadersScreen({
  route,
}: StaticScreenProps<{ announcementId: string }>): ReactElement {
  const { announcementId } = route.params;
  const [segment, setSegment] = useState<Segment>('read');
  const detail = useAnnouncementDetail(announcementId);
  const readers = useAnnouncementReaders(announcementId, segment === 'read');
  const title = t('announcements.readers.title');
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} subtitle={detail.data?.title} />}
    >
      <PagedList
        query={readers}
        onRefresh={() => Promise.all([detail.refetch(), readers.refetch()])}
        header={
          <>
            {detail.data && <ReadProgress announcement={detail.data} />}
            <SegmentedControl<Segment>
              label={title}
              options={SEGMENTS.map((value) => ({
                value,
                label: t(`announcements.readers.${value}`),
              }))}
              value={segment}
              onChange={setSegment}
            />
          </>
        }
        renderItem={renderReader}
        empty={
          segment === 'read' ? (
            <EmptyState
              icon="eye-outline"
              title={t('announcements.readers.nobodyTitle')}
              message={t('announcements.readers.nobodyMessage')}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('announcements.readers.everyoneTitle')}
              message={t('announcements.readers.everyoneMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
