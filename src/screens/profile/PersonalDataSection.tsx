import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { QueryContent } from '@/components/QueryContent';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';
import { formatDate } from '@/utils/dates';
import { formatWeekdays } from '@/utils/weekdays';

export function PersonalDataSection({
  query,
}: {
  query: UseQueryResult<EmployeeDetail>;
}): ReactElement {
  const { companyName } = useAccount();
  return (
    <Section label={t('profile.personalData')}>
      <QueryContent query={query}>
        {({ email, departmentName, titleName, hireDate, workingDays }) => (
          <ListCard>
            <DetailRow label={t('profile.email')} value={email} />
            <DetailRow label={t('profile.company')} value={companyName} />
            <DetailRow
              label={t('profile.department')}
              value={departmentName ?? t('profile.notSet')}
            />
            <DetailRow label={t('profile.jobTitle')} value={titleName ?? t('profile.notSet')} />
            <DetailRow label={t('profile.hireDate')} value={formatDate(hireDate)} />
            <DetailRow label={t('profile.workingDays')} value={formatWeekdays(workingDays)} />
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
