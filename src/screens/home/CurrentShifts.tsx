import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useNow } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useServices';
import { useHomeShifts } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { ShiftCard } from '@/screens/shifts/ShiftCard';
import { getShiftPhase, selectCurrentShifts } from '@/utils/shiftState';

/** A manager sees a card only once there is something to do on it. */
export function CurrentShifts(): ReactNode {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const now = useNow();
  const shifts = selectCurrentShifts(useHomeShifts(), now).filter(
    (shift) => !isManager || getShiftPhase(shift, now) !== 'upcoming',
  );

  if (shifts.length === 0 && !isManager) {
    return (
      <EmptyState
        isCompact
        icon="calendar-outline"
        title={t('shifts.periods.upcoming.emptyTitle')}
        message={t('shifts.periods.upcoming.emptyMessage')}
      />
    );
  }
  return shifts.map((shift) => (
    <ShiftCard
      key={shift.id}
      shift={shift}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  ));
}
