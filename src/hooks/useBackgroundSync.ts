import { useEffect } from 'react';

import { connectLiveUpdates } from '@/services/liveUpdates';
import { invalidateCollections } from '@/services/queryCache';

import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useConfig, useServices } from './useServices';

/** Runs the outbox, and the socket while the app is open and online. */
export function useBackgroundSync(): void {
  const config = useConfig();
  const { outbox, queryClient, token } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    outbox.start().catch(config.device.crashReporter.recordError);
    return () => outbox.stop();
  }, [config, outbox]);

  useEffect(() => {
    if (isOnline) void outbox.flushEntries();
  }, [isOnline, isForeground, outbox]);

  // TanStack Query itself refetches when the connection or the foreground returns.
  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    return connectLiveUpdates(config, token, (changes) =>
      invalidateCollections(queryClient, changes),
    );
  }, [config, isOnline, isForeground, queryClient, token]);
}
