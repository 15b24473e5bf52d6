import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Outbox } from '@/services/outbox/Outbox';
import type { OutboxEntry, OutboxOperation } from '@/services/outbox/types';

import { useServices } from './useServices';

export function useOutbox(): Outbox {
  return useServices().outbox;
}

/** In sending order, synced ones included. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useOutbox().storage.store, (state) => state.entries);
}

/** The entries of `operation` that are local, syncing or failed. */
export function useUnsentEntries<Payload>(
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  const entries = useOutboxEntries();
  return useMemo(
    () =>
      entries.filter(
        (entry): entry is OutboxEntry<Payload> =>
          entry.kind === operation.kind && entry.state !== 'synced',
      ),
    [entries, operation],
  );
}
