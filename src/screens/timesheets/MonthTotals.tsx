import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { FigureRow } from '@/screens/requests/FigureRow';
import type { LeaveType, OvertimeType, TimesheetSummary } from '@/services/generated/api';
import { formatDuration } from '@/utils/dates';
import { formatDays } from '@/utils/leaveDates';

const OVERTIME_TYPES: OvertimeType[] = ['weekday', 'weekend', 'holiday', 'night'];
const LEAVE_TYPES: LeaveType[] = ['annual', 'sick', 'unpaid', 'other'];

interface Total {
  label: string;
  value: string | number;
}

/** The kinds of overtime and absence that the month has. */
function listExtras(summary: TimesheetSummary): Total[] {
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

/** The counts of missed, late and unreviewed shifts that are above zero. */
function listExceptions(summary: TimesheetSummary): Total[] {
  const { missedCount, lateCount, lateMinutes, unreviewedCount } = summary;
  const lateness = { count: lateCount, duration: formatDuration(lateMinutes) };
  return [
    { label: t('timesheets.totals.missedCount'), value: missedCount },
    {
      label: t('timesheets.totals.late'),
      value: lateCount && t('timesheets.totals.lateness', lateness),
    },
    { label: t('timesheets.totals.unreviewedCount'), value: unreviewedCount },
  ].filter(({ value }) => value !== 0);
}

function TotalRows({ totals }: { totals: Total[] }): ReactElement {
  return (
    <ListCard>
      {totals.map((total) => (
        <DetailRow key={total.label} {...total} />
      ))}
    </ListCard>
  );
}

function HoursCard({ summary }: { summary: TimesheetSummary }): ReactElement {
  const { workedMinutes, plannedMinutes, breakMinutes, workedCount } = summary;
  const worked = formatDuration(workedMinutes);
  const planned = formatDuration(plannedMinutes);
  return (
    <Card>
      <FigureRow
        variant="heading"
        figures={[
          { label: t('shifts.worked'), value: worked },
          { label: t('shifts.planned'), value: planned },
        ]}
      />
      <ProgressBar
        label={t('timesheets.workedOfPlanned', { worked, planned })}
        segments={[{ value: workedMinutes }]}
        total={plannedMinutes}
      />
      <Text variant="detail" color="secondary">
        {t('timesheets.totals.workedShifts', {
          count: workedCount,
          breaks: formatDuration(breakMinutes),
        })}
      </Text>
    </Card>
  );
}

export function MonthTotals({ summary }: { summary: TimesheetSummary }): ReactElement {
  const exceptions = listExceptions(summary);
  const extras = listExtras(summary);
  return (
    <>
      <Section label={t('timesheets.totals.shifts')}>
        {summary.plannedMinutes > 0 ? (
          <HoursCard summary={summary} />
        ) : (
          <EmptyState
            isCompact
            icon="calendar-outline"
            tone="neutral"
            title={t('timesheets.noShifts')}
          />
        )}
        {exceptions.length > 0 && <TotalRows totals={exceptions} />}
      </Section>
      {extras.length > 0 && (
        <Section label={t('timesheets.totals.extras')}>
          <TotalRows totals={extras} />
        </Section>
      )}
    </>
  );
}
