import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBanner({
  message = t('components.offlineBanner'),
}: {
  message?: string;
}): ReactElement | null {
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? null : message);
  if (isOnline) return null;
  return (
    <View aria-live="polite" style={styles.container}>
      <Banner tone="warning" icon="cloud-offline-outline" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
