import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';
import { formatDate } from '@/utils/dates';
import { formatWeekdays } from '@/utils/weekdays';

export function DetailsSection({ employee }: { employee: EmployeeDetail }): ReactElement {
  return (
    <Section label={t('staff.details')}>
      <ListCard>
        <DetailRow label={t('staff.email')} value={employee.email} />
        <DetailRow
          label={t('staff.department')}
          value={employee.departmentName ?? t('common.notSet')}
        />
        <DetailRow label={t('staff.jobTitle')} value={employee.titleName ?? t('common.notSet')} />
        <DetailRow label={t('staff.hireDate')} value={formatDate(employee.hireDate)} />
        {employee.exitDate && (
          <DetailRow label={t('staff.exitDate')} value={formatDate(employee.exitDate)} />
        )}
        <DetailRow
          label={t('staff.annualLeave')}
          value={t('staff.daysPerYear', { count: employee.annualLeaveDays })}
        />
        <DetailRow label={t('staff.workingDays')} value={formatWeekdays(employee.workingDays)} />
        <DetailRow
          label={t('staff.holidays')}
          value={t(employee.worksOnHolidays ? 'staff.holidaysWorked' : 'staff.holidaysOff')}
        />
      </ListCard>
    </Section>
  );
}
