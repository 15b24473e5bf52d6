import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { PhotoPicker } from '@/components/form/PhotoPicker';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { useRequestContext } from '@/hooks/useRequests';
import { t } from '@/i18n';
import { getToday } from '@/utils/dates';
import { visitSchema } from '@/validators/request';

import { RequestFormHeader } from './RequestFormHeader';
import {
  getRefusedPayload,
  useRequestSubmission,
  type RequestFormProps,
} from './useRequestSubmission';

export function VisitForm({ employee, refusedEntry }: RequestFormProps): ReactElement {
  const refused = getRefusedPayload('visit', refusedEntry);
  const form = useForm({
    resolver: zodResolver(visitSchema),
    defaultValues: {
      date: refused?.date ?? getToday(),
      clinicName: refused?.clinicName ?? '',
      reportDays: String(refused?.reportDays ?? 0),
      photo: refusedEntry?.payload.photo ?? null,
    },
  });
  const { control } = form;
  const { field: photoField } = useController({ control, name: 'photo' });
  const steps = useRequestContext('visit', employee.id).data?.steps;
  const submission = useRequestSubmission(form, refusedEntry, ({ photo, ...fields }) => ({
    employee,
    photo,
    payload: { type: 'visit', ...fields, photoFileId: photo?.id },
  }));

  return (
    <FormScreen {...submission} header={<RequestFormHeader type="visit" steps={steps} />}>
      <DateField control={control} name="date" label={t('requests.form.date')} />
      <TextField
        control={control}
        name="clinicName"
        label={t('requests.form.clinic')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="reportDays"
        label={t('requests.form.reportDays')}
        hint={t('requests.form.reportDaysHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Field label={t('requests.form.document')}>
        <PhotoPicker isTemporary value={photoField.value} onChange={photoField.onChange} />
      </Field>
      <Banner tone="accent" icon="lock-closed" message={t('requests.form.visitPrivacy')} />
    </FormScreen>
  );
}
