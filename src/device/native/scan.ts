import { DeviceError } from '../errors';

export const BEACON_SCAN_TIMEOUT_MS = 10_000;

type StopScan = () => void;

interface ScanOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * Runs a sensor until `start` settles the result, `signal` aborts (`cancelled`) or `timeoutMs`
 * passes (`timeout`). A `StopScan` that `start` returns always runs.
 */
export async function runScan<Result>(
  start: (resolve: (result: Result) => void, reject: (error: unknown) => void) => StopScan | void,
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
      const stopScan = start(resolve, reject);
      if (stopScan) cleanups.push(stopScan);
    });
  } finally {
    cleanups.forEach((cleanup) => cleanup());
  }
}
