import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEmployee } from '@/hooks/useEmployees';
import { t } from '@/i18n';

import { EmployeeActions } from './EmployeeActions';
import { EmploymentSection } from './EmploymentSection';
import { IdentityCard } from './IdentityCard';

export function EmployeeDetailScreen({
  route,
}: StaticScreenProps<{ employeeId: string }>): ReactElement {
  const { employeeId } = route.params;
  const navigation = useNavigation();
  const query = useEmployee(employeeId);
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={t('staff.detailTitle')}
          trailing={
            <IconButton
              icon="create-outline"
              label={t('staff.edit')}
              onPress={() => navigation.navigate('EmployeeForm', { employeeId })}
            />
          }
        />
      }
    >
      <QueryContent query={query}>
        {(employee) => (
          <>
            <IdentityCard employee={employee} />
            <EmploymentSection employee={employee} />
            {employee.status === 'active' && <EmployeeActions employeeId={employeeId} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
