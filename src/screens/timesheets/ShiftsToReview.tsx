import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { t } from '@/i18n';
import type { TimesheetDay } from '@/services/generated/api';
import { formatLongDate } from '@/utils/dates';

/** The calendar shows one state per day, so it cannot point out these shifts. */
export function ShiftsToReview({ days }: { days: TimesheetDay[] }): ReactElement | null {
  const navigation = useNavigation();
  const shifts = days.flatMap(({ date, shifts }) =>
    shifts.filter((shift) => shift.needsReview).map((shift) => ({ ...shift, date })),
  );
  if (shifts.length === 0) return null;
  return (
    <Section label={t('timesheets.toReview')}>
      <ListCard>
        {shifts.map((shift) => (
          <ListRow
            key={shift.id}
            leading={<IconSquare icon="eye-outline" tone="orange" />}
            title={formatLongDate(shift.date)}
            subtitle={shift.pointName}
            onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
