import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';
import type { Report } from '@/services/generated/api';

import { getDateRange, type Period } from './periods';

export function useReport(period: Period, departmentId?: string): UseQueryResult<Report> {
  const interval = period.unit === 'year' ? 'month' : 'day';
  const query = { ...getDateRange(period), interval, departmentId } as const;
  return useApiQuery({
    queryKey: ['report', query],
    collections: ['shifts', 'requests', 'accidents', 'employees', 'departments'],
    fetchData: (api) => api.GET('/reports', { params: { query } }),
  });
}
