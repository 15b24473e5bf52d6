import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { FormScreen } from '@/components/FormScreen';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDurationText } from '@/hooks/useDurationText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useHolidays } from '@/hooks/useLeave';
import { useRequestContext } from '@/hooks/useRequests';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { OvertimeType } from '@/services/generated/api';
import { addDaysToDate, formatDate, getToday } from '@/utils/dates';
import { getYear } from '@/utils/leaveDates';
import { suggestOvertimeType } from '@/utils/overtime';
import { endsNextDay } from '@/utils/plannedTimes';
import { offlineOvertimeSchema, overtimeSchema } from '@/validators/request';

import { FigureRow } from '../FigureRow';
import { RequestFormHeader } from './RequestFormHeader';
import {
  getRefusedPayload,
  useRequestSubmission,
  type RequestFormProps,
} from './useRequestSubmission';

const OVERTIME_TYPES: OvertimeType[] = ['weekday', 'weekend', 'holiday', 'night'];

export function OvertimeForm({ employee, refusedEntry }: RequestFormProps): ReactElement {
  const isManager = useIsManager();
  const isOnline = useIsOnline();
  const refused = getRefusedPayload('overtime', refusedEntry);
  const form = useForm({
    resolver: zodResolver(isOnline ? overtimeSchema : offlineOvertimeSchema),
    defaultValues: {
      employee,
      date: refused?.date ?? getToday(),
      startTime: refused?.startTime ?? '17:00',
      endTime: refused?.endTime ?? '19:00',
      note: refused?.note ?? '',
    },
  });
  const { control } = form;
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  const isOvernight = endsNextDay(startTime, endTime);
  const duration = useDurationText({ date, startTime, endTime });
  const steps = useRequestContext('overtime', employee.id).data?.steps;
  const holidays = useHolidays(getYear(date)).data ?? [];
  const [chosenType, setChosenType] = useState(refused?.overtimeType);
  const overtimeType = chosenType ?? suggestOvertimeType({ date, startTime, endTime }, holidays);

  const submission = useRequestSubmission(form, refusedEntry, ({ employee, ...fields }) => ({
    employee,
    payload: { type: 'overtime', overtimeType, ...fields },
  }));
  const periodProps = { control, onChange: () => form.clearErrors(['startTime', 'endTime']) };

  return (
    <FormScreen {...submission} header={<RequestFormHeader type="overtime" steps={steps} />}>
      {isManager && (
        <EmployeeField control={control} name="employee" label={t('requests.form.employee')} />
      )}
      <DateField {...periodProps} name="date" label={t('requests.form.date')} />
      <Row>
        <TimeField {...periodProps} name="startTime" label={t('requests.form.start')} />
        <TimeField {...periodProps} name="endTime" label={t('requests.form.end')} />
      </Row>
      <Field
        label={t('requests.form.type')}
        hint={chosenType ? undefined : t('requests.form.suggestedType')}
      >
        <SegmentedControl<OvertimeType>
          label={t('requests.form.type')}
          options={OVERTIME_TYPES.map((value) => ({
            value,
            label: t(`requests.overtimeTypes.${value}`),
          }))}
          value={overtimeType}
          onChange={setChosenType}
        />
      </Field>
      <TextField control={control} name="note" label={t('requests.form.note')} />
      <Card tone="accent">
        <FigureRow
          figures={[
            { label: t('requests.form.length'), value: duration },
            {
              label: t(isOvernight ? 'requests.form.endsNextDay' : 'requests.form.endsSameDay'),
              value: formatDate(isOvernight ? addDaysToDate(date, 1) : date),
              color: 'accent',
            },
          ]}
        />
      </Card>
    </FormScreen>
  );
}
