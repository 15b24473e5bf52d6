import { useEffect, type ReactElement } from 'react';

import { Chips } from '@/components/Chips';
import type { Option } from '@/components/options';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { EmployeeFilters } from '@/hooks/useEmployees';
import { useUnits } from '@/hooks/useUnits';
import { t } from '@/i18n';

const ALL = 'all';
const STATUS_OPTIONS = (['active', 'exited', ALL] as const).map((value) => ({
  value,
  label: t(`staff.statuses.${value}`),
}));

function useDepartmentOptions(): Option[] {
  const { data, hasNextPage, fetchNextPage } = useUnits('department');
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [data, hasNextPage, fetchNextPage]);
  const departments = data?.pages.flatMap((page) => page.items) ?? [];
  return departments.map(({ id, name }) => ({ value: id, label: name }));
}

interface StaffFiltersProps {
  filters: EmployeeFilters;
  onChange(filters: EmployeeFilters): void;
}

export function StaffFilters({ filters, onChange }: StaffFiltersProps): ReactElement {
  const departmentOptions = useDepartmentOptions();
  return (
    <>
      <SegmentedControl
        label={t('staff.status')}
        options={STATUS_OPTIONS}
        value={filters.status ?? ALL}
        onChange={(status) => onChange({ ...filters, status: status === ALL ? undefined : status })}
      />
      {(departmentOptions.length > 0 || filters.departmentId) && (
        <Chips
          isScrollable
          label={t('staff.department')}
          options={[{ value: ALL, label: t('staff.allDepartments') }, ...departmentOptions]}
          value={filters.departmentId ?? ALL}
          onChange={(id) => onChange({ ...filters, departmentId: id === ALL ? undefined : id })}
        />
      )}
    </>
  );
}
