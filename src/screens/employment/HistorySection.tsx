import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SectionRows } from '@/components/SectionRows';
import { useEmploymentHistory } from '@/hooks/useEmployment';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';

import { EntryRow } from './EntryRow';

export function HistorySection({ employee }: { employee: EmployeeDetail }): ReactElement {
  return (
    <Section label={t('employment.history')}>
      <SectionRows
        query={useEmploymentHistory(employee.id)}
        renderItem={(entry) => <EntryRow entry={entry} employeeName={employee.fullName} />}
        empty={
          <EmptyState
            isCompact
            icon="time-outline"
            tone="neutral"
            title={t('employment.noHistory')}
          />
        }
      />
    </Section>
  );
}
