import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { InspectionPlanDetail } from '@/services/generated/api';
import { formatRelativeDate } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';

import { PlanStatusPill } from './PlanStatusPill';

export function PlanRow({ plan }: { plan: InspectionPlanDetail }): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { dueDate } = plan;
  const details = [
    dueDate && formatRelativeDate(dueDate),
    (isManager && plan.assigneeName) || t('inspections.itemCount', { count: plan.items.length }),
  ];
  return (
    <ListRow
      leading={<IconSquare icon="clipboard-outline" />}
      title={plan.name}
      subtitle={joinDetails(...details)}
      trailing={dueDate && <PlanStatusPill plan={plan} dueDate={dueDate} />}
      onPress={() => navigation.navigate('InspectionPlan', { planId: plan.id })}
    />
  );
}
