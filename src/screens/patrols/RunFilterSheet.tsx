import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { SelectField } from '@/components/form/SelectField';
import { Row } from '@/components/Row';
import { usePatrolRoutes, type PatrolRunFilters } from '@/hooks/usePatrols';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { PatrolRunStatus } from '@/services/generated/api';
import type { Reference } from '@/validators/references';

const STATUSES: PatrolRunStatus[] = ['in_progress', 'complete', 'incomplete'];

export interface RunFilterValues {
  status: PatrolRunStatus | '';
  routeId: string;
  guard: Reference | null;
  fromDate: string;
  toDate: string;
}

export const NO_FILTERS: RunFilterValues = {
  status: '',
  routeId: '',
  guard: null,
  fromDate: '',
  toDate: '',
};

export function toRunFilters(values: RunFilterValues): PatrolRunFilters {
  return {
    status: values.status || undefined,
    routeId: values.routeId || undefined,
    employeeId: values.guard?.id,
    fromDate: values.fromDate || undefined,
    toDate: values.toDate || undefined,
  };
}

interface RunFilterSheetProps {
  isVisible: boolean;
  values: RunFilterValues;
  onChange(values: RunFilterValues): void;
  onClose(): void;
}

/** Give it the `key` of `useSheet`. */
export function RunFilterSheet({
  isVisible,
  values,
  onChange,
  onClose,
}: RunFilterSheetProps): ReactElement {
  const isManager = useIsManager();
  const routes = usePatrolRoutes().data?.routes ?? [];
  const { control, getValues } = useForm({ defaultValues: values });

  function applyFilters(newValues: RunFilterValues): void {
    onChange(newValues);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('patrols.filters.title')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('patrols.filters.clear')}
            onPress={() => applyFilters(NO_FILTERS)}
          />
          <Button label={t('patrols.filters.apply')} onPress={() => applyFilters(getValues())} />
        </Row>
      }
    >
      <ChipsField
        control={control}
        name="status"
        label={t('patrols.filters.status')}
        options={[
          { value: '', label: t('patrols.filters.all') },
          ...STATUSES.map((value) => ({ value, label: t(`patrols.statuses.${value}`) })),
        ]}
      />
      <SelectField
        control={control}
        name="routeId"
        label={t('patrols.filters.route')}
        options={[
          { value: '', label: t('patrols.filters.allRoutes') },
          ...routes.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      {isManager && (
        <EmployeeField
          control={control}
          name="guard"
          label={t('patrols.filters.guard')}
          placeholder={t('patrols.filters.allGuards')}
          isClearable
        />
      )}

      {(['fromDate', 'toDate'] as const).map((name) => (
        <DateField
          key={name}
          control={control}
          name={name}
          label={t(`patrols.filters.${name}`)}
          placeholder={t('patrols.filters.anyDate')}
          isClearable
        />
      ))}
    </BottomSheet>
  );
}
