import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { SearchableSelectField } from '@/components/form/SearchableSelectField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import type { Option } from '@/components/options';
import { useEditGuard, useSubmitHandler } from '@/hooks/useFormSubmission';
import type { RegionOptions } from '@/hooks/useRegions';
import { useCreateCompany } from '@/hooks/useSignIn';
import { t } from '@/i18n';
import { companySetupSchema } from '@/validators/signIn';

import { getRestartReason, useSignInRestart } from './useSignInRestart';

interface CompanySetupFormProps {
  header: ReactNode;
  regions: RegionOptions;
  setupToken: string;
}

/** The empty string when the phone reports a value that the server does not offer. */
function getOfferedValue(options: Option[], phoneValue: string | null): string {
  return options.find((option) => option.value === phoneValue)?.value ?? '';
}

export function CompanySetupForm({
  header,
  regions,
  setupToken,
}: CompanySetupFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(companySetupSchema),
    defaultValues: {
      name: '',
      managerName: '',
      country: getOfferedValue(regions.countries, getLocales()[0].regionCode),
      timeZone: getOfferedValue(regions.timeZones, getCalendars()[0].timeZone),
    },
  });
  // A retry sends the same id, so a lost response cannot create a second company.
  const [id] = useState(randomUUID);
  const createCompany = useCreateCompany(setupToken);
  const submission = useSubmitHandler(form, (values) =>
    createCompany.mutateAsync({ id, ...values }),
  );
  useEditGuard(form.formState.isDirty && !getRestartReason(createCompany.error));
  useSignInRestart(createCompany.error);

  return (
    <FormScreen
      {...submission}
      header={header}
      hasOfflineBanner={false}
      submitLabel={t('signIn.companySetup.submit')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('signIn.companySetup.name')}
        icon="business-outline"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('managerName')}
      />
      <TextField
        control={form.control}
        name="managerName"
        label={t('signIn.companySetup.managerName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <SearchableSelectField
        control={form.control}
        name="country"
        label={t('signIn.companySetup.country')}
        hint={t('signIn.companySetup.countryHint')}
        icon="flag-outline"
        options={regions.countries}
      />
      <SearchableSelectField
        control={form.control}
        name="timeZone"
        label={t('signIn.companySetup.timeZone')}
        hint={t('signIn.companySetup.timeZoneHint')}
        icon="time-outline"
        options={regions.timeZones}
      />
    </FormScreen>
  );
}
