import { useEffect, useRef, useState } from 'react';

import { DeviceError, type DeviceFailure } from '@/device';

interface SensorReading {
  isReading: boolean;
  /** Why the last reading ended without a value. A cancelled reading is not a failure. */
  failure: Exclude<DeviceFailure, 'cancelled'> | null;
  start(): void;
  cancel(): void;
}

/** Takes one reading for a form field. Unmounting cancels it. */
export function useSensorReading<Value>(
  read: (signal: AbortSignal) => Promise<Value>,
  onValue: (value: Value) => void,
): SensorReading {
  const controllerRef = useRef<AbortController>(null);
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<SensorReading['failure']>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function takeReading(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setFailure(null);
    setIsReading(true);
    try {
      const value = await read(controller.signal);
      if (!controller.signal.aborted) onValue(value);
    } catch (error) {
      const reason = error instanceof DeviceError ? error.reason : 'failed';
      if (reason !== 'cancelled') setFailure(reason);
    } finally {
      setIsReading(false);
    }
  }

  return {
    isReading,
    failure,
    start: () => void takeReading(),
    cancel: () => controllerRef.current?.abort(),
  };
}
