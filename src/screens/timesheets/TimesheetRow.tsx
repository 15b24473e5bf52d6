import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import type { TimesheetSummary } from '@/services/generated/api';
import { spacing, type Tone } from '@/theme';
import { formatDuration } from '@/utils/dates';
import { formatDays } from '@/utils/leaveDates';

interface Exception {
  value: number;
  tone: Tone;
  label: string;
}

/** Whatever sets the month apart from working as planned. */
function listExceptions(summary: TimesheetSummary): Exception[] {
  const { unreviewedCount, missedCount, lateMinutes, overtimeMinutes, leaveDays, reportDays } =
    summary;
  const exceptions: Exception[] = [
    {
      value: unreviewedCount,
      tone: 'orange',
      label: t('timesheets.toReviewCount', { count: unreviewedCount }),
    },
    {
      value: missedCount,
      tone: 'danger',
      label: t('timesheets.missedTotal', { count: missedCount }),
    },
    {
      value: lateMinutes,
      tone: 'warning',
      label: t('shifts.lateBy', { duration: formatDuration(lateMinutes) }),
    },
    {
      value: overtimeMinutes,
      tone: 'info',
      label: t('timesheets.overtimeTotal', { duration: formatDuration(overtimeMinutes) }),
    },
    {
      value: leaveDays,
      tone: 'accent',
      label: t('timesheets.leaveTotal', { days: formatDays(leaveDays) }),
    },
    { value: reportDays, tone: 'pink', label: t('timesheets.reportTotal', { count: reportDays }) },
  ];
  return exceptions.filter(({ value }) => value > 0);
}

function describeHours({ workedMinutes, plannedMinutes }: TimesheetSummary): string {
  if (plannedMinutes === 0) return t('timesheets.noShifts');
  return t('timesheets.workedOfPlanned', {
    worked: formatDuration(workedMinutes),
    planned: formatDuration(plannedMinutes),
  });
}

interface TimesheetRowProps {
  summary: TimesheetSummary;
  month: string;
}

export function TimesheetRow({ summary, month }: TimesheetRowProps): ReactElement {
  const navigation = useNavigation();
  const exceptions = listExceptions(summary);
  return (
    <ListRow
      leading={<Avatar name={summary.employeeName} />}
      title={summary.employeeName}
      subtitle={describeHours(summary)}
      onPress={() => navigation.navigate('Timesheet', { employeeId: summary.id, month })}
    >
      {exceptions.length > 0 && (
        <View style={styles.pills}>
          {exceptions.map(({ tone, label }) => (
            <StatusPill key={tone} tone={tone} label={label} />
          ))}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
