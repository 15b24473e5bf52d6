import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { SectionFallback } from '@/components/SectionFallback';
import { useEmployee } from '@/hooks/useEmployees';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { formatDate } from '@/utils/dates';
import { formatWeekdays } from '@/utils/weekdays';

export function PersonalDataSection(): ReactElement {
  const { companyName, employeeId } = useAccount();
  const query = useEmployee(employeeId);
  const employee = query.data;
  return (
    <Section label={t('profile.personalData')}>
      {employee ? (
        <ListCard>
          <DetailRow label={t('profile.email')} value={employee.email} />
          <DetailRow label={t('profile.company')} value={companyName} />
          <DetailRow
            label={t('profile.department')}
            value={employee.departmentName ?? t('common.notSet')}
          />
          <DetailRow
            label={t('profile.jobTitle')}
            value={employee.titleName ?? t('common.notSet')}
          />
          <DetailRow label={t('profile.hireDate')} value={formatDate(employee.hireDate)} />
          <DetailRow
            label={t('profile.workingDays')}
            value={formatWeekdays(employee.workingDays)}
          />
        </ListCard>
      ) : (
        <SectionFallback query={query} />
      )}
    </Section>
  );
}
