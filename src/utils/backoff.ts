const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps a site's phones from retrying together. */
export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
