import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useUpcomingEntries } from '@/hooks/useEmployment';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';
import { updateEmployee } from '@/services/operations/employees';
import * as employmentOperations from '@/services/operations/employment';

import { EntryRow } from './EntryRow';

const OPERATIONS = [updateEmployee, ...Object.values(employmentOperations)];

/** The changes that have not taken effect yet: unsent ones, and those with a future date. */
export function UpcomingEntries({ employee }: { employee: EmployeeDetail }): ReactElement {
  const entries = useUpcomingEntries(employee.id);
  return (
    <>
      <UnsentEntries operations={OPERATIONS} />
      {entries.length > 0 && (
        <Section label={t('employment.scheduled')}>
          <ListCard>
            {entries.map((entry) => (
              <EntryRow key={entry.id} canCancel entry={entry} employeeName={employee.fullName} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
