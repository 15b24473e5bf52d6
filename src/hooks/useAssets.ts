import type { operations, PageAssetSummary } from '@/services/generated/api';

import { usePagedQuery, type PagedQuery } from './useApiQuery';

export type AssetFilters = NonNullable<operations['list_assets']['parameters']['query']>;

export function useAssets(filters: AssetFilters): PagedQuery<PageAssetSummary> {
  return usePagedQuery({
    queryKey: ['assets', filters],
    collections: ['assets', 'employees'],
    keepsPreviousData: true,
    fetchPage: (api, cursor) => api.GET('/assets', { params: { query: { ...filters, cursor } } }),
  });
}
