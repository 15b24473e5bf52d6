import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormLoader } from '@/components/FormLoader';
import { useEmployee } from '@/hooks/useEmployees';
import { t } from '@/i18n';

import { EmployeeForm } from './EmployeeForm';

function EmployeeEditor({ employeeId }: { employeeId: string }): ReactElement {
  const query = useEmployee(employeeId);
  return (
    <FormLoader title={t('staff.edit')} query={query}>
      {(employee) => <EmployeeForm employee={employee} />}
    </FormLoader>
  );
}

export function EmployeeFormScreen({
  route,
}: StaticScreenProps<{ employeeId?: string } | undefined>): ReactElement {
  const employeeId = route.params?.employeeId;
  return employeeId ? <EmployeeEditor employeeId={employeeId} /> : <EmployeeForm />;
}
