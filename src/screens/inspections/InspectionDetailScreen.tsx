import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusPill } from '@/components/StatusPill';
import { StoredPhoto } from '@/components/StoredPhoto';
import { useInspection } from '@/hooks/useInspections';
import { useOutbox, useUnsentEntries } from '@/hooks/useOutbox';
import { useAccount, useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { InspectionDetail, InspectionItemDetail } from '@/services/generated/api';
import { syncInspection } from '@/services/operations/inspections';
import { formatDateTime } from '@/utils/dates';

import { FollowUpTask } from './FollowUpTask';
import { InspectionReport } from './InspectionReport';
import { UnsentInspection } from './UnsentInspection';

function SentInspection({ inspection }: { inspection: InspectionDetail }): ReactElement {
  const isManager = useIsManager();

  function renderExtras(item: InspectionItemDetail): ReactNode {
    const hasFollowUp = isManager && item.result === 'fail';
    if (!item.photoUrl && !hasFollowUp) return null;
    return (
      <>
        {item.photoUrl && <StoredPhoto fileUrl={item.photoUrl} />}
        {hasFollowUp && <FollowUpTask inspection={inspection} item={item} />}
      </>
    );
  }

  return <InspectionReport items={inspection.items} renderExtras={renderExtras} />;
}

/** Shows the outbox's copy until the server has the inspection. */
export function InspectionDetailScreen({
  route,
}: StaticScreenProps<{ inspectionId: string }>): ReactElement {
  const { inspectionId } = route.params;
  const outbox = useOutbox();
  const { fullName } = useAccount();
  const entry = useUnsentEntries(syncInspection).find(({ id }) => id === inspectionId);
  const query = useInspection(inspectionId, { isEnabled: !entry });
  const inspection = entry ? { ...entry.payload, employeeName: fullName } : query.data;
  return (
    <Screen
      onRefresh={entry ? () => outbox.retryEntry(inspectionId) : query.refetch}
      header={
        <ScreenHeader
          title={inspection?.title ?? t('inspections.result.title')}
          subtitle={inspection && formatDateTime(inspection.completedAt)}
        />
      }
    >
      {inspection && (
        <ListCard>
          <ListRow
            leading={<Avatar name={inspection.employeeName} />}
            title={inspection.employeeName}
            subtitle={t('inspections.result.inspector')}
            trailing={
              inspection.planId === null && (
                <StatusPill icon="flash" label={t('inspections.quick.label')} tone="orange" />
              )
            }
          />
        </ListCard>
      )}
      {entry ? (
        <UnsentInspection entry={entry} />
      ) : (
        <QueryContent query={query}>{(sent) => <SentInspection inspection={sent} />}</QueryContent>
      )}
    </Screen>
  );
}
