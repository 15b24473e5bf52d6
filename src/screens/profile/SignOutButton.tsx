import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useConfig, useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { signOut } from '@/services/session';

export function SignOutButton(): ReactElement {
  const config = useConfig();
  const { token } = useServices();
  const unsentCount = useOutboxEntries().filter((entry) => entry.state !== 'synced').length;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('profile.signOutTitle'),
      message:
        unsentCount > 0
          ? t('profile.signOutUnsentMessage', { count: unsentCount })
          : t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(config, token).catch(config.device.crashReporter.recordError);
  }

  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label={t('profile.signOut')}
      onPress={confirmSignOut}
    />
  );
}
