import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { usePatrolRuns, type PatrolRunFilters } from '@/hooks/usePatrols';
import { t } from '@/i18n';
import { formatRelativeDate, getDatePart } from '@/utils/dates';

import { RunRow } from './RunRow';

interface RunListProps {
  filters: PatrolRunFilters;
  header?: ReactNode;
  onClearFilters?(): void;
}

export function RunList({ filters, header, onClearFilters }: RunListProps): ReactElement {
  const query = usePatrolRuns(filters);
  const isFiltered = Object.values(filters).some(Boolean);
  const empty = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('patrols.runs.noMatchTitle')}
      action={onClearFilters && { label: t('patrols.filters.clear'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="walk-outline"
      title={t('patrols.runs.emptyTitle')}
      message={t('patrols.runs.emptyMessage')}
    />
  );
  return (
    <PagedList
      query={query}
      header={header}
      getSectionLabel={(run) => formatRelativeDate(getDatePart(run.startedAt))}
      renderItem={(run) => <RunRow run={run} />}
      empty={empty}
    />
  );
}
