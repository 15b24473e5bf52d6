import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { useInspectionPlan } from '@/hooks/useInspectionPlans';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { InspectionPlanDetail } from '@/services/generated/api';
import { hasInput } from '@/utils/inspectionDraft';

import { DeletePlanButton } from './DeletePlanButton';
import { PlanFacts } from './PlanFacts';
import { useStartInspection } from './useStartInspection';

function StartButton({ plan }: { plan: InspectionPlanDetail }): ReactElement {
  const navigation = useNavigation();
  const startInspection = useStartInspection();
  const draftId = useInspectionDrafts().find(
    (draft) => draft.planId === plan.id && hasInput(draft),
  )?.id;
  return (
    <Button
      icon="play-outline"
      label={t(draftId ? 'inspections.plan.resume' : 'inspections.plan.start')}
      onPress={() =>
        draftId ? navigation.navigate('InspectionRun', { draftId }) : startInspection(plan)
      }
    />
  );
}

export function InspectionPlanScreen({
  route,
}: StaticScreenProps<{ planId: string }>): ReactElement {
  const { planId } = route.params;
  const navigation = useNavigation();
  const isManager = useIsManager();
  const query = useInspectionPlan(planId);
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('inspections.plan.edit')}
      onPress={() => navigation.navigate('InspectionPlanForm', { planId })}
    />
  );
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={query.data?.name ?? t('inspections.plan.title')}
          subtitle={query.data && t('inspections.plan.title')}
          trailing={isManager && query.data && editButton}
        />
      }
      footer={query.data && <StartButton plan={query.data} />}
    >
      <QueryContent query={query}>
        {(plan) => (
          <>
            <PlanFacts plan={plan} />
            {isManager && <DeletePlanButton plan={plan} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
