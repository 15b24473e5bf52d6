import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { confirmAction } from '@/components/confirmAction';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { FormLoader } from '@/components/FormLoader';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { useEmployee } from '@/hooks/useEmployees';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';
import { createExit } from '@/services/operations/employment';
import { addDaysToDate, getToday } from '@/utils/dates';
import { exitSchema } from '@/validators/employment';

import { UnreturnedAssetsSection } from '../assets/UnreturnedAssetsSection';
import { EmployeeShiftRows } from '../staff/EmployeeShiftRows';
import { describeEffect, EffectBanners } from './EffectBanners';
import { OpenTasksSection } from './OpenTasksSection';

function ExitForm({ employee }: { employee: EmployeeDetail }): ReactElement {
  const { id: employeeId, fullName } = employee;
  const title = t('employment.exit.title');
  const form = useForm({
    resolver: zodResolver(exitSchema),
    defaultValues: { effectiveDate: employee.exitDate ?? getToday(), reason: '' },
  });
  const { control } = form;
  const effectiveDate = useWatch({ control, name: 'effectiveDate' });
  const outbox = useOutbox();
  const [id] = useState(randomUUID);
  const submission = useFormSubmission(form, {
    save: (fields) =>
      outbox.submitEntry(
        createExit,
        { ...fields, id, employeeId },
        { title: fullName, detail: title },
      ),
    sentMessage: t('employment.exit.saved'),
  });

  async function confirmExit(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('employment.exit.confirmTitle', { name: fullName }),
      message: describeEffect('exit', effectiveDate),
      confirmLabel: t('employment.exit.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) submission.onSubmit();
  }

  return (
    <FormScreen
      {...submission}
      onSubmit={() => void form.handleSubmit(() => void confirmExit())()}
      submitLabel={t('employment.exit.submit')}
      header={<ScreenHeader title={title} subtitle={fullName} />}
    >
      <DateField control={control} name="effectiveDate" label={t('employment.exit.date')} />
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('employment.exit.reason')}
        hint={t('employment.exit.reasonHint')}
      />
      <EffectBanners employeeId={employeeId} kind="exit" effectiveDate={effectiveDate} />
      <UnreturnedAssetsSection employeeId={employeeId} />
      <OpenTasksSection employeeId={employeeId} />
      <Section label={t('employment.exit.laterShifts')}>
        <EmployeeShiftRows
          employeeId={employeeId}
          fromDate={addDaysToDate(effectiveDate, 1)}
          emptyTitle={t('employment.exit.noLaterShifts')}
        />
      </Section>
    </FormScreen>
  );
}

export function ExitFormScreen({ route }: StaticScreenProps<{ employeeId: string }>): ReactElement {
  const query = useEmployee(route.params.employeeId);
  return (
    <FormLoader title={t('employment.exit.title')} query={query}>
      {(employee) => <ExitForm employee={employee} />}
    </FormLoader>
  );
}
