import { t } from '@/i18n';
import type { operations } from '@/services/generated/api';
import { formatDuration } from '@/utils/dates';

import { useApiQuery } from './useApiQuery';

type DurationQuery = operations['get_duration']['parameters']['query'];

/** Only the server knows when the company's clocks change, so there is no figure offline. */
export function useDurationText(query: DurationQuery): string {
  const { data } = useApiQuery({
    queryKey: ['duration', query],
    collections: ['company'],
    fetchData: (api) => api.GET('/shifts/duration', { params: { query } }),
  });
  return data ? formatDuration(data.minutes) : t('schedule.unknownLength');
}
