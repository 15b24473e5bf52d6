import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOutboxEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { OutboxOperation } from '@/services/outbox/types';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { OutboxEntryRow } from './OutboxEntryRow';

/** These rows are not virtualized, so a long queue is left to Pending records. */
const MAX_ROW_COUNT = 5;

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
      {entries.slice(-MAX_ROW_COUNT).map((entry) => (
        <OutboxEntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length > MAX_ROW_COUNT && <SeeAllRow count={entries.length} />}
    </ListCard>
  );
}
