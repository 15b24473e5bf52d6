import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { showErrorToast, showToast } from '@/components/showToast';
import { useSheet } from '@/hooks/useSheet';
import { useApproveShift } from '@/hooks/useShiftReviews';
import { t } from '@/i18n';
import type { ShiftReviewEntryDetail } from '@/services/generated/api';

import { DeclineSheet } from './DeclineSheet';

interface DecisionButtonsProps {
  shiftId: string;
  /** The pending correction request, whose times Approve applies. */
  request: ShiftReviewEntryDetail | null;
}

export function DecisionButtons({ shiftId, request }: DecisionButtonsProps): ReactElement {
  const navigation = useNavigation();
  const approval = useApproveShift(shiftId);
  const declineSheet = useSheet<string>();

  async function approveShift(): Promise<void> {
    try {
      await approval.mutateAsync({ requestId: request?.id ?? null });
      showToast({ tone: 'success', message: t('shiftReviews.approved') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <Row>
        {request ? (
          <Button
            variant="danger"
            label={t('shiftReviews.decline')}
            onPress={() => declineSheet.open(request.id)}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('shiftReviews.correction.title')}
            onPress={() => navigation.navigate('ShiftCorrection', { shiftId })}
          />
        )}
        <Button
          label={t('shiftReviews.approve')}
          isBusy={approval.isPending}
          onPress={() => void approveShift()}
          style={styles.approval}
        />
      </Row>
      {declineSheet.subject && (
        <DeclineSheet
          key={declineSheet.key}
          shiftId={shiftId}
          requestId={declineSheet.subject}
          isVisible={declineSheet.isVisible}
          onClose={declineSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Matches the height of the other button when that one's label wraps.
  approval: { flexGrow: 1 },
});
