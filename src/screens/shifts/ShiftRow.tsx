import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import type { ShiftSummary } from '@/services/generated/api';
import type { Tone } from '@/theme';
import {
  formatRelativeDate,
  formatTime,
  formatTimeRange,
  getDatePart,
  getNow,
} from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { getShiftPhase, type ShiftPhase } from '@/utils/shiftState';

const PHASE_TONES: Record<ShiftPhase, Tone> = {
  upcoming: 'neutral',
  open: 'neutral',
  overdue: 'danger',
  working: 'success',
  onBreak: 'warning',
  completed: 'info',
  missed: 'danger',
  needsCover: 'warning',
};

interface ShiftRowProps {
  shift: ShiftSummary;
  /** `staff` leads with the person, `own` with the date. */
  variant: 'staff' | 'own';
  /** False in a list that is grouped by point. */
  showsPoint?: boolean;
}

export function ShiftRow({ shift, variant, showsPoint = true }: ShiftRowProps): ReactElement {
  const navigation = useNavigation();
  const phase = getShiftPhase(shift, getNow());
  const isOvernight = getDatePart(shift.plannedEnd) !== shift.date;
  const times =
    shift.status === 'active' && shift.clockInAt
      ? t('shifts.since', { time: formatTime(shift.clockInAt) })
      : formatTimeRange(shift.plannedStart, shift.plannedEnd);
  const isPlanned = phase === 'upcoming' || phase === 'open';
  return (
    <ListRow
      leading={
        variant === 'staff' ? (
          <Avatar name={shift.employeeName} />
        ) : (
          <IconSquare
            icon={isOvernight ? 'moon-outline' : 'sunny-outline'}
            tone={isOvernight ? 'accent' : 'orange'}
          />
        )
      }
      title={variant === 'staff' ? shift.employeeName : formatRelativeDate(shift.date)}
      subtitle={joinDetails(showsPoint && shift.pointName, times, shift.late && t('shifts.late'))}
      trailing={
        isPlanned ? undefined : (
          <StatusPill label={t(`shifts.phases.${phase}`)} tone={PHASE_TONES[phase]} />
        )
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
