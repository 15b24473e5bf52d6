import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Home } from '@/services/generated/api';
import { HOME_KEY } from '@/services/queryKeys';
import { updateAccount } from '@/services/session';

import { useApiQuery } from './useApiQuery';
import { useConfig, useServices } from './useServices';

export function useHome(): UseQueryResult<Home> {
  return useApiQuery({
    queryKey: HOME_KEY,
    collections: 'all',
    isPersisted: true,
    // Many components read Home, and one request has to serve them all.
    staleTimeMs: 2000,
    fetchData: (api) => api.GET('/home'),
  });
}

/** Home carries the account, so a changed name or role costs no request of its own. */
export function useAccountRefresh(): void {
  const { device } = useConfig();
  const { token } = useServices();
  const account = useHome().data?.account;
  useEffect(() => {
    if (account) updateAccount({ token, account }).catch(device.crashReporter.recordError);
  }, [account, device, token]);
}
