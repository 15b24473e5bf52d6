import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';

export function TimesheetLink({ employeeId }: { employeeId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconSquare icon="calendar-number-outline" tone="success" />}
        title={t('timesheets.single')}
        subtitle={t('staff.timesheetHint')}
        onPress={() => navigation.navigate('Timesheet', { employeeId })}
      />
    </ListCard>
  );
}
