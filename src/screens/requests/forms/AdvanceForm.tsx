import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SearchableSelectField } from '@/components/form/SearchableSelectField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { useRequestContext } from '@/hooks/useRequests';
import { t } from '@/i18n';
import { joinDetails } from '@/utils/joinDetails';
import { advanceSchema } from '@/validators/request';

import { RequestFormHeader } from './RequestFormHeader';
import {
  getRefusedPayload,
  useRequestSubmission,
  type RequestFormProps,
} from './useRequestSubmission';

export function AdvanceForm({ employee, refusedEntry }: RequestFormProps): ReactElement {
  const refused = getRefusedPayload('advance', refusedEntry);
  const form = useForm({
    resolver: zodResolver(advanceSchema),
    defaultValues: {
      amount: String(refused?.amount ?? ''),
      currency: refused?.currency ?? '',
      reason: refused?.reason ?? '',
    },
  });
  const { control, getValues, resetField } = form;

  // Offline before the first load, the server applies the company's currency.
  const context = useRequestContext('advance', employee.id).data;
  const companyCurrency = context?.currencies[0]?.code;
  useEffect(() => {
    if (companyCurrency && !getValues('currency')) {
      resetField('currency', { defaultValue: companyCurrency });
    }
  }, [companyCurrency, getValues, resetField]);

  const submission = useRequestSubmission(form, refusedEntry, (values) => ({
    employee,
    payload: { type: 'advance', ...values, currency: values.currency || undefined },
  }));

  return (
    <FormScreen
      {...submission}
      header={<RequestFormHeader type="advance" steps={context?.steps} />}
    >
      <TextField
        control={control}
        name="amount"
        label={t('requests.form.amount')}
        hint={context ? undefined : t('requests.form.companyCurrency')}
        placeholder={t('requests.form.amountPlaceholder')}
        icon="wallet-outline"
        inputMode="decimal"
      />
      {context && (
        <SearchableSelectField
          control={control}
          name="currency"
          label={t('requests.form.currency')}
          options={context.currencies.map(({ code, name }) => ({
            value: code,
            label: joinDetails(code, name),
          }))}
        />
      )}
      <TextField multiline control={control} name="reason" label={t('requests.form.reason')} />
    </FormScreen>
  );
}
