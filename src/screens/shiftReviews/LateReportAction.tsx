import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useSendLateReport } from '@/hooks/useShiftReviews';
import { t } from '@/i18n';
import type { ShiftReview, ShiftSummary } from '@/services/generated/api';
import { formatDateTime } from '@/utils/dates';

interface LateReportActionProps {
  shift: ShiftSummary;
  review: ShiftReview;
}

/** Opens the shift's late report, or lets a manager send it. */
export function LateReportAction({ shift, review }: LateReportActionProps): ReactElement | null {
  const navigation = useNavigation();
  const mutation = useSendLateReport(shift.id);
  const sending = useConfirmedAction({
    confirmation: {
      title: t('shiftReviews.lateReport.confirmTitle'),
      message: t('shiftReviews.lateReport.confirmMessage', { name: shift.employeeName }),
      confirmLabel: t('shiftReviews.lateReport.confirm'),
    },
    submit: async () => ({ isSent: true, result: await mutation.mutateAsync() }),
    sentMessage: t('shiftReviews.lateReport.sent'),
  });

  if (review.lateReport) {
    const { senderName, sentAt } = review.lateReport;
    return (
      <ListCard>
        <ListRow
          leading={<IconSquare icon="alarm-outline" tone="warning" />}
          title={t('shiftReviews.lateReport.title')}
          subtitle={t('shiftReviews.lateReport.sentBy', {
            name: senderName,
            time: formatDateTime(sentAt),
          })}
          onPress={() => navigation.navigate('LateReport', { shiftId: shift.id })}
        />
      </ListCard>
    );
  }
  if (!shift.late || !review.canDecide) return null;
  return (
    <Button
      variant="tinted"
      icon="mail-outline"
      label={t('shiftReviews.lateReport.send')}
      {...sending}
    />
  );
}
