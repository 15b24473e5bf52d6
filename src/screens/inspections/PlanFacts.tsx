import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { usePlanWithQueuedRuns } from '@/hooks/useInspectionPlans';
import { useInspections } from '@/hooks/useInspections';
import { t } from '@/i18n';
import type { InspectionPlanDetail } from '@/services/generated/api';
import { formatDateTime, formatRelativeDate } from '@/utils/dates';

import { ItemNumber } from './ItemNumber';
import { PlanStatusPill } from './PlanStatusPill';
import { ResultRow } from './ResultRow';

const RESULT_COUNT = 5;

function LatestResults({ planId }: { planId: string }): ReactElement | null {
  const inspections = useInspections({ planId, limit: RESULT_COUNT }).data?.pages[0]?.items;
  if (!inspections?.length) return null;
  return (
    <Section label={t('inspections.plan.latestResults')}>
      <ListCard>
        {inspections.map((inspection) => (
          <ResultRow key={inspection.id} inspection={inspection} />
        ))}
      </ListCard>
    </Section>
  );
}

export function PlanFacts({ plan }: { plan: InspectionPlanDetail }): ReactElement {
  const { dueDate, lastInspectedAt } = usePlanWithQueuedRuns(plan);
  return (
    <>
      <ListCard>
        {dueDate && (
          <DetailRow
            label={t('inspections.plan.status')}
            value={<PlanStatusPill plan={plan} dueDate={dueDate} />}
          />
        )}
        {dueDate && (
          <DetailRow label={t('inspections.plan.due')} value={formatRelativeDate(dueDate)} />
        )}
        <DetailRow
          label={t('inspections.plan.assignedTo')}
          value={plan.assigneeName ?? t('inspections.plan.everyone')}
        />
        <DetailRow
          label={t('inspections.plan.lastInspected')}
          value={lastInspectedAt ? formatDateTime(lastInspectedAt) : t('inspections.plan.never')}
        />
      </ListCard>
      <Section label={t('inspections.plan.checklist')}>
        <ListCard>
          {plan.items.map((label, index) => (
            <ListRow key={index} leading={<ItemNumber index={index} />} title={label} />
          ))}
        </ListCard>
      </Section>
      <LatestResults planId={plan.id} />
    </>
  );
}
