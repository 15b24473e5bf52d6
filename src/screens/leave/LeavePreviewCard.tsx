import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLeavePreview, type LeavePreviewQuery } from '@/hooks/useLeave';
import { t } from '@/i18n';
import { FigureRow } from '@/screens/requests/FigureRow';
import { describeError, isRefusal } from '@/services/errors';
import type { LeaveYearCharge } from '@/services/generated/api';
import { useTheme } from '@/theme';
import { formatDays } from '@/utils/leaveDates';

const CARD_HEIGHT = 128;

function YearChargeCard({
  charge,
  label,
}: {
  charge: LeaveYearCharge;
  label: string;
}): ReactElement {
  const { colors } = useTheme();
  const { days, balance } = charge;
  const remainingAfter = balance.remaining - days;
  const tone = remainingAfter < 0 ? 'danger' : 'accent';
  const summary = t('leave.form.balanceSummary', { ...balance });
  return (
    <Card tone={tone}>
      <FigureRow
        figures={[
          { label, value: formatDays(days) },
          { label: t('leave.form.remainingAfter'), value: formatDays(remainingAfter), color: tone },
        ]}
      />
      <ProgressBar
        label={summary}
        total={balance.earned}
        trackColor={colors.surface}
        segments={[
          { value: balance.used },
          { value: balance.pending, color: colors.graphics.accentMuted },
          {
            value: days,
            color: remainingAfter < 0 ? colors.graphics.danger : colors.graphics.warning,
          },
        ]}
      />
      <Text variant="detail" color="secondary">
        {summary}
      </Text>
    </Card>
  );
}

interface LeavePreviewCardProps {
  period: LeavePreviewQuery;
  usesBalance: boolean;
  /** The error that the form already shows. The card does not repeat it. */
  formError: string | null;
}

export function LeavePreviewCard({
  period,
  usesBalance,
  formError,
}: LeavePreviewCardProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { data: preview, error } = useLeavePreview(period);
  const label = t('leave.form.thisRequest');

  if (isRefusal(error)) {
    const message = describeError(error);
    return message === formError ? null : <Banner tone="warning" message={message} />;
  }
  if (!isOnline || error) {
    return <Banner tone="accent" icon="cloud-offline" message={t('leave.form.countedLater')} />;
  }
  if (!preview) return <Skeleton height={CARD_HEIGHT} radius="card" />;
  if (!usesBalance) {
    return (
      <Card tone="accent">
        <FigureRow figures={[{ label, value: formatDays(preview.days) }]} />
        <Text variant="detail" color="secondary">
          {t('leave.form.balanceUntouched')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      {preview.years.map((charge) => {
        const { year } = charge.balance;
        return (
          <YearChargeCard
            key={year}
            charge={charge}
            label={preview.years.length > 1 ? t('leave.form.inYear', { year }) : label}
          />
        );
      })}
    </>
  );
}
