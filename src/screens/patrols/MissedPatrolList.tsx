import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { useMissedPatrols } from '@/hooks/usePatrols';
import { t } from '@/i18n';
import { formatRelativeDate, formatTimeRange, getDatePart } from '@/utils/dates';

export function MissedPatrolList({ header }: { header?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const query = useMissedPatrols();
  return (
    <PagedList
      query={query}
      header={header}
      getSectionLabel={(patrol) => formatRelativeDate(getDatePart(patrol.startsAt))}
      renderItem={({ id, routeName, startsAt, endsAt }) => (
        <ListRow
          leading={<IconSquare icon="alarm-outline" tone="danger" />}
          title={routeName}
          subtitle={formatTimeRange(startsAt, endsAt)}
          onPress={() => navigation.navigate('ScheduledPatrolDetail', { scheduledPatrolId: id })}
        />
      )}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={t('patrols.scheduled.emptyTitle')}
          message={t('patrols.scheduled.emptyMessage')}
        />
      }
    />
  );
}
