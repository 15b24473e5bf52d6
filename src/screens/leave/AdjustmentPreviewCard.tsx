import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { t } from '@/i18n';
import { FigureRow } from '@/screens/requests/FigureRow';
import { formatDays } from '@/utils/leaveDates';

interface AdjustmentPreviewCardProps {
  remainingDays: number;
  /** Negative for a deduction. */
  dayChange: number;
}

export function AdjustmentPreviewCard({
  remainingDays,
  dayChange,
}: AdjustmentPreviewCardProps): ReactElement {
  const remainingAfter = remainingDays + dayChange;
  const tone = remainingAfter < 0 ? 'danger' : 'accent';
  return (
    <Card tone={tone}>
      <FigureRow
        figures={[
          { label: t('leave.adjustments.remainingNow'), value: formatDays(remainingDays) },
          {
            label: t('leave.adjustments.remainingAfter'),
            value: formatDays(remainingAfter),
            color: tone,
          },
        ]}
      />
    </Card>
  );
}
