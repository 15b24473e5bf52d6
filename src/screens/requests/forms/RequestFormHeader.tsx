import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { t } from '@/i18n';
import type { RequestType, WorkflowStep } from '@/services/generated/api';

import { formatStepTitles } from '../requestLabels';

function describeRoute(steps: WorkflowStep[]): string {
  if (steps.length === 0) return t('requests.form.routeToManagers');
  return t('requests.form.route', { approvers: formatStepTitles(steps) });
}

interface RequestFormHeaderProps {
  type: RequestType;
  /** Undefined until the workflow has loaded. */
  steps: WorkflowStep[] | undefined;
}

export function RequestFormHeader({ type, steps }: RequestFormHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={t(`requests.types.${type}.form`)}
      subtitle={steps && describeRoute(steps)}
    />
  );
}
