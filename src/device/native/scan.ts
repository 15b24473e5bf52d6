import { DeviceError } from '../errors';

export const BEACON_SCAN_TIMEOUT_MS = 10_000;

interface ScanOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * Runs a sensor until `start` settles the result, `signal` aborts (`cancelled`) or `timeoutMs`
 * passes (`timeout`). The function that `start` returns stops the sensor, and always runs.
 */
export async function runScan<Result>(
  start: (resolve: (result: Result) => void, reject: (error: unknown) => void) => () => void,
  { signal, timeoutMs }: ScanOptions,
): Promise<Result> {
  if (signal?.aborted) throw new DeviceError('cancelled');
  const cleanups: (() => void)[] = [];
  try {
    return await new Promise<Result>((resolve, reject) => {
      const cancelScan = (): void => reject(new DeviceError('cancelled'));
      signal?.addEventListener('abort', cancelScan);
      cleanups.push(() => signal?.removeEventListener('abort', cancelScan));
      if (timeoutMs !== undefined) {
        const timer = setTimeout(() => reject(new DeviceError('timeout')), timeoutMs);
        cleanups.push(() => clearTimeout(timer));
      }
      cleanups.push(start(resolve, reject));
    });
  } finally {
    cleanups.forEach((cleanup) => cleanup());
  }
}
