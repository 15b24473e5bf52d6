import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '@/components/Section';
import { t } from '@/i18n';
import { getToday } from '@/utils/dates';

import { EmployeeShiftRows } from './EmployeeShiftRows';

export function UpcomingShiftsSection({ employeeId }: { employeeId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section
      label={t('staff.upcomingShifts')}
      action={{
        label: t('schedule.add'),
        onPress: () => navigation.navigate('ShiftForm', { employeeId }),
      }}
    >
      <EmployeeShiftRows
        employeeId={employeeId}
        fromDate={getToday()}
        emptyTitle={t('staff.noUpcomingShifts')}
      />
    </Section>
  );
}
