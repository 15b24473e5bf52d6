import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useUpcomingEntries } from '@/hooks/useEmployment';
import { t } from '@/i18n';
import type { EmploymentEntryKind } from '@/services/generated/api';
import { formatDate, getToday } from '@/utils/dates';

type FormKind = Exclude<EmploymentEntryKind, 'hire'>;

export function describeEffect(kind: FormKind, effectiveDate: string): string {
  return t(`employment.${kind}.${effectiveDate > getToday() ? 'scheduled' : 'immediate'}`);
}

interface EffectBannersProps {
  employeeId: string;
  kind: FormKind;
  effectiveDate: string;
}

/** Says what saving the form will do. */
export function EffectBanners({
  employeeId,
  kind,
  effectiveDate,
}: EffectBannersProps): ReactElement {
  const replacedEntry = useUpcomingEntries(employeeId).find((entry) => entry.kind === kind);
  return (
    <>
      <Banner
        tone={kind === 'exit' ? 'warning' : 'info'}
        message={describeEffect(kind, effectiveDate)}
      />
      {replacedEntry && (
        <Banner
          tone="warning"
          icon="calendar"
          message={t('employment.replaces', { date: formatDate(replacedEntry.effectiveDate) })}
        />
      )}
    </>
  );
}
