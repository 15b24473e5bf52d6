import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';
import type { CompanyDetail } from '@/services/generated/api';

export function useCompanySettings(): UseQueryResult<CompanyDetail> {
  return useApiQuery({
    queryKey: ['companySettings'],
    collections: ['company'],
    fetchData: (api) => api.GET('/company'),
  });
}
