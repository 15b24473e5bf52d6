import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useHomeShifts } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { ShiftRow } from '@/screens/shifts/ShiftRow';
import { getShiftPhase, selectCurrentShifts } from '@/utils/shiftState';

const ROW_COUNT = 3;

export function NextShifts(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const shifts = useHomeShifts();
  const currentShifts = selectCurrentShifts(shifts, now);
  const nextShifts = shifts.filter(
    (shift) => getShiftPhase(shift, now) === 'upcoming' && !currentShifts.includes(shift),
  );
  if (nextShifts.length === 0) return null;
  return (
    <Section
      label={t('home.nextShifts')}
      action={{ label: t('shifts.mine'), onPress: () => navigation.navigate('MyShifts') }}
    >
      <ListCard>
        {nextShifts.slice(0, ROW_COUNT).map((shift) => (
          <ShiftRow key={shift.id} shift={shift} variant="own" />
        ))}
      </ListCard>
    </Section>
  );
}
