import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryFallback } from '@/components/QueryFallback';
import { Section } from '@/components/Section';
import { useEmployee } from '@/hooks/useEmployees';
import { useRequests } from '@/hooks/useRequests';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';

import { RequestRow } from './RequestRow';
import { RequestTypeSheet } from './RequestTypeSheet';
import { UnsentRequests } from './UnsentRequests';

const ROWS_PER_PAGE = 5;

export function EmployeeRequestsSection({ employeeId }: { employeeId: string }): ReactElement {
  const employee = useEmployee(employeeId).data;
  const query = useRequests({ employeeId, limit: ROWS_PER_PAGE });
  const typeSheet = useSheet();
  const requests = query.data?.pages.flatMap((page) => page.items);
  const addition = { label: t('requests.new'), onPress: () => typeSheet.open() };

  return (
    <Section
      label={t('requests.title')}
      action={employee?.status === 'active' ? addition : undefined}
    >
      <UnsentRequests employeeId={employeeId} />
      {!requests && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />}
      {requests?.length === 0 && (
        <EmptyState isCompact icon="document-text-outline" title={t('requests.emptyTitle')} />
      )}
      {requests && requests.length > 0 && (
        <ListCard>
          {requests.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
          {query.hasNextPage && (
            <ListRow
              title={t('requests.showMore')}
              titleColor="accent"
              hasChevron={false}
              isDisabled={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </ListCard>
      )}
      <RequestTypeSheet
        isVisible={typeSheet.isVisible}
        onClose={typeSheet.close}
        employee={employee && { id: employee.id, name: employee.fullName }}
      />
    </Section>
  );
}
