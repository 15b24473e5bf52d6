import { useEffect, useState } from 'react';

import { usePreferencesStore } from '@/stores/preferencesStore';

/** False while the store still holds its defaults in place of the stored preferences. */
export function useArePreferencesLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(usePreferencesStore.persist.hasHydrated);
  useEffect(() => {
    if (isLoaded) return;
    // Unlike `onFinishHydration`, this also completes when the storage cannot be read.
    void Promise.resolve(usePreferencesStore.persist.rehydrate()).then(() => setIsLoaded(true));
  }, [isLoaded]);
  return isLoaded;
}
