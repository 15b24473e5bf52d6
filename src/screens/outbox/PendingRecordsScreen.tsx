import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { OutboxEntryRow } from '@/components/OutboxEntryRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';

export function PendingRecordsScreen(): ReactElement {
  const outbox = useOutbox();
  const entries = useOutboxEntries().filter((entry) => entry.state !== 'synced');
  return (
    <Screen
      header={<ScreenHeader title={t('outbox.title')} subtitle={t('outbox.subtitle')} />}
      onRefresh={() => outbox.flushEntries()}
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      ) : (
        <ListCard>
          {entries.map((entry) => (
            <OutboxEntryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
