import type { ReactElement } from 'react';

import { FormLoader } from '@/components/FormLoader';
import { useRegions } from '@/hooks/useRegions';
import { t } from '@/i18n';

import { CompanyForm } from './CompanyForm';
import { useCompanySettings } from './useCompanySettings';

export function CompanySettingsScreen(): ReactElement {
  const companyQuery = useCompanySettings();
  const regionsQuery = useRegions();
  return (
    <FormLoader title={t('company.title')} query={companyQuery}>
      {(company) => (
        <FormLoader title={t('company.title')} query={regionsQuery}>
          {(regions) => <CompanyForm company={company} regions={regions} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
