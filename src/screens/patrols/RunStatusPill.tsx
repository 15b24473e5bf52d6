import type { ReactElement } from 'react';

import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import type { PatrolRunStatus } from '@/services/generated/api';

const RUN_TONES = {
  in_progress: 'accent',
  complete: 'success',
  incomplete: 'warning',
} as const;

export function RunStatusPill({ status }: { status: PatrolRunStatus }): ReactElement {
  return <StatusPill tone={RUN_TONES[status]} label={t(`patrols.statuses.${status}`)} />;
}
