import type { ComponentProps, ReactNode } from 'react';

import { t } from '@/i18n';
import { describeError } from '@/services/errors';

import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';
import type { QueryFallback } from './QueryFallback';

/** A one-row `QueryFallback`, for a section among others. */
export function SectionFallback({
  query,
  skeleton = <ListSkeleton rowCount={1} />,
}: ComponentProps<typeof QueryFallback>): ReactNode {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        isCompact
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('failures.needsConnection')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        isCompact
        icon="alert-circle-outline"
        tone="warning"
        title={t('components.loadFailed')}
        message={describeError(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}
