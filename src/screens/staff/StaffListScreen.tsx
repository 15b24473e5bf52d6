import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useEmployees } from '@/hooks/useEmployees';
import { useSearch } from '@/hooks/useSearch';
import { t } from '@/i18n';
import { DepartmentHeader } from '@/screens/reports/DepartmentHeader';
import { createEmployee, updateEmployee } from '@/services/operations/employees';
import type { Reference } from '@/validators/references';

import { EmployeeRow } from './EmployeeRow';
import { StaffShortcuts } from './StaffShortcuts';

const STATUSES = ['active', 'exited', 'all'] as const;

type StatusFilter = (typeof STATUSES)[number];

export function StaffListScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useSearch();
  const [status, setStatus] = useState<StatusFilter>('active');
  const [department, setDepartment] = useState<Reference | null>(null);
  const query = useEmployees({
    status: status === 'all' ? undefined : status,
    departmentId: department?.id,
    search: search.term,
  });
  const addEmployee = (): void => navigation.navigate('EmployeeForm');
  return (
    <Screen
      isScrollable={false}
      header={
        <DepartmentHeader
          title={t('staff.title')}
          department={department}
          onChange={setDepartment}
          trailing={
            <IconButton variant="primary" icon="add" label={t('staff.add')} onPress={addEmployee} />
          }
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(employee) => <EmployeeRow employee={employee} />}
        header={
          <>
            <StaffShortcuts />
            <SearchField
              placeholder={t('staff.search')}
              value={search.text}
              onChangeText={search.setText}
            />
            <SegmentedControl<StatusFilter>
              label={t('staff.status')}
              options={STATUSES.map((value) => ({ value, label: t(`staff.statuses.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
            <UnsentEntries operations={[createEmployee, updateEmployee]} />
          </>
        }
        // The list always holds the manager, so only a search or a filter can empty it.
        empty={
          <EmptyState
            icon="search-outline"
            title={t('staff.noMatchTitle')}
            message={t(search.term ? 'staff.noMatchMessage' : 'staff.noMatchInFilter')}
            action={{ label: t('staff.addMissing'), icon: 'add', onPress: addEmployee }}
          />
        }
      />
    </Screen>
  );
}
