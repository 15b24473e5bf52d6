import { invalidateCollections } from '@/services/queryCache';

import { useServices } from './useServices';

/** Pull to refresh for a screen whose sections each own a query. */
export function useRefreshAll(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => invalidateCollections(queryClient, 'all');
}
