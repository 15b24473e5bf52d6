import type { ReactElement } from 'react';

import { StatusPill } from '@/components/StatusPill';
import { usePlanWithQueuedRuns } from '@/hooks/useInspectionPlans';
import { t } from '@/i18n';
import type { InspectionPlanDetail } from '@/services/generated/api';
import { getToday } from '@/utils/dates';

const STATE_TONES = { due: 'warning', overdue: 'danger', done: 'success' } as const;

/** For a plan with a due date. A run that waits in the outbox counts as done. */
export function PlanStatusPill({
  plan,
  dueDate,
}: {
  plan: InspectionPlanDetail;
  dueDate: string;
}): ReactElement {
  const { isInspected } = usePlanWithQueuedRuns(plan);
  const openState = dueDate < getToday() ? 'overdue' : 'due';
  const state = isInspected ? 'done' : openState;
  return <StatusPill label={t(`inspections.plan.states.${state}`)} tone={STATE_TONES[state]} />;
}
