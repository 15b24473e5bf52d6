import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SectionRows } from '@/components/SectionRows';
import { useEmployee } from '@/hooks/useEmployees';
import { useRequests } from '@/hooks/useRequests';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';

import { RequestRow } from './RequestRow';
import { RequestTypeSheet } from './RequestTypeSheet';
import { UnsentRequests } from './UnsentRequests';

export function EmployeeRequestsSection({ employeeId }: { employeeId: string }): ReactElement {
  const employee = useEmployee(employeeId).data;
  const query = useRequests({ employeeId });
  const typeSheet = useSheet();
  const addition = { label: t('requests.new'), onPress: () => typeSheet.open() };

  return (
    <Section
      label={t('requests.title')}
      action={employee?.status === 'active' ? addition : undefined}
    >
      <UnsentRequests employeeId={employeeId} />
      <SectionRows
        query={query}
        renderItem={(request) => <RequestRow request={request} />}
        empty={
          <EmptyState
            isCompact
            icon="document-text-outline"
            tone="neutral"
            title={t('requests.emptyTitle')}
          />
        }
      />
      <RequestTypeSheet
        isVisible={typeSheet.isVisible}
        onClose={typeSheet.close}
        employee={employee && { id: employee.id, name: employee.fullName }}
      />
    </Section>
  );
}
