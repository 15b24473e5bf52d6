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
import { Text } from '@/components/Text';
import { useHome } from '@/hooks/useHome';
import { useMarkRead, useNotifications } from '@/hooks/useNotifications';
import { t } from '@/i18n';
import type { NotificationSummary } from '@/services/generated/api';
import { formatRelativeDate, formatTime, getDatePart } from '@/utils/dates';

import { describeNotification } from './describeNotification';
import { getNotificationTarget } from './targets';

function NotificationRow({ notification }: { notification: NotificationSummary }): ReactElement {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  const { title, detail } = describeNotification(notification);
  const { icon, tone, openRecord } = getNotificationTarget(notification);

  function openNotification(): void {
    if (!notification.readAt) markRead(notification.id);
    openRecord(navigation);
  }

  return (
    <ListRow
      leading={<IconSquare icon={icon} tone={tone} />}
      title={title}
      subtitle={detail}
      trailing={
        notification.readAt ? (
          <Text variant="caption" color="secondary" isTabular>
            {formatTime(notification.createdAt)}
          </Text>
        ) : (
          <StatusPill tone="accent" label={t('notifications.unread')} />
        )
      }
      onPress={openNotification}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const query = useNotifications();
  const markRead = useMarkRead();
  const hasUnread = Boolean(useHome().data?.unreadNotificationCount);
  const newest = query.data?.pages[0]?.items[0];
  const markAllButton = hasUnread && newest && (
    <IconButton
      icon="checkmark-done-outline"
      label={t('notifications.markAllRead')}
      onPress={() => markRead(newest.id, { includeOlder: true })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} trailing={markAllButton} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        getSectionLabel={(notification) => formatRelativeDate(getDatePart(notification.createdAt))}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
