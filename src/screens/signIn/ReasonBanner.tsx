import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { t } from '@/i18n';
import { describeRefusal, type ErrorCode } from '@/services/errors';

/** Says why the user is back on the first screen. */
export function ReasonBanner({ reason }: { reason: ErrorCode }): ReactElement {
  return (
    <Banner
      tone={reason === 'invalid_token' ? 'info' : 'danger'}
      title={describeRefusal({ code: reason, params: {} })}
      message={reason === 'unknown_email' ? t('signIn.unknownEmailHint') : undefined}
    />
  );
}
