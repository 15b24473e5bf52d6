import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListCell } from '@/components/ListCell';
import { OutboxEntryRow } from '@/components/OutboxEntryRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { StatTile } from '@/components/StatTile';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { syncInspection } from '@/services/operations/inspections';
import type { OutboxEntry, SyncState } from '@/services/outbox/types';
import { spacing } from '@/theme';

import { groupEntries, type PendingRow } from './groupEntries';

/** Memoized, so that syncing one entry renders one card. */
const EntryCard = memo(function EntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const navigation = useNavigation();
  const viewAction = {
    label: t('outbox.view'),
    onPress: () => navigation.navigate('InspectionDetail', { inspectionId: entry.id }),
  };
  return (
    <View style={styles.card}>
      <ListCard>
        <OutboxEntryRow
          entry={entry}
          action={entry.kind === syncInspection.kind ? viewAction : undefined}
        />
      </ListCard>
    </View>
  );
});

function renderRow({ item }: { item: PendingRow }): ReactElement {
  if (typeof item !== 'string') return <EntryCard entry={item} />;
  return (
    <View style={styles.sectionLabel}>
      <Section label={t(`outbox.sections.${item}`)} />
    </View>
  );
}

function Totals({ rows }: { rows: PendingRow[] }): ReactElement {
  const countEntries = (...states: SyncState[]): number =>
    rows.filter((row) => typeof row !== 'string' && states.includes(row.state)).length;
  const failedCount = countEntries('failed');
  return (
    <Row>
      <StatTile figure={countEntries('local', 'syncing')} label={t('outbox.totals.waiting')} />
      <StatTile
        figure={failedCount}
        figureColor={failedCount > 0 ? 'danger' : undefined}
        label={t('outbox.totals.failed')}
      />
      <StatTile figure={countEntries('synced')} label={t('outbox.totals.synced')} />
    </Row>
  );
}

export function PendingRecordsScreen(): ReactElement {
  const outbox = useOutbox();
  const rows = groupEntries(useOutboxEntries());
  const refreshControl = useRefreshControl(() => outbox.flushEntries());
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('outbox.title')} subtitle={t('outbox.subtitle')} />}
    >
      <FlashList
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={rows.length > 0 ? <Totals rows={rows} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  sectionLabel: { paddingTop: spacing.lg },
  card: { paddingBottom: spacing.sm },
});
