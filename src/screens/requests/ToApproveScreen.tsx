import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { t } from '@/i18n';
import { ApprovalList } from '@/screens/approvals/ApprovalList';

export function ToApproveScreen(): ReactElement {
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('approvals.toApprove')} />}>
      <ApprovalList scope="awaiting_me" />
    </Screen>
  );
}
