import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import type { EmployeeSummary } from '@/services/generated/api';

import { describeJob } from './describeJob';

function renderStatus({ status, role }: EmployeeSummary): ReactElement | null {
  if (status === 'exited') return <StatusPill label={t('staff.exited')} />;
  if (role === 'manager') return <StatusPill tone="accent" label={t('staff.roles.manager')} />;
  return null;
}

export function EmployeeRow({ employee }: { employee: EmployeeSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={employee.fullName} />}
      title={employee.fullName}
      subtitle={describeJob(employee)}
      trailing={renderStatus(employee)}
      onPress={() => navigation.navigate('EmployeeDetail', { employeeId: employee.id })}
    />
  );
}
