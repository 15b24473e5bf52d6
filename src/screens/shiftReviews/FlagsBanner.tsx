import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { t } from '@/i18n';
import type { FlaggedShift } from '@/services/generated/api';
import { formatDuration } from '@/utils/dates';
import { countLateMinutes } from '@/utils/shiftState';

import { listFlags } from './flags';

export function FlagsBanner({ shift }: { shift: FlaggedShift }): ReactElement {
  const duration = formatDuration(countLateMinutes(shift));
  return (
    <Banner
      tone="warning"
      icon="flag"
      title={t('shiftReviews.awaitingReview')}
      message={listFlags(shift)
        .map((flag) => t(`shiftReviews.explanations.${flag}`, { duration }))
        .join(' ')}
    />
  );
}
