import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';

export function useHasPendingRecords(): boolean {
  return useOutboxEntries().some(({ state }) => state === 'local' || state === 'failed');
}

/** Shown while `useHasPendingRecords` is true. It includes the offline banner's message. */
export function PendingRecordsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const entries = useOutboxEntries();
  const failedCount = entries.filter((entry) => entry.state === 'failed').length;
  const waitingCount = entries.filter((entry) => entry.state === 'local').length;
  const message = useIsOnline() ? undefined : t('components.offlineBanner');
  const openRecords = (): void => navigation.navigate('PendingRecords');

  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        title={t('outbox.failedBanner', { count: failedCount })}
        message={message}
        onPress={openRecords}
      />
    );
  }
  if (waitingCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('outbox.waitingBanner', { count: waitingCount })}
      message={message}
      onPress={openRecords}
    />
  );
}
