import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/theme';

/** Spins until the result of `onRefresh` settles, and never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
