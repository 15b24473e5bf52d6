import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { t } from '@/i18n';
import type { ShiftReviewEntryDetail } from '@/services/generated/api';

import { describeTimes } from './describeTimes';

export function RequestCard({ request }: { request: ShiftReviewEntryDetail }): ReactElement {
  return (
    <ListCard>
      <DetailRow label={t('shiftReviews.requestedTimes')} value={describeTimes(request)} />
      <DetailRow label={t('shiftReviews.form.reason')} value={request.reason} isStacked />
    </ListCard>
  );
}
