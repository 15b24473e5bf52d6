import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useEmployees, type EmployeeFilters } from '@/hooks/useEmployees';
import { useSearch } from '@/hooks/useSearch';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { createEmployee, updateEmployee } from '@/services/operations/employees';

import { EmployeeRow } from './EmployeeRow';
import { StaffFilters } from './StaffFilters';
import { StaffShortcuts } from './StaffShortcuts';

export function StaffListScreen(): ReactElement {
  const navigation = useNavigation();
  const { companyName } = useAccount();
  const search = useSearch();
  const [filters, setFilters] = useState<EmployeeFilters>({ status: 'active' });
  const query = useEmployees({ ...filters, search: search.term });
  const addEmployee = (): void => navigation.navigate('EmployeeForm');
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('staff.title')}
          subtitle={companyName}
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
            <StaffFilters filters={filters} onChange={setFilters} />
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
