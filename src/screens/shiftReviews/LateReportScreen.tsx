import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount } from '@/hooks/useServices';
import { useShiftReview } from '@/hooks/useShiftReviews';
import { useShift } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { PersonCard } from '@/screens/requests/PersonCard';
import type { LateReportDetail, ShiftSummary } from '@/services/generated/api';
import { formatDateTime, formatDuration, formatLongDate, formatTime } from '@/utils/dates';

function ReportContent({
  report,
  shift,
}: {
  report: LateReportDetail;
  shift: ShiftSummary;
}): ReactElement {
  const isOwn = useAccount().employeeId === shift.employeeId;
  const isOutdated = shift.clockInAt !== report.clockInAt;
  return (
    <>
      <PersonCard
        name={shift.employeeName}
        detail={shift.pointName}
        figures={[
          {
            label: t('shiftReviews.lateReport.plannedStart'),
            value: formatTime(shift.plannedStart),
          },
          { label: t('shiftReviews.lateReport.clockIn'), value: formatTime(report.clockInAt) },
          {
            label: t('shiftReviews.lateReport.lateBy'),
            value: formatDuration(report.minutesLate),
            color: 'danger',
          },
        ]}
      />
      <ListCard>
        <DetailRow label={t('shiftReviews.lateReport.sender')} value={report.senderName} />
        <DetailRow
          label={t('shiftReviews.lateReport.sentAt')}
          value={formatDateTime(report.sentAt)}
        />
      </ListCard>
      {isOutdated && <Banner tone="info" message={t('shiftReviews.lateReport.correctedSince')} />}
      {isOwn && !isOutdated && (
        <Banner tone="accent" message={t('shiftReviews.lateReport.disagree')} />
      )}
    </>
  );
}

export function LateReportScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactElement {
  const { shiftId } = route.params;
  const navigation = useNavigation();
  const shiftQuery = useShift(shiftId);
  const reviewQuery = useShiftReview(shiftId);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shiftReviews.lateReport.title')}
          subtitle={shiftQuery.data && formatLongDate(shiftQuery.data.date)}
        />
      }
      onRefresh={() => Promise.all([shiftQuery.refetch(), reviewQuery.refetch()])}
      footer={
        <Button
          variant="secondary"
          label={t('shiftReviews.lateReport.openShift')}
          onPress={() => navigation.dispatch(StackActions.popTo('ShiftDetail', { shiftId }))}
        />
      }
    >
      <QueryContent query={shiftQuery}>
        {(shift) => (
          <QueryContent query={reviewQuery}>
            {({ lateReport }) =>
              lateReport ? (
                <ReportContent report={lateReport} shift={shift} />
              ) : (
                <EmptyState icon="alarm-outline" title={t('shiftReviews.lateReport.missing')} />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
