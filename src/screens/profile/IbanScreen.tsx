import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { TextField } from '@/components/form/TextField';
import { FormLoader } from '@/components/FormLoader';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useBankAccount, useUpdateBankAccount } from '@/hooks/useBankAccount';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { formatIban } from '@/utils/iban';
import { bankAccountSchema } from '@/validators/iban';

function IbanForm({ storedIban }: { storedIban: string | null }): ReactElement {
  const form = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: { iban: formatIban(storedIban) },
  });
  const update = useUpdateBankAccount();
  const submission = useFormSubmission(form, {
    save: async (body) => ({ isSent: true, result: await update.mutateAsync(body) }),
    sentMessage: t('staff.saved'),
  });
  return (
    <FormScreen
      {...submission}
      offlineMessage={t('failures.needsConnection')}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={t('profile.iban.section')} />}
    >
      <TextField
        autoFocus
        control={form.control}
        name="iban"
        label={t('profile.iban.label')}
        hint={t(storedIban ? 'profile.iban.removeHint' : 'profile.iban.hint')}
        placeholder={t('profile.iban.placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
      <Banner icon="lock-closed" message={t('profile.iban.privacy')} />
    </FormScreen>
  );
}

export function IbanScreen(): ReactElement {
  const query = useBankAccount(useAccount().employeeId);
  return (
    <FormLoader title={t('profile.iban.section')} query={query}>
      {({ iban }) => <IbanForm storedIban={iban} />}
    </FormLoader>
  );
}
