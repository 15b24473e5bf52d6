import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import type { Option } from '@/components/options';
import { useSubmitHandler } from '@/hooks/useFormSubmission';
import { useSendCode } from '@/hooks/useSignIn';
import { t } from '@/i18n';
import { ApiError } from '@/services/errors';
import type { Role } from '@/services/generated/api';
import { spacing } from '@/theme';
import { emailFormSchema, type EmailFormValues } from '@/validators/signIn';

import { Introduction } from './Introduction';
import { ReasonBanner } from './ReasonBanner';
import type { SignInScreenProps } from './types';

const ROLE_OPTIONS: Option<Role>[] = [
  { value: 'manager', label: t('staff.roles.manager') },
  { value: 'employee', label: t('staff.roles.employee') },
];

export function EmailScreen({ navigation, route }: SignInScreenProps<'Email'>): ReactElement {
  const { reason } = route.params;
  const form = useForm<EmailFormValues>({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { role: 'employee', email: '' },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const sendCode = useSendCode();
  const isRateLimited =
    sendCode.error instanceof ApiError && sendCode.error.code === 'too_many_codes';

  const submission = useSubmitHandler(form, async (values) => {
    navigation.setParams({ reason: undefined });
    await sendCode.mutateAsync({ email: values.email });
    navigation.navigate('Code', values);
  });
  const openCodeScreen = form.handleSubmit((values) => navigation.navigate('Code', values));

  return (
    <FormScreen
      {...submission}
      hasOfflineBanner={false}
      submitLabel={t('signIn.sendCode')}
      footer={
        isRateLimited && (
          <Button variant="secondary" label={t('signIn.enterLastCode')} onPress={openCodeScreen} />
        )
      }
    >
      <View style={styles.spacer} />
      <Introduction role={role} />
      {reason && <ReasonBanner reason={reason} />}
      <SegmentedField
        control={form.control}
        name="role"
        label={t('signIn.role')}
        options={ROLE_OPTIONS}
        isLabelHidden
      />
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t(`signIn.emailHints.${role}`)}
        placeholder={t('signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submission.isSubmitting ? undefined : submission.onSubmit}
      />
    </FormScreen>
  );
}

// The spacer takes only the height that the form leaves free.
const styles = StyleSheet.create({ spacer: { flexGrow: 1, maxHeight: spacing.xxl * 2 } });
