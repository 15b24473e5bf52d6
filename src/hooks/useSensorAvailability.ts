import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Availability, Sensor } from '@/device';

/** Checks on mount and whenever the app returns, as it does from the system settings. */
export function useSensorAvailability(sensor: Sensor): Availability {
  const [availability, setAvailability] = useState<Availability>('available');
  useEffect(() => {
    // If the check itself fails, the sensor stays on offer and reports its own error when used.
    const checkSensor = (): void =>
      void sensor.getAvailability().then(setAvailability, () => setAvailability('available'));
    checkSensor();
    const subscription = AppState.addEventListener('change', checkSensor);
    return () => subscription.remove();
  }, [sensor]);
  return availability;
}
