import type { ReactElement } from 'react';

import { useOutboxEntries } from '@/hooks/useOutbox';
import type { OutboxOperation } from '@/services/outbox/types';

import { ListCard } from './ListCard';
import { OutboxEntryRow } from './OutboxEntryRow';

/** Put it above a list, so that what was saved offline appears where users look for it. */
export function UnsentEntries({
  operations,
}: {
  operations: readonly OutboxOperation[];
}): ReactElement | null {
  const entries = useOutboxEntries().filter(
    (entry) => entry.state !== 'synced' && operations.some(({ kind }) => kind === entry.kind),
  );
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map((entry) => (
        <OutboxEntryRow key={entry.id} entry={entry} />
      ))}
    </ListCard>
  );
}
