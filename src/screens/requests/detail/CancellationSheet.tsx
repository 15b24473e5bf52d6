import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { SwitchRow } from '@/components/form/SwitchRow';
import { showToast } from '@/components/showToast';
import { useCancelRequest } from '@/hooks/useRequests';
import { t } from '@/i18n';
import { ReasonSheet } from '@/screens/approvals/ReasonSheet';
import type { RequestDetail } from '@/services/generated/api';
import { getYear } from '@/utils/leaveDates';

interface CancellationSheetProps {
  request: RequestDetail;
  isVisible: boolean;
  onClose(): void;
}

/** A manager's cancellation, which is logged with its reason. */
export function CancellationSheet({
  request,
  ...sheetProps
}: CancellationSheetProps): ReactElement {
  const navigation = useNavigation();
  const cancellation = useCancelRequest(request.id);
  const [adjustsNext, setAdjustsNext] = useState(false);

  async function cancelRequest(reason: string): Promise<void> {
    await cancellation.mutateAsync({ reason });
    showToast({ tone: 'success', message: t('requests.cancellation.done') });
    if (adjustsNext) {
      const year = getYear(request.endDate ?? request.startDate);
      navigation.navigate('LeaveAdjustmentForm', { employeeId: request.employeeId, year });
    }
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={t('requests.cancellation.title')}
      subtitle={t('requests.cancellation.message')}
      confirmLabel={t('requests.cancellation.action')}
      onConfirm={cancelRequest}
    >
      {request.cancelKeepsDays && (
        <>
          <Banner tone="warning" message={t('requests.cancellation.keepsDays')} />
          <SwitchRow
            label={t('requests.cancellation.adjustNext')}
            hint={t('requests.cancellation.adjustNextHint')}
            value={adjustsNext}
            onChange={setAdjustsNext}
          />
        </>
      )}
    </ReasonSheet>
  );
}
