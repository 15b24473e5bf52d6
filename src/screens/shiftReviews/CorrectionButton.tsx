import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { FlaggedShift, ShiftReview } from '@/services/generated/api';
import { hasClockInOpened } from '@/utils/shiftState';

interface CorrectionButtonProps {
  shift: FlaggedShift;
  /** Undefined offline, when the employee can still queue a request. */
  review?: ShiftReview;
}

export function CorrectionButton({ shift, review }: CorrectionButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const isOwn = useAccount().employeeId === shift.employeeId;
  const params = { shiftId: shift.id };
  if (!hasClockInOpened(shift, now)) return null;

  if (review?.canDecide) {
    const isAmongDecisionButtons = shift.needsReview && !review.pendingRequest;
    return isAmongDecisionButtons ? null : (
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('shiftReviews.correction.title')}
        onPress={() => navigation.navigate('ShiftCorrection', params)}
      />
    );
  }
  return isOwn ? (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t(
        shift.correctionRequested ? 'shiftReviews.changeRequest' : 'shiftReviews.request.title',
      )}
      onPress={() => navigation.navigate('CorrectionRequest', params)}
    />
  ) : null;
}
