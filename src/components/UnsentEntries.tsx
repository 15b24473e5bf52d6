import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOutboxEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { compareEntries } from '@/services/outbox/compareEntries';
import type { OutboxEntry, OutboxOperation } from '@/services/outbox/types';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { OutboxEntryRow } from './OutboxEntryRow';

/** These rows are not virtualized, so a long queue is left to Pending records. */
const MAX_ROW_COUNT = 5;

interface UnsentEntriesProps<Payload> {
  operations: readonly OutboxOperation<NoInfer<Payload>>[];
  filter?(payload: Payload): boolean;
  /** Reopens the form of a refused entry. */
  onEdit?(entry: OutboxEntry<Payload>): void;
}

function SeeAllRow({ count }: { count: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('outbox.seeAll', { count })}
      titleColor="accent"
      onPress={() => navigation.navigate('PendingRecords')}
    />
  );
}

/** Put it above a list, so that what was saved offline appears where users look for it. */
export function UnsentEntries<Payload>({
  operations,
  filter = () => true,
  onEdit,
}: UnsentEntriesProps<Payload>): ReactElement | null {
  const entries = useOutboxEntries()
    .filter(
      (entry): entry is OutboxEntry<Payload> =>
        entry.state !== 'synced' && operations.some(({ kind }) => kind === entry.kind),
    )
    .filter(({ payload }) => filter(payload))
    .sort(compareEntries);
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <OutboxEntryRow
          key={entry.id}
          entry={entry}
          action={
            onEdit && entry.state === 'failed'
              ? { label: t('common.edit'), onPress: () => onEdit(entry) }
              : undefined
          }
        />
      ))}
      {entries.length > MAX_ROW_COUNT && <SeeAllRow count={entries.length} />}
    </ListCard>
  );
}
