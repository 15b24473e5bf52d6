import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { SearchableSelectField } from '@/components/form/SearchableSelectField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import type { RegionOptions } from '@/hooks/useRegions';
import { t } from '@/i18n';
import type { CompanyDetail } from '@/services/generated/api';
import { updateCompany } from '@/services/operations/company';
import { pickChanges } from '@/utils/changes';
import { companySchema } from '@/validators/company';

interface CompanyFormProps {
  company: CompanyDetail;
  regions: RegionOptions;
}

export function CompanyForm({ company, regions }: CompanyFormProps): ReactElement {
  const { id, name, country, currency, timeZone } = company;
  const [defaultValues] = useState({ name, country, timeZone });
  const form = useForm({ resolver: zodResolver(companySchema), defaultValues });
  const { control } = form;
  const outbox = useOutbox();
  const submission = useFormSubmission(form, {
    save: (fields) =>
      outbox.submitEntry(
        updateCompany,
        { id, body: pickChanges(defaultValues, fields) },
        { title: fields.name, detail: t('company.title') },
      ),
    sentMessage: t('company.saved'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={t('company.title')} />}
    >
      <UnsentEntries operations={[updateCompany]} />
      <TextField
        control={control}
        name="name"
        label={t('company.name')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <SearchableSelectField
        control={control}
        name="country"
        label={t('company.country')}
        hint={t('company.countryHint', { currency })}
        icon="flag-outline"
        options={regions.countries}
      />
      <SearchableSelectField
        control={control}
        name="timeZone"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        icon="time-outline"
        options={regions.timeZones}
      />
      {form.formState.dirtyFields.timeZone && (
        <Banner
          tone="warning"
          title={t('company.timeZoneChangeTitle')}
          message={t('company.timeZoneChangeMessage')}
        />
      )}
    </FormScreen>
  );
}
