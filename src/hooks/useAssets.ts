import type { operations, PageAssetSummary } from '@/services/generated/api';

import { usePagedQuery, type PagedQuery, type PreloadOptions } from './useApiQuery';
import { useAccount } from './useServices';

export type AssetFilters = NonNullable<operations['list_assets']['parameters']['query']>;

export function useAssets(
  filters: AssetFilters,
  options?: PreloadOptions,
): PagedQuery<PageAssetSummary> {
  return usePagedQuery({
    ...options,
    queryKey: ['assets', filters],
    collections: ['assets', 'employees'],
    isPersisted: useAccount().employeeId === filters.employeeId,
    keepsPreviousData: true,
    fetchPage: (api, cursor) => api.GET('/assets', { params: { query: { ...filters, cursor } } }),
  });
}
