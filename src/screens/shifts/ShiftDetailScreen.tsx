import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount, useIsManager } from '@/hooks/useServices';
import { useShiftReview } from '@/hooks/useShiftReviews';
import { useLatestShift } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { CorrectionButton } from '@/screens/shiftReviews/CorrectionButton';
import { DecisionButtons } from '@/screens/shiftReviews/DecisionButtons';
import { FlagsBanner } from '@/screens/shiftReviews/FlagsBanner';
import { LateReportAction } from '@/screens/shiftReviews/LateReportAction';
import { RequestCard } from '@/screens/shiftReviews/RequestCard';
import { ReviewHistory } from '@/screens/shiftReviews/ReviewHistory';
import { UnsentRequests } from '@/screens/shiftReviews/UnsentRequests';
import { ApiError, isRefusal } from '@/services/errors';
import { formatLongDate } from '@/utils/dates';

import { ShiftCard } from './ShiftCard';
import { ShiftFacts } from './ShiftFacts';
import { ShiftTimeline } from './ShiftTimeline';

export function ShiftDetailScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactElement {
  const { shiftId } = route.params;
  const navigation = useNavigation();
  const { employeeId } = useAccount();
  const isManager = useIsManager();
  const { shift, query } = useLatestShift(shiftId);
  const reviewQuery = useShiftReview(shiftId);
  const review = reviewQuery.data;

  const isFocused = useIsFocused();
  const wasDeleted =
    Boolean(query.data) && query.error instanceof ApiError && query.error.status === 404;
  useEffect(() => {
    if (wasDeleted && isFocused) navigation.goBack();
  }, [wasDeleted, isFocused, navigation]);

  const header = (
    <ScreenHeader
      title={shift && shift.employeeId !== employeeId ? shift.employeeName : t('shifts.title')}
      subtitle={shift && formatLongDate(shift.date)}
      trailing={
        isManager &&
        shift &&
        !shift.clockInAt &&
        !shift.correctionRequested && (
          <IconButton
            icon="create-outline"
            label={t('shifts.edit')}
            onPress={() => navigation.navigate('ShiftForm', { shiftId })}
          />
        )
      }
    />
  );

  // An older notification can name a shift that has since been deleted or reassigned.
  const fallback = isRefusal(query.error) ? (
    <EmptyState
      icon="calendar-outline"
      title={t('shifts.unavailableTitle')}
      message={t('shifts.unavailableMessage')}
    />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <Screen
      header={header}
      onRefresh={() => Promise.all([query.refetch(), reviewQuery.refetch()])}
      footer={
        shift?.needsReview &&
        review?.canDecide && <DecisionButtons shiftId={shiftId} request={review.pendingRequest} />
      }
    >
      {shift ? (
        <>
          <ShiftCard shift={shift} />
          {shift.needsReview && <FlagsBanner shift={shift} />}
          <UnsentRequests shiftId={shiftId} />
          {review?.pendingRequest && <RequestCard request={review.pendingRequest} />}
          {review && <LateReportAction shift={shift} review={review} />}
          <ShiftFacts shift={shift} />
          <ShiftTimeline shift={shift} />
          {review && <ReviewHistory review={review} />}
          <CorrectionButton shift={shift} review={review} />
        </>
      ) : (
        fallback
      )}
    </Screen>
  );
}
