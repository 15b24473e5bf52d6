import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormLoader } from '@/components/FormLoader';
import { useEmployee } from '@/hooks/useEmployees';
import { useShift } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { getToday } from '@/utils/dates';
import { buildNewShiftValues } from '@/validators/shift';

import { ShiftEditor } from './ShiftEditor';
import { ShiftPlanner } from './ShiftPlanner';

type ShiftFormParams = { shiftId?: string; date?: string; employeeId?: string } | undefined;

function ExistingShiftForm({ shiftId }: { shiftId: string }): ReactElement {
  const query = useShift(shiftId);
  return (
    <FormLoader title={t('schedule.edit')} query={query}>
      {(shift) => <ShiftEditor shift={shift} />}
    </FormLoader>
  );
}

function EmployeeShiftForm({
  employeeId,
  date,
}: {
  employeeId: string;
  date: string;
}): ReactElement {
  const query = useEmployee(employeeId);
  return (
    <FormLoader title={t('schedule.new')} query={query}>
      {({ id, fullName }) => (
        <ShiftPlanner defaultValues={buildNewShiftValues(date, { id, name: fullName })} />
      )}
    </FormLoader>
  );
}

export function ShiftFormScreen({ route }: StaticScreenProps<ShiftFormParams>): ReactElement {
  const { shiftId, employeeId, date = getToday() } = route.params ?? {};
  if (shiftId) return <ExistingShiftForm shiftId={shiftId} />;
  if (employeeId) return <EmployeeShiftForm employeeId={employeeId} date={date} />;
  return <ShiftPlanner defaultValues={buildNewShiftValues(date)} />;
}
