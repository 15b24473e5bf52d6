import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { UNIT_ICONS } from '@/components/UnitList';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useEmployees } from '@/hooks/useEmployees';
import { useSearch } from '@/hooks/useSearch';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { createEmployee, updateEmployee } from '@/services/operations/employees';

import { EmployeeRow } from './EmployeeRow';

export function StaffListScreen(): ReactElement {
  const navigation = useNavigation();
  const { companyName } = useAccount();
  const search = useSearch();
  const query = useEmployees({ search: search.term });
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
        getSectionLabel={() => t('staff.people')}
        renderItem={(employee) => <EmployeeRow employee={employee} />}
        header={
          <>
            <SearchField
              placeholder={t('staff.search')}
              value={search.text}
              onChangeText={search.setText}
            />
            {search.term === '' && (
              <ListCard>
                <ListRow
                  leading={<IconSquare {...UNIT_ICONS.department} />}
                  title={t('organization.screenTitle')}
                  onPress={() => navigation.navigate('Organization')}
                />
              </ListCard>
            )}
            <UnsentEntries operations={[createEmployee, updateEmployee]} />
          </>
        }
        // The list always holds the manager, so only a search can empty it.
        empty={
          <EmptyState
            icon="search-outline"
            title={t('staff.noMatchTitle')}
            message={t('staff.noMatchMessage')}
            action={{ label: t('staff.addMissing'), icon: 'add', onPress: addEmployee }}
          />
        }
      />
    </Screen>
  );
}
