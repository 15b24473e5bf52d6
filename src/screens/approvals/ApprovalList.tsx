import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useRequests } from '@/hooks/useRequests';
import { t } from '@/i18n';
import { RequestRow } from '@/screens/requests/RequestRow';
import type { RequestScope } from '@/services/generated/api';

export type ApprovalScope = Exclude<RequestScope, 'mine'>;

export function ApprovalList({ scope }: { scope: ApprovalScope }): ReactElement {
  return (
    <PagedList
      query={useRequests({ scope })}
      renderItem={(request) => <RequestRow request={request} showsEmployee />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t(`approvals.empty.${scope}.title`)}
          message={t(`approvals.empty.${scope}.message`)}
        />
      }
    />
  );
}
