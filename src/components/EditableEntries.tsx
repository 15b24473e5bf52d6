import type { ReactElement } from 'react';

import { t } from '@/i18n';
import type { OutboxEntry } from '@/services/outbox/types';

import { ListCard } from './ListCard';
import { OutboxEntryRow } from './OutboxEntryRow';

interface EditableEntriesProps {
  entries: OutboxEntry[];
  /** Reopens the form of a refused entry. */
  onEdit(entryId: string): void;
}

/** Unsent form entries, with Edit on those that the server refused. */
export function EditableEntries({ entries, onEdit }: EditableEntriesProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map((entry) => (
        <OutboxEntryRow
          key={entry.id}
          entry={entry}
          action={
            entry.state === 'failed'
              ? { label: t('common.edit'), onPress: () => onEdit(entry.id) }
              : undefined
          }
        />
      ))}
    </ListCard>
  );
}
