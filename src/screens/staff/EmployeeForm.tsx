import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { WeekdaysField } from '@/components/form/WeekdaysField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';
import { createEmployee, updateEmployee } from '@/services/operations/employees';
import { getToday } from '@/utils/dates';
import {
  buildNewEmployeeValues,
  employeeSchema,
  toEmployeeValues,
  type EmployeeFields,
} from '@/validators/employee';

const ROLE_OPTIONS = [
  { value: 'employee', label: t('staff.roles.employee') },
  { value: 'manager', label: t('staff.roles.manager') },
];

export function EmployeeForm({ employee }: { employee?: EmployeeDetail }): ReactElement {
  const title = t(employee ? 'staff.edit' : 'staff.new');
  const form = useForm({
    resolver: zodResolver(employeeSchema),
    defaultValues: employee ? toEmployeeValues(employee) : buildNewEmployeeValues(getToday()),
  });
  const { control } = form;
  const hasExited = employee?.status === 'exited';
  const saveEmployee = useSaveRecord<EmployeeFields>({
    create: createEmployee,
    update: updateEmployee,
    record: employee,
  });
  const submission = useFormSubmission(form, {
    save: (fields) => saveEmployee(fields, { title: fields.fullName, detail: title }),
    sentMessage: t(employee ? 'staff.saved' : 'staff.added'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={employee?.fullName} />}
    >
      <TextField
        control={control}
        name="fullName"
        label={t('staff.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('staff.email')}
        hint={t(employee ? 'staff.emailChangeHint' : 'staff.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SegmentedField
        control={control}
        name="role"
        label={t('staff.role')}
        hint={t('staff.roleHint')}
        options={ROLE_OPTIONS}
      />
      <UnitField
        isClearable
        isDisabled={hasExited}
        control={control}
        name="department"
        kind="department"
        label={t('staff.optionalDepartment')}
      />
      <UnitField
        isClearable
        isDisabled={hasExited}
        control={control}
        name="title"
        kind="title"
        label={t('staff.optionalJobTitle')}
        hint={employee?.status === 'active' ? t('staff.jobChangeHint') : undefined}
      />
      <DateField control={control} name="hireDate" label={t('staff.hireDate')} />
      <TextField
        control={control}
        name="annualLeaveDays"
        label={t('staff.annualLeaveDays')}
        keyboardType="decimal-pad"
      />
      <WeekdaysField
        control={control}
        name="workingDays"
        label={t('staff.workingDays')}
        hint={t('staff.workingDaysHint')}
      />
      <Card>
        <SwitchField
          control={control}
          name="worksOnHolidays"
          label={t('staff.worksOnHolidays')}
          hint={t('staff.worksOnHolidaysHint')}
        />
      </Card>
      {!employee && (
        <Card>
          <SwitchField
            control={control}
            name="sendInvitation"
            label={t('staff.sendInvitation')}
            hint={t('staff.sendInvitationHint')}
          />
        </Card>
      )}
    </FormScreen>
  );
}
