import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useSearch } from '@/hooks/useSearch';
import { t } from '@/i18n';
import { DepartmentHeader } from '@/screens/reports/DepartmentHeader';
import { getCurrentMonth } from '@/screens/reports/periods';
import { PeriodStepper } from '@/screens/reports/PeriodStepper';
import { formatMonth } from '@/utils/dates';
import type { Reference } from '@/validators/references';

import { PayrollExport } from './PayrollExport';
import { TimesheetRow } from './TimesheetRow';
import { useTimesheets } from './useTimesheets';

type TimesheetsScreenProps = StaticScreenProps<
  { month?: string; department?: Reference | null } | undefined
>;

export function TimesheetsScreen({ route }: TimesheetsScreenProps): ReactElement {
  const [month, setMonth] = useState(route.params?.month ?? getCurrentMonth);
  const [department, setDepartment] = useState(route.params?.department ?? null);
  const search = useSearch();
  const query = useTimesheets({ month, search: search.term, departmentId: department?.id });
  return (
    <Screen
      isScrollable={false}
      header={
        <DepartmentHeader
          title={t('timesheets.title')}
          department={department}
          onChange={setDepartment}
          trailing={<PayrollExport month={month} />}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(summary) => <TimesheetRow summary={summary} month={month} />}
        header={
          <>
            <PeriodStepper month={month} onChange={setMonth} />
            <SearchField
              placeholder={t('timesheets.search')}
              value={search.text}
              onChangeText={search.setText}
            />
          </>
        }
        empty={
          search.term || department ? (
            <EmptyState
              icon="search-outline"
              title={t('timesheets.noMatchTitle')}
              message={t('timesheets.noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon="calendar-number-outline"
              title={t('timesheets.emptyTitle')}
              message={t('timesheets.emptyMessage', { month: formatMonth(month) })}
            />
          )
        }
      />
    </Screen>
  );
}
