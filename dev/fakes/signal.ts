/** A tag, QR code or beacon near the phone. */
export interface FakeSignal {
  /** Delivers `value` once: to the current listeners, or else to the next one that subscribes. */
  presentValue(value: string): void;
  subscribe(listener: (value: string) => void): () => void;
}

export function createFakeSignal(): FakeSignal {
  const listeners = new Set<(value: string) => void>();
  let pendingValue: string | null = null;

  function deliverPendingValue(): void {
    const value = pendingValue;
    if (value === null || listeners.size === 0) return;
    pendingValue = null;
    listeners.forEach((listener) => listener(value));
  }

  return {
    presentValue(value) {
      pendingValue = value;
      deliverPendingValue();
    },
    subscribe(listener) {
      listeners.add(listener);
      // Deferred, so that the subscriber holds its unsubscriber before the first delivery.
      void Promise.resolve().then(deliverPendingValue);
      return () => listeners.delete(listener);
    },
  };
}
