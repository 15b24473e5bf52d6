import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useInspectionPlans } from '@/hooks/useInspectionPlans';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import {
  createInspectionPlan,
  deleteInspectionPlan,
  syncInspection,
  updateInspectionPlan,
} from '@/services/operations/inspections';

import { DraftList } from './DraftList';
import { PlanRow } from './PlanRow';
import { useStartInspection } from './useStartInspection';

const OPERATIONS = [
  syncInspection,
  createInspectionPlan,
  updateInspectionPlan,
  deleteInspectionPlan,
];

export function PlanList({ toolbar }: { toolbar: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const query = useInspectionPlans();
  const startInspection = useStartInspection();
  const addAction = {
    label: t('inspections.plan.new'),
    onPress: () => navigation.navigate('InspectionPlanForm'),
  };
  return (
    <PagedList
      query={query}
      renderItem={(plan) => <PlanRow plan={plan} />}
      getSectionLabel={() => t('inspections.views.plans')}
      header={
        <>
          {toolbar}
          <ListCard>
            <ListRow
              leading={<IconSquare icon="flash-outline" tone="orange" />}
              title={t('inspections.quick.start')}
              subtitle={t('inspections.quick.hint')}
              onPress={() => startInspection(null)}
            />
          </ListCard>
          <UnsentEntries operations={OPERATIONS} />
          <DraftList />
        </>
      }
      empty={
        <EmptyState
          icon="clipboard-outline"
          title={t('inspections.plan.emptyTitle')}
          message={t(
            isManager ? 'inspections.plan.emptyManager' : 'inspections.plan.emptyEmployee',
          )}
          action={isManager ? addAction : undefined}
        />
      }
    />
  );
}
