import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { useRequestContext } from '@/hooks/useRequests';
import { t } from '@/i18n';
import { getToday } from '@/utils/dates';
import { resignationSchema } from '@/validators/request';

import { RequestFormHeader } from './RequestFormHeader';
import {
  getRefusedPayload,
  useRequestSubmission,
  type RequestFormProps,
} from './useRequestSubmission';

export function ResignationForm({ employee, refusedEntry }: RequestFormProps): ReactElement {
  const refused = getRefusedPayload('resignation', refusedEntry);
  const form = useForm({
    resolver: zodResolver(resignationSchema),
    defaultValues: { lastWorkingDay: refused?.lastWorkingDay ?? '', reason: refused?.reason ?? '' },
  });
  const steps = useRequestContext('resignation', employee.id).data?.steps;
  const submission = useRequestSubmission(form, refusedEntry, (values) => ({
    employee,
    payload: { type: 'resignation', ...values },
  }));

  return (
    <FormScreen {...submission} header={<RequestFormHeader type="resignation" steps={steps} />}>
      <DateField
        control={form.control}
        name="lastWorkingDay"
        label={t('requests.form.lastWorkingDay')}
        minimumDate={getToday()}
      />
      <TextField multiline control={form.control} name="reason" label={t('requests.form.reason')} />
      <Banner tone="warning" message={t('requests.form.resignationNotice')} />
    </FormScreen>
  );
}
