import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import type { TimesheetShift } from '@/services/generated/api';
import { formatDuration, formatTime, formatTimeRange } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';

import { DAY_STATE_STYLES } from './dayStates';

function getShiftState(shift: TimesheetShift): keyof typeof DAY_STATE_STYLES {
  if (shift.status === 'missed') return 'missed';
  if (shift.late) return 'late';
  return shift.clockInAt ? 'worked' : 'planned';
}

/** The recorded times, or the planned ones until the shift starts. */
function describeTimes({ clockInAt, clockOutAt, ...shift }: TimesheetShift): string {
  if (!clockInAt) return formatTimeRange(shift.plannedStart, shift.plannedEnd);
  if (!clockOutAt) return t('shifts.inAt', { time: formatTime(clockInAt) });
  return formatTimeRange(clockInAt, clockOutAt);
}

function describeOutcome({ status, workedMinutes, needsCover }: TimesheetShift): string {
  if (workedMinutes !== null) {
    return t('timesheets.workedTime', { duration: formatDuration(workedMinutes) });
  }
  if (status === 'active') return t('shifts.phases.working');
  if (status === 'missed') return t('timesheets.states.missed');
  return t(needsCover ? 'timesheets.needsCover' : 'timesheets.states.planned');
}

export function DayShiftRow({ shift }: { shift: TimesheetShift }): ReactElement {
  const navigation = useNavigation();
  const lateness =
    shift.late && t('shifts.lateBy', { duration: formatDuration(shift.lateMinutes) });
  return (
    <ListRow
      leading={<IconSquare {...DAY_STATE_STYLES[getShiftState(shift)]} />}
      title={describeTimes(shift)}
      subtitle={joinDetails(shift.pointName, describeOutcome(shift), lateness)}
      trailing={shift.needsReview && <StatusPill tone="orange" label={t('timesheets.toReview')} />}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
