import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { UnitField } from '@/components/form/UnitField';
import { FormLoader } from '@/components/FormLoader';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEmployee } from '@/hooks/useEmployees';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { ApiError, createLocalRefusal } from '@/services/errors';
import type { EmployeeDetail } from '@/services/generated/api';
import { createRehire, createTransfer } from '@/services/operations/employment';
import { getToday } from '@/utils/dates';
import { placementSchema } from '@/validators/employment';
import { toReference } from '@/validators/references';

import { EffectBanners } from './EffectBanners';

const OPERATIONS = { transfer: createTransfer, rehire: createRehire };

type PlacementKind = keyof typeof OPERATIONS;

interface PlacementFormProps {
  employee: EmployeeDetail;
  kind: PlacementKind;
}

/** A former employee's department or title may have been deleted since they left. */
function throwWithField(error: unknown): never {
  const collection = error instanceof ApiError && error.params.collection;
  if (collection === 'departments') throw createLocalRefusal('not_found', { field: 'department' });
  if (collection === 'titles') throw createLocalRefusal('not_found', { field: 'title' });
  throw error;
}

function PlacementForm({ employee, kind }: PlacementFormProps): ReactElement {
  const title = t(`employment.${kind}.title`);
  const form = useForm({
    resolver: zodResolver(placementSchema),
    defaultValues: {
      department: toReference(employee.departmentId, employee.departmentName),
      title: toReference(employee.titleId, employee.titleName),
      effectiveDate: getToday(),
    },
  });
  const { control } = form;
  const effectiveDate = useWatch({ control, name: 'effectiveDate' });
  const outbox = useOutbox();
  const [id] = useState(randomUUID);
  const submission = useFormSubmission(form, {
    save: (fields) =>
      outbox
        .submitEntry(
          OPERATIONS[kind],
          { ...fields, id, employeeId: employee.id },
          { title: employee.fullName, detail: title },
        )
        .catch(throwWithField),
    sentMessage: t(`employment.${kind}.saved`),
  });

  function describeCurrentUnit(name: string | null): string | undefined {
    return name ? t(`employment.${kind}.currentUnit`, { name }) : undefined;
  }

  return (
    <FormScreen
      {...submission}
      submitLabel={t(`employment.${kind}.submit`)}
      header={<ScreenHeader title={title} subtitle={employee.fullName} />}
    >
      <UnitField
        isClearable
        control={control}
        name="department"
        kind="department"
        label={t(`employment.${kind}.department`)}
        hint={describeCurrentUnit(employee.departmentName)}
      />
      <UnitField
        isClearable
        control={control}
        name="title"
        kind="title"
        label={t(`employment.${kind}.jobTitle`)}
        hint={describeCurrentUnit(employee.titleName)}
      />
      <DateField control={control} name="effectiveDate" label={t(`employment.${kind}.date`)} />
      <EffectBanners employeeId={employee.id} kind={kind} effectiveDate={effectiveDate} />
    </FormScreen>
  );
}

/** A transfer or a rehire: a department and a title from a date on. */
export function PlacementFormScreen({
  route,
}: StaticScreenProps<{ employeeId: string; kind: PlacementKind }>): ReactElement {
  const { employeeId, kind } = route.params;
  const query = useEmployee(employeeId);
  return (
    <FormLoader title={t(`employment.${kind}.title`)} query={query}>
      {(employee) => <PlacementForm employee={employee} kind={kind} />}
    </FormLoader>
  );
}
