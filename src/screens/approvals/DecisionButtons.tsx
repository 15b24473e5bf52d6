import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { showErrorToast, showToast } from '@/components/showToast';
import { useApproveRequest, useRejectRequest } from '@/hooks/useRequests';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import type { RequestDetail } from '@/services/generated/api';
import type { Reference } from '@/validators/references';

import { ReasonSheet } from './ReasonSheet';

interface DecisionButtonsProps {
  request: RequestDetail;
  cover: Reference | null;
}

export function DecisionButtons({ request, cover }: DecisionButtonsProps): ReactElement {
  const navigation = useNavigation();
  const approval = useApproveRequest(request.id);
  const rejection = useRejectRequest(request.id);
  const rejectionSheet = useSheet();
  const { stepIndex } = request;

  function closeScreen(message: string): void {
    showToast({ tone: 'success', message });
    if (navigation.isFocused()) navigation.goBack();
  }

  // Not `mutate` with callbacks: a live update can unmount these buttons before the response.
  async function approveRequest(): Promise<void> {
    try {
      const { status } = await approval.mutateAsync({
        stepIndex,
        coverEmployeeId: cover?.id ?? null,
      });
      closeScreen(t(status === 'approved' ? 'approvals.approved' : 'approvals.stepApproved'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function rejectRequest(reason: string): Promise<void> {
    await rejection.mutateAsync({ stepIndex, reason });
    closeScreen(t('approvals.rejected'));
  }

  return (
    <>
      <Row>
        <Button
          variant="danger"
          label={t('approvals.reject')}
          isDisabled={approval.isPending}
          onPress={() => rejectionSheet.open()}
        />
        <Button
          label={t('approvals.approve')}
          isBusy={approval.isPending}
          onPress={() => void approveRequest()}
        />
      </Row>
      <ReasonSheet
        key={rejectionSheet.key}
        title={t('approvals.rejectTitle')}
        subtitle={t('approvals.rejectMessage', { name: request.employeeName })}
        confirmLabel={t('approvals.rejectConfirm')}
        isVisible={rejectionSheet.isVisible}
        onClose={rejectionSheet.close}
        onConfirm={rejectRequest}
      />
    </>
  );
}
