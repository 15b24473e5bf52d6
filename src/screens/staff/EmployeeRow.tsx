import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import type { EmployeeSummary } from '@/services/generated/api';

import { describeJob } from './describeJob';
import { getEmployeePill } from './getEmployeePill';

export function EmployeeRow({ employee }: { employee: EmployeeSummary }): ReactElement {
  const navigation = useNavigation();
  const pill = getEmployeePill(employee);
  return (
    <ListRow
      leading={<Avatar name={employee.fullName} />}
      title={employee.fullName}
      subtitle={describeJob(employee)}
      trailing={pill && <StatusPill {...pill} />}
      onPress={() => navigation.navigate('EmployeeDetail', { employeeId: employee.id })}
    />
  );
}
