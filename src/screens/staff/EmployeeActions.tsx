import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';

export function EmployeeActions({ employeeId }: { employeeId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconSquare icon="calendar-outline" tone="success" />}
        title={t('schedule.add')}
        onPress={() => navigation.navigate('ShiftForm', { employeeId })}
      />
    </ListCard>
  );
}
