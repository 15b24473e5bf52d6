import { useEffect } from 'react';

import { showToast } from '@/components/showToast';
import { useDevice } from '@/device';
import { useServices } from '@/hooks/useServices';
import { computeDigest } from '@/utils/digest';

import { describeNotification } from './describeNotification';

/** Registers this session for push messages, and shows each as it arrives. */
export function usePushMessages(): void {
  const { crashReporter, pushGateway } = useDevice();
  const { token } = useServices();
  useEffect(() => {
    // The same for the whole session, and useless for signing in.
    computeDigest(`push:${token}`).then(
      (pushToken) => pushGateway.register(pushToken),
      crashReporter.recordError,
    );
    return pushGateway.onMessage((notification) => {
      const { title, detail } = describeNotification(notification);
      showToast({ tone: 'info', message: `${title}\n${detail}` });
    });
  }, [crashReporter, pushGateway, token]);
}
