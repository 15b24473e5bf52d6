import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { describeError } from '@/services/errors';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch(): unknown };
  skeleton?: ReactNode;
}

/** What stands in for a query that has no data: the offline state, its error or a skeleton. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactNode {
  if (query.fetchStatus === 'paused') {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        title={t('components.offline.title')}
        message={t('components.offline.message')}
        onRetry={query.refetch}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
  }
  return skeleton;
}
