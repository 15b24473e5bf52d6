import { computeBackoffMs } from '@/utils/backoff';

/** When each entry may be sent again. Kept in memory, so a restart retries at once. */
export class Backoffs {
  private readonly byEntryId = new Map<string, { failureCount: number; retryAtMs: number }>();

  recordFailure(id: string): void {
    const failureCount = (this.byEntryId.get(id)?.failureCount ?? 0) + 1;
    const retryAtMs = Date.now() + Math.ceil(computeBackoffMs(failureCount));
    this.byEntryId.set(id, { failureCount, retryAtMs });
  }

  recordSuccess(id: string): void {
    this.byEntryId.delete(id);
  }

  clear(): void {
    this.byEntryId.clear();
  }

  isDue(id: string, nowMs: number): boolean {
    return (this.byEntryId.get(id)?.retryAtMs ?? 0) <= nowMs;
  }

  /** The time until the next backoff ends, or null when none is running at `nowMs`. */
  getNextDelayMs(nowMs: number): number | null {
    const delaysMs = [...this.byEntryId.values()]
      .map(({ retryAtMs }) => retryAtMs - nowMs)
      .filter((delayMs) => delayMs > 0);
    return delaysMs.length > 0 ? Math.min(...delaysMs) : null;
  }
}
