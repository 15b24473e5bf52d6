import type { ReactElement } from 'react';

import type { DeviceFailure, Sensor } from '@/device';
import { t } from '@/i18n';

import { Banner } from '../Banner';

interface SensorFailureBannerProps {
  sensor: Sensor;
  failure: Exclude<DeviceFailure, 'cancelled'>;
}

/** Says why a field could not be filled from a sensor, and links to settings where that helps. */
export function SensorFailureBanner({ sensor, failure }: SensorFailureBannerProps): ReactElement {
  const settingsAction = { label: t('common.settings'), onPress: () => void sensor.openSettings() };
  return (
    <Banner
      tone="warning"
      message={t(`points.sensorFailures.${failure}`)}
      action={failure === 'denied' || failure === 'disabled' ? settingsAction : undefined}
    />
  );
}
