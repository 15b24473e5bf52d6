import type { ReactElement } from 'react';

import { showErrorToast, showToast } from '@/components/showToast';
import { TextLink } from '@/components/TextLink';
import { useCountdown } from '@/hooks/useCountdown';
import { useSendCode } from '@/hooks/useSignIn';
import { t } from '@/i18n';

const RESEND_DELAY_SECONDS = 30;

interface ResendLinkProps {
  email: string;
  onSent(): void;
}

export function ResendLink({ email, onSent }: ResendLinkProps): ReactElement {
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const sendCode = useSendCode();
  const isWaiting = remainingSeconds > 0;

  function resendCode(): void {
    sendCode.mutate(
      { email },
      {
        onSuccess() {
          showToast({ tone: 'success', message: t('signIn.code.resent') });
          restartCountdown();
          onSent();
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <TextLink
      icon="refresh"
      label={
        isWaiting
          ? t('signIn.code.resendIn', { seconds: remainingSeconds })
          : t('signIn.code.resend')
      }
      isDisabled={isWaiting || sendCode.isPending}
      onPress={resendCode}
    />
  );
}
