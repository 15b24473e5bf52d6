import { useEffect, useState } from 'react';

import { getNow } from '@/utils/dates';

import { useIsForeground } from './useIsForeground';

const TICK_INTERVAL_MS = 5000;

/** The current instant in company time. The component renders again every few seconds. */
export function useNow(): string {
  const isForeground = useIsForeground();
  const [, setTickCount] = useState(0);
  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(() => setTickCount((count) => count + 1), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
  return getNow();
}
