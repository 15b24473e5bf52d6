import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/FormScreen';
import { IconSquare } from '@/components/IconSquare';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useVerifyCode } from '@/hooks/useSignIn';
import { t } from '@/i18n';
import { describeError, isRefusal } from '@/services/errors';
import type { SetupRequired, SignedIn } from '@/services/generated/api';
import { spacing } from '@/theme';
import { CODE_LENGTH } from '@/validators/signIn';

import { CodeInput } from './CodeInput';
import { ResendLink } from './ResendLink';
import type { SignInScreenProps } from './types';
import { useSignInRestart } from './useSignInRestart';

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>): ReactElement {
  const { email, role } = route.params;
  const [code, setCode] = useState('');
  const { mutate: verifyCode, reset: clearError, error, isPending } = useVerifyCode();
  useSignInRestart(error);
  const errorMessage = error ? describeError(error) : undefined;
  const isCodeRefused = isRefusal(error);

  // A code works once, so the next step replaces this screen.
  function openNextStep(result: SignedIn | SetupRequired): void {
    if (result.status === 'signed_in') return;
    if (result.memberships.length > 0) navigation.replace('CompanyChoice', result);
    else navigation.replace('CompanySetup', { setupToken: result.setupToken });
  }

  function submitCode(completeCode: string): void {
    verifyCode(
      { email, role, code: completeCode },
      {
        onSuccess: openNextStep,
        onError(submitError) {
          // After any other failure the digits stay, so that Continue retries them.
          if (isRefusal(submitError)) setCode('');
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (isPending || nextCode === code) return;
    clearError();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function clearCode(): void {
    clearError();
    setCode('');
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('signIn.code.title')} />}
      hasOfflineBanner={false}
      submitLabel={t('common.continue')}
      onSubmit={() => submitCode(code)}
      isSubmitting={isPending}
      isSubmitDisabled={code.length < CODE_LENGTH}
      errorMessage={isCodeRefused ? null : errorMessage}
    >
      <View style={styles.recipient}>
        <IconSquare icon="mail-unread-outline" size="large" />
        <Text color="secondary" align="center">
          {t('signIn.code.sentTo')}
          {'\n'}
          <Text variant="button">{email}</Text>
        </Text>
      </View>
      <Field hint={t('signIn.code.hint')} error={isCodeRefused ? errorMessage : undefined}>
        <CodeInput code={code} onChange={changeCode} hasError={isCodeRefused} />
      </Field>
      <View style={styles.links}>
        <ResendLink email={email} onSent={clearCode} />
        <TextLink label={t('signIn.code.changeAddress')} onPress={navigation.goBack} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  recipient: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
