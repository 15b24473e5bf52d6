import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { useEmployee } from '@/hooks/useEmployees';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';
import { getYear } from '@/utils/leaveDates';

import { EmployeeAssetsSection } from '../assets/EmployeeAssetsSection';
import { HistorySection } from '../employment/HistorySection';
import { OpenTasksSection } from '../employment/OpenTasksSection';
import { UpcomingEntries } from '../employment/UpcomingEntries';
import { LeaveBalanceSection } from '../leave/LeaveBalanceSection';
import { EmployeeRequestsSection } from '../requests/EmployeeRequestsSection';
import { BankAccountSection } from './BankAccountSection';
import { DetailsSection } from './DetailsSection';
import { EmployeeActions } from './EmployeeActions';
import { IdentityCard } from './IdentityCard';
import { TimesheetLink } from './TimesheetLink';
import { UpcomingShiftsSection } from './UpcomingShiftsSection';

function EmployeeSections({ employee }: { employee: EmployeeDetail }): ReactElement {
  const employeeId = employee.id;
  const isActive = employee.status === 'active';
  const balanceYear = !isActive && employee.exitDate ? getYear(employee.exitDate) : getYear();
  return (
    <>
      <IdentityCard person={employee} />
      <EmployeeActions employee={employee} />
      <UpcomingEntries employee={employee} />
      <DetailsSection employee={employee} />
      <LeaveBalanceSection employeeId={employeeId} year={balanceYear} />
      {isActive && <UpcomingShiftsSection employeeId={employeeId} />}
      <TimesheetLink employeeId={employeeId} />
      <EmployeeRequestsSection employeeId={employeeId} />
      {employee.exitDate && <OpenTasksSection employeeId={employeeId} />}
      <EmployeeAssetsSection employee={employee} />
      <BankAccountSection employeeId={employeeId} />
      <HistorySection employee={employee} />
    </>
  );
}

function EmployeeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={106} radius="card" />
      <Row>
        <Skeleton height={44} radius="field" />
        <Skeleton height={44} radius="field" />
      </Row>
      <Skeleton height={340} radius="card" />
    </SkeletonGroup>
  );
}

export function EmployeeDetailScreen({
  route,
}: StaticScreenProps<{ employeeId: string }>): ReactElement {
  const { employeeId } = route.params;
  const navigation = useNavigation();
  const query = useEmployee(employeeId);
  return (
    <Screen
      onRefresh={useRefreshAll()}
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
      <QueryContent query={query} skeleton={<EmployeeSkeleton />}>
        {(employee) => <EmployeeSections employee={employee} />}
      </QueryContent>
    </Screen>
  );
}
