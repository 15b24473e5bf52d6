import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { t } from '@/i18n';
import type { LeaveType, OvertimeType, TimesheetSummary } from '@/services/generated/api';
import { formatDuration } from '@/utils/dates';
import { formatDays } from '@/utils/leaveDates';

const OVERTIME_TYPES: OvertimeType[] = ['weekday', 'weekend', 'holiday', 'night'];
const LEAVE_TYPES: LeaveType[] = ['annual', 'sick', 'unpaid', 'other'];

/** The kinds of overtime and absence that the month has. */
function listExtras(summary: TimesheetSummary): { label: string; value: string }[] {
  const overtime = OVERTIME_TYPES.map((type) => ({
    label: t('timesheets.overtimeOfType', { type: t(`requests.overtimeTypes.${type}`) }),
    amount: summary[`${type}OvertimeMinutes`],
    format: formatDuration,
  }));
  const leave = LEAVE_TYPES.map((type) => ({
    label: t(`leave.names.${type}`),
    amount: summary[`${type}LeaveDays`],
    format: formatDays,
  }));
  const reportDays = {
    label: t('timesheets.totals.reportDays'),
    amount: summary.reportDays,
    format: formatDays,
  };
  return [...overtime, ...leave, reportDays]
    .filter(({ amount }) => amount > 0)
    .map(({ label, amount, format }) => ({ label, value: format(amount) }));
}

export function MonthTotals({ summary }: { summary: TimesheetSummary }): ReactElement {
  const { lateCount, lateMinutes } = summary;
  const extras = listExtras(summary);
  return (
    <>
      <Section label={t('timesheets.totals.shifts')}>
        <ListCard>
          <DetailRow label={t('shifts.planned')} value={formatDuration(summary.plannedMinutes)} />
          <DetailRow label={t('shifts.worked')} value={formatDuration(summary.workedMinutes)} />
          <DetailRow label={t('shifts.breaks')} value={formatDuration(summary.breakMinutes)} />
          <DetailRow label={t('timesheets.totals.workedCount')} value={summary.workedCount} />
          <DetailRow label={t('timesheets.totals.missedCount')} value={summary.missedCount} />
          <DetailRow
            label={t('timesheets.totals.late')}
            value={lateCount && `${lateCount} · ${formatDuration(lateMinutes)}`}
          />
          <DetailRow
            label={t('timesheets.totals.unreviewedCount')}
            value={summary.unreviewedCount}
          />
        </ListCard>
      </Section>
      {extras.length > 0 && (
        <Section label={t('timesheets.totals.extras')}>
          <ListCard>
            {extras.map((extra) => (
              <DetailRow key={extra.label} {...extra} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
