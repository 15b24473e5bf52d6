import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Option } from '@/components/options';
import { createApi, readData } from '@/services/api';
import type { Regions } from '@/services/generated/api';

import { useConfig } from './useServices';

export interface RegionOptions {
  countries: Option[];
  timeZones: Option[];
}

/** "New York (America)" for America/New_York. */
function formatTimeZone(name: string): string {
  const areas = name.replaceAll('_', ' ').split('/');
  const city = areas.pop();
  return areas.length > 0 ? `${city} (${areas.join(', ')})` : name;
}

function buildRegionOptions({ countries, timeZones }: Regions): RegionOptions {
  return {
    countries: countries.map(({ code, name }) => ({ value: code, label: name })),
    timeZones: timeZones.map((name) => ({ value: name, label: formatTimeZone(name) })),
  };
}

/** Needs no session, so it works signed in and signed out. */
export function useRegions(): UseQueryResult<RegionOptions> {
  const config = useConfig();
  return useQuery({
    queryKey: ['regions'],
    queryFn: () => readData(createApi(config).GET('/regions')),
    select: buildRegionOptions,
    staleTime: Infinity,
  });
}
