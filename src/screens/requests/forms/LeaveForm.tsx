import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { useRequestContext } from '@/hooks/useRequests';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import { LeavePreviewCard } from '@/screens/leave/LeavePreviewCard';
import { getToday } from '@/utils/dates';
import { getNextWeekday } from '@/utils/leaveDates';
import { HALF_DAYS, LEAVE_TYPES, leaveSchema } from '@/validators/request';

import { RequestFormHeader } from './RequestFormHeader';
import {
  getRefusedPayload,
  useRequestSubmission,
  type RequestFormProps,
} from './useRequestSubmission';

export function LeaveForm({ employee, refusedEntry }: RequestFormProps): ReactElement {
  const isManager = useIsManager();
  const refused = getRefusedPayload('leave', refusedEntry);
  const form = useForm({
    resolver: zodResolver(leaveSchema),
    defaultValues: {
      employee,
      leaveType: refused?.leaveType ?? 'annual',
      startDate: refused?.startDate ?? getNextWeekday(getToday()),
      endDate: refused?.endDate ?? getNextWeekday(getToday()),
      isHalfDay: Boolean(refused?.halfDay),
      half: refused?.halfDay ?? 'am',
      note: refused?.note ?? '',
    },
  });
  const { control, resetField } = form;
  const { errors } = form.formState;
  const [chosenEmployee, leaveType, startDate, endDate, isHalfDay, half] = useWatch({
    control,
    name: ['employee', 'leaveType', 'startDate', 'endDate', 'isHalfDay', 'half'],
  });
  const employeeId = (chosenEmployee ?? employee).id;
  const halfDay = isHalfDay ? half : undefined;
  const isSingleDay = startDate === endDate;

  const context = useRequestContext('leave', employeeId).data;
  const nextFreeDate = context?.nextFreeDate;
  const [hasChosenDates, setHasChosenDates] = useState(refused !== undefined);
  useEffect(() => {
    // A context from the offline cache can name a date that has passed.
    if (hasChosenDates || !nextFreeDate || nextFreeDate < getToday()) return;
    resetField('startDate', { defaultValue: nextFreeDate });
    resetField('endDate', { defaultValue: nextFreeDate });
  }, [hasChosenDates, nextFreeDate, resetField]);

  function changeEndDate(date: string): void {
    setHasChosenDates(true);
    form.setValue('endDate', date, { shouldDirty: true });
    if (date !== form.getValues('startDate')) form.setValue('isHalfDay', false);
    form.clearErrors(['startDate', 'endDate']);
  }

  const submission = useRequestSubmission(form, refusedEntry, (values) => ({
    employee: values.employee,
    payload: { type: 'leave', leaveType, startDate, endDate, halfDay, note: values.note },
  }));

  return (
    <FormScreen {...submission} header={<RequestFormHeader type="leave" steps={context?.steps} />}>
      {isManager && (
        <EmployeeField control={control} name="employee" label={t('requests.form.employee')} />
      )}
      <ChipsField
        control={control}
        name="leaveType"
        label={t('requests.form.type')}
        options={LEAVE_TYPES.map((value) => ({ value, label: t(`leave.types.${value}`) }))}
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('leave.form.from')}
          onChange={(date) => changeEndDate(isSingleDay || date > endDate ? date : endDate)}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('leave.form.to')}
          minimumDate={startDate}
          onChange={changeEndDate}
        />
      </FieldRow>
      <Card>
        <SwitchField
          control={control}
          name="isHalfDay"
          label={t('leave.form.halfDay')}
          hint={isSingleDay ? undefined : t('leave.form.halfDayHint')}
          isDisabled={!isSingleDay}
        />
        {isHalfDay && (
          <SegmentedField
            isLabelHidden
            control={control}
            name="half"
            label={t('leave.form.half')}
            options={HALF_DAYS.map((value) => ({ value, label: t(`leave.halves.${value}`) }))}
          />
        )}
      </Card>
      <TextField control={control} name="note" label={t('requests.form.note')} />
      <LeavePreviewCard
        period={{ employeeId, startDate, endDate, halfDay }}
        usesBalance={leaveType === 'annual'}
        formError={(errors.startDate ?? errors.endDate)?.message ?? submission.errorMessage}
      />
    </FormScreen>
  );
}
