import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Availability, Sensor } from '@/device';

const DISABLED_POLL_INTERVAL_MS = 2000;

/**
 * Checks on mount and whenever the app returns, as it does from the system settings. A disabled
 * sensor is polled too, because Android's quick settings switch it on while the app stays active.
 */
export function useSensorAvailability(sensor: Sensor): Availability {
  const [availability, setAvailability] = useState<Availability>('available');
  const checkSensor = useCallback(
    // If the check itself fails, the sensor stays on offer and reports its own error when used.
    () => void sensor.getAvailability().then(setAvailability, () => setAvailability('available')),
    [sensor],
  );

  useEffect(() => {
    checkSensor();
    const subscription = AppState.addEventListener('change', checkSensor);
    return () => subscription.remove();
  }, [checkSensor]);

  useEffect(() => {
    if (availability !== 'disabled') return undefined;
    const timer = setInterval(checkSensor, DISABLED_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [availability, checkSensor]);

  return availability;
}
