import { useEffect } from 'react';

import type { Home } from '@/services/generated/api';

import { useHome } from './useHome';

interface VersionedPrefetchOptions {
  /** The version of the copy on this phone, or undefined without one. */
  storedVersion: number | undefined;
  getLatestVersion(home: Home): number;
  refetch(options: { cancelRefetch: boolean }): Promise<unknown>;
}

/** Keeps a persisted query current, with a request only when Home reports a newer version. */
export function useVersionedPrefetch({
  storedVersion = 0,
  getLatestVersion,
  refetch,
}: VersionedPrefetchOptions): void {
  const { data: home, dataUpdatedAt } = useHome();
  const latestVersion = home ? getLatestVersion(home) : 0;
  // With `dataUpdatedAt`, each refresh of Home repeats a fetch that failed.
  useEffect(() => {
    if (storedVersion < latestVersion) void refetch({ cancelRefetch: false });
  }, [dataUpdatedAt, latestVersion, refetch, storedVersion]);
}
