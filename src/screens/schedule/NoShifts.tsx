import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

interface NoShiftsProps {
  isCoverView: boolean;
  isFiltered: boolean;
  onClearFilters(): void;
  onAdd(): void;
}

export function NoShifts({
  isCoverView,
  isFiltered,
  onClearFilters,
  onAdd,
}: NoShiftsProps): ReactElement {
  if (isCoverView) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('schedule.coveredTitle')}
        message={t('schedule.coveredMessage')}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('schedule.noMatchTitle')}
        message={t('schedule.noMatchMessage')}
        action={{ label: t('schedule.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.emptyTitle')}
      message={t('schedule.emptyMessage')}
      action={{ label: t('schedule.addFirst'), icon: 'add', onPress: onAdd }}
    />
  );
}
