import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SwitchRow } from '@/components/form/SwitchRow';
import { PagedList } from '@/components/PagedList';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useInspections } from '@/hooks/useInspections';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { InspectionSummary } from '@/services/generated/api';
import { syncInspection } from '@/services/operations/inspections';
import { spacing } from '@/theme';
import { formatMonth, getDatePart } from '@/utils/dates';

import { ResultRow } from './ResultRow';
import { useStartInspection } from './useStartInspection';

function getOutcomeLabel({ failCount }: InspectionSummary): string {
  return t(
    failCount > 0 ? 'inspections.result.withFailures' : 'inspections.result.withoutFailures',
  );
}

function getMonthLabel({ completedAt }: InspectionSummary): string {
  return formatMonth(getDatePart(completedAt));
}

export function ResultList({ toolbar }: { toolbar: ReactNode }): ReactElement {
  const isManager = useIsManager();
  const [failuresFirst, setFailuresFirst] = useState(isManager);
  const query = useInspections({ failuresFirst });
  const startInspection = useStartInspection();
  return (
    <PagedList
      query={query}
      renderItem={(inspection) => <ResultRow inspection={inspection} />}
      getSectionLabel={failuresFirst ? getOutcomeLabel : getMonthLabel}
      header={
        <>
          {toolbar}
          {isManager && (
            <Card style={styles.order}>
              <SwitchRow
                label={t('inspections.result.failuresFirst')}
                value={failuresFirst}
                onChange={setFailuresFirst}
              />
            </Card>
          )}
          <UnsentEntries operations={[syncInspection]} />
        </>
      }
      empty={
        <EmptyState
          icon="clipboard-outline"
          title={t('inspections.result.emptyTitle')}
          message={t('inspections.result.emptyMessage')}
          action={{ label: t('inspections.quick.start'), onPress: () => startInspection(null) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ order: { paddingVertical: spacing.xs } });
